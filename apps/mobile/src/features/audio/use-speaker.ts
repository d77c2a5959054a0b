import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Playback, PlayOptions } from '@/lib/audio/types';
import type { Speech } from './speech';

export interface Speaker {
  /** No voice can say it, or the device could not play it. */
  isUnavailable: boolean;
  isPlaying: boolean;
  toggle(): void;
  setRate(rate: number): void;
}

/**
 * Plays a speech, and stops when its screen is left. A tap that comes while the voice loads takes effect once it
 * has. `optionsFor` is asked each time the sound starts.
 */
export function useSpeaker(
  speech: Speech | null | undefined,
  { autoPlay = false, optionsFor }: { autoPlay?: boolean; optionsFor?: (speech: Speech) => PlayOptions } = {},
): Speaker {
  const [state, setState] = useState<'silent' | 'playing' | 'failed'>(autoPlay ? 'playing' : 'silent');
  const playback = useRef<Playback | null>(null);

  useEffect(() => {
    if (state !== 'playing' || !speech || playback.current) return;
    const options = optionsFor?.(speech);
    playback.current = speech.play({
      ...options,
      onEnd(ending) {
        playback.current = null;
        setState(ending === 'failed' ? 'failed' : 'silent');
        options?.onEnd?.(ending);
      },
    });
  }, [state, speech, optionsFor]);

  // Coming back to a screen also gives a sound that failed another chance.
  const silence = useCallback(() => {
    playback.current?.stop();
    setState('silent');
  }, []);
  useFocusEffect(useCallback(() => silence, [silence]));

  return {
    isUnavailable: speech === null || state === 'failed',
    isPlaying: state === 'playing' && speech !== null,
    toggle: () => (state === 'playing' ? silence() : setState('playing')),
    setRate: (rate) => playback.current?.setRate(rate),
  };
}
