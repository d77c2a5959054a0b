import { lengthOfLine, type Stroke } from '@mandarin/content/strokes';
import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useEffect, useReducer } from 'react';
import { useReducedMotion } from '@/lib/reduced-motion';

const PAUSE_MS = 140;

/** The time that the brush takes over a stroke: a dot is quick, and a long fold takes about a second. */
export const brushMs = ({ median }: Stroke): number => 200 + lengthOfLine(median) / 2;

interface Playback {
  /** How many strokes are inked, the one under the brush included. */
  shown: number;
  brush: 'lifted' | 'one-stroke' | 'to-the-end';
  /** Counts replays, so that a replay during the first stroke starts that stroke again. */
  run: number;
}

type PlaybackEvent = 'replay' | 'next' | 'previous' | 'stroke-ended' | 'finish';

const within = (total: number, playback: Playback): Playback => ({
  ...playback,
  shown: Math.min(total, playback.shown),
});

function advance({ shown, brush, run }: Playback, event: PlaybackEvent, total: number): Playback {
  switch (event) {
    case 'replay':
      return { shown: 1, brush: 'to-the-end', run: run + 1 };
    case 'next':
      return { shown: (shown % total) + 1, brush: 'one-stroke', run };
    case 'previous':
      return { shown: Math.max(0, shown - 1), brush: 'lifted', run };
    case 'finish':
      return { shown: total, brush: 'lifted', run };
    case 'stroke-ended':
      return brush === 'to-the-end' && shown < total
        ? { shown: shown + 1, brush, run }
        : { shown, brush: 'lifted', run };
  }
}

const PLAYING: Playback = { shown: 1, brush: 'to-the-end', run: 0 };
/** The strokes may not have loaded yet, so this is however many there are. */
const WHOLE: Playback = { shown: Infinity, brush: 'lifted', run: 0 };

/** Plays a glyph's strokes once when they have loaded, unless the learner has asked for less motion or the screen is covered. */
export function useStrokePlayback(strokes: readonly Stroke[]) {
  const total = strokes.length;
  const navigation = use(NavigationContext);
  const [playback, send] = useReducer(
    (state: Playback, event: PlaybackEvent) => (total > 0 ? advance(within(total, state), event, total) : state),
    useReducedMotion() || navigation?.isFocused() === false ? WHOLE : PLAYING,
  );

  useEffect(() => navigation?.addListener('blur', () => startTransition(() => send('finish'))), [navigation]);

  useEffect(() => {
    if (playback.brush === 'lifted' || strokes.length === 0) return undefined;
    const timer = setTimeout(() => send('stroke-ended'), brushMs(strokes[playback.shown - 1]) + PAUSE_MS);
    return () => clearTimeout(timer);
  }, [playback, strokes]);

  return { ...within(total, playback), send };
}
