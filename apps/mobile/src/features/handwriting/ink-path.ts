import type { PenLine } from '@mandarin/content/handwriting';

/** A smooth SVG path: it curves from midpoint to midpoint, bent by the points between. One point makes a dot. */
export function inkPath(points: PenLine): string {
  'worklet';
  // An empty `d` would leave the last path on screen.
  if (points.length === 0) return 'M 0 0';
  let path = `M ${points[0][0]} ${points[0][1]}`;
  for (let index = 1; index < points.length - 1; index++) {
    const point = points[index];
    const next = points[index + 1];
    path += ` Q ${point[0]} ${point[1]} ${(point[0] + next[0]) / 2} ${(point[1] + next[1]) / 2}`;
  }
  const last = points[points.length - 1];
  // Not every platform draws the caps of a line that has no length.
  return `${path} L ${last[0] + 0.1} ${last[1]}`;
}
