import { useEffect, useState } from 'react';

/** As many words as can be drawn well within a frame. */
const EACH_FRAME = 16;

/** How many of `total` words to draw: `first`, then a few more in each frame, and once all are drawn, any number. */
export function useDrawnCount(total: number, first: number): number {
  const [count, setCount] = useState(total <= first ? Infinity : first);
  useEffect(() => {
    if (count === Infinity) return;
    const frame = requestAnimationFrame(() => setCount(count + EACH_FRAME < total ? count + EACH_FRAME : Infinity));
    return () => cancelAnimationFrame(frame);
  }, [count, total]);
  return count;
}
