import type { Point } from '@mandarin/content/strokes';

/**
 * A fresh copy of a line from another step. V8 deserialises points as arrays of boxed numbers, and once geometry code
 * has met one of those it boxes every other point that it is given, which doubles its time.
 */
export const unboxed = (line: readonly Point[]): Point[] => line.map(([x, y]) => [x, y]);
