import type { Drawing } from '@mandarin/content/handwriting';
import { distanceBetween, type Point } from '@mandarin/content/strokes';
import { clamped } from '../collections';

/** In the units of the glyph's square. An end that is further than this from every other stroke is free. */
const NEARBY = 130;

/** The end of a stroke that a writer places by another stroke: on it, just short of it or just past it. */
export interface Anchor {
  stroke: number;
  point: number;
  /** The nearest place on the other stroke: a share of the way from one of its points to the next. */
  on: { stroke: number; point: number; share: number };
  offset: Point;
  /** True when the stroke would meet the other if it went on. */
  stopsShort: boolean;
}

export const towards = (from: Point, to: Point, share: number): Point => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

export const placeOn = (lines: Drawing, { stroke, point, share }: Anchor['on']): Point =>
  towards(lines[stroke][point], lines[stroke][point + 1], share);

/** The place on the other strokes that is nearest to the end of one, if any is nearby. It looks at every leg of each. */
function placeNearest(end: Point, lines: Drawing, own: number): Anchor['on'] | null {
  let nearest: Anchor['on'] | null = null;
  let least = NEARBY * NEARBY;
  for (let stroke = 0; stroke < lines.length; stroke++) {
    const line = lines[stroke];
    for (let point = 0; stroke !== own && point < line.length - 1; point++) {
      const dx = line[point + 1][0] - line[point][0];
      const dy = line[point + 1][1] - line[point][1];
      const px = end[0] - line[point][0];
      const py = end[1] - line[point][1];
      const share = clamped((px * dx + py * dy) / (dx * dx + dy * dy || 1), 0, 1);
      const squaredGap = (px - share * dx) * (px - share * dx) + (py - share * dy) * (py - share * dy);
      if (squaredGap >= least) continue;
      least = squaredGap;
      nearest = { stroke, point, share };
    }
  }
  return nearest;
}

function anchorOf(lines: Drawing, stroke: number, point: number): Anchor[] {
  const end = lines[stroke][point];
  const inner = lines[stroke][point === 0 ? 1 : point - 1];
  const on = placeNearest(end, lines, stroke);
  if (!on) return [];
  const [x, y] = placeOn(lines, on);
  const heading = (end[0] - inner[0]) * (x - end[0]) + (end[1] - inner[1]) * (y - end[1]);
  const stopsShort = heading > 0.7 * distanceBetween(end, [x, y]) * distanceBetween(inner, end);
  return [{ stroke, point, on, offset: [end[0] - x, end[1] - y], stopsShort }];
}

export const anchorsOf = (lines: Drawing): Anchor[] =>
  lines.flatMap((line, stroke) => [0, line.length - 1].flatMap((point) => anchorOf(lines, stroke, point)));
