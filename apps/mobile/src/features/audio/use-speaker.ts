import { joinSegments, type SpeechPlan } from '@mandarin/content/speech';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { playMp3 } from '@/lib/audio/player';
import type { Playback, PlayOptions } from '@/lib/audio/types';

export interface Speaker {
  /** There is no plan, or the device could not play it. */
  isUnavailable: boolean;
  isPlaying: boolean;
  toggle(): void;
  setRate(rate: number): void;
}

/**
 * Plays a speech plan, and stops when its screen is left. A tap that comes while the voice loads takes effect once it
 * has. `optionsFor` is asked each time the sound starts.
 */
export function useSpeaker(
  plan: SpeechPlan | null | undefined,
  { autoPlay = false, optionsFor }: { autoPlay?: boolean; optionsFor?: (plan: SpeechPlan) => PlayOptions } = {},
): Speaker {
  const [state, setState] = useState<'silent' | 'playing' | 'failed'>(autoPlay ? 'playing' : 'silent');
  const playback = useRef<Playback | null>(null);

  useEffect(() => {
    if (state !== 'playing' || !plan || playback.current) return;
    const options = optionsFor?.(plan);
    playback.current = playMp3(joinSegments(plan.segments), {
      ...options,
      onEnd(ending) {
        playback.current = null;
        setState(ending === 'failed' ? 'failed' : 'silent');
        options?.onEnd?.(ending);
      },
    });
  }, [state, plan, optionsFor]);

  // Coming back to a screen also gives a sound that failed another chance.
  const silence = useCallback(() => {
    playback.current?.stop();
    setState('silent');
  }, []);
  useFocusEffect(useCallback(() => silence, [silence]));

  return {
    isUnavailable: plan === null || state === 'failed',
    isPlaying: state === 'playing' && plan !== null,
    toggle: () => (state === 'playing' ? silence() : setState('playing')),
    setRate: (rate) => playback.current?.setRate(rate),
  };
}
