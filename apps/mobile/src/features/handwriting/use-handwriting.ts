import type { Drawing, PenLine } from '@mandarin/content/handwriting';
import { useCallback, useState } from 'react';
import { useCandidates } from './queries';

/** What is on the pad, and the glyphs that it may be, the likeliest first. */
export function useHandwriting() {
  const [drawing, setDrawing] = useState<Drawing>([]);
  const { data = [], isError, refetch } = useCandidates(drawing);
  return {
    drawing,
    // The last answer stands until the next is there, but not on a pad that has been wiped.
    candidates: drawing.length > 0 ? data : [],
    failed: isError,
    retry: () => void refetch(),
    addStroke: useCallback((stroke: PenLine) => setDrawing((strokes) => [...strokes, stroke]), []),
    undo: useCallback(() => setDrawing((strokes) => strokes.slice(0, -1)), []),
    clear: useCallback(() => setDrawing([]), []),
  };
}
