import { timingAt, type SpeechToken } from '@mandarin/content/speech';
import { useState } from 'react';
import type { PlayOptions } from '@/lib/audio/types';
import type { Speech } from './speech';
import { useSpeaker, type Speaker } from './use-speaker';
import { useSpeech } from './use-speech';

export interface PassageAudio extends Speaker {
  /** The token that is being said, or at which the audio is paused. */
  spokenToken: number | null;
  positionMs: number;
  durationMs: number;
  rate: number;
  /** Goes back to the start, in silence. */
  rewind(): void;
}

/** Starting a little before a word keeps a seek from clipping it. It is within the word's own lead-in. */
const RUN_UP_MS = 40;

const startOf = (speech: Speech | null | undefined, token: number | null) =>
  speech?.timings.find(({ tokenIndex }) => tokenIndex === token)?.ms ?? 0;

/** Plays a passage and follows it word by word. After a pause it goes on from the start of the word. */
export function usePassageAudio(tokens: readonly SpeechToken[], onFinish?: () => void): PassageAudio {
  const speech = useSpeech(tokens);
  const [spokenToken, setSpokenToken] = useState<number | null>(null);
  const [rate, setRate] = useState(1);

  function optionsFor(playing: Speech): PlayOptions {
    const wordStart = startOf(playing, spokenToken);
    return {
      rate,
      fromMs: Math.max(0, wordStart - RUN_UP_MS),
      onPosition: (ms) => setSpokenToken(timingAt(playing.timings, Math.max(ms, wordStart))?.tokenIndex ?? null),
      onEnd(ending) {
        if (ending !== 'stopped') setSpokenToken(null);
        if (ending === 'finished') onFinish?.();
      },
    };
  }
  const speaker = useSpeaker(speech, { optionsFor });

  return {
    ...speaker,
    spokenToken,
    positionMs: startOf(speech, spokenToken),
    durationMs: speech?.durationMs ?? 0,
    rate,
    setRate(next) {
      setRate(next);
      speaker.setRate(next);
    },
    rewind() {
      if (speaker.isPlaying) speaker.toggle();
      setSpokenToken(null);
    },
  };
}
