import { joinSegments, planSpeech, type SpeechPlan, type SpeechToken, type Voice } from '@mandarin/content/speech';
import { speakText, type DeviceVoice } from '@/lib/audio/device-voice';
import { playMp3 } from '@/lib/audio/player';
import type { Playback, PlayOptions } from '@/lib/audio/types';

/** A text that one voice is ready to say. */
export interface Speech extends Pick<SpeechPlan, 'timings' | 'durationMs'> {
  play(options: PlayOptions): Playback;
}

/** Null when the voice lacks too much of the text. */
export function recordedSpeech(tokens: readonly SpeechToken[], voice: Voice): Speech | null {
  const plan = planSpeech(tokens, voice);
  return plan && { ...plan, play: (options) => playMp3(joinSegments(plan.segments), options) };
}

/** A synthetic voice reports its place in the text, not the time, so its clock is the text at an ordinary pace. */
const CHARACTER_MS = 250;

/** Null when the text has no word. */
export function syntheticSpeech(tokens: readonly SpeechToken[], voice: DeviceVoice): Speech | null {
  let text = '';
  const timings = tokens.flatMap(({ simplified }, tokenIndex) => {
    const ms = text.length * CHARACTER_MS;
    text += simplified;
    return /[\p{L}\p{N}]/u.test(simplified) ? { tokenIndex, ms } : [];
  });
  if (timings.length === 0) return null;
  return {
    timings,
    durationMs: text.length * CHARACTER_MS,
    play: ({ fromMs = 0, onPosition, ...options }) =>
      speakText(text, voice, {
        ...options,
        from: Math.ceil(fromMs / CHARACTER_MS),
        onReach: (index) => onPosition?.(index * CHARACTER_MS),
      }),
  };
}
