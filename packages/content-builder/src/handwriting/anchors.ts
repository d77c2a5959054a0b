import type { Drawing, Line } from '@mandarin/content/handwriting';
import { distanceBetween, type Point } from '@mandarin/content/strokes';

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

function placesNearest(end: Point, line: Line, stroke: number): Anchor['on'][] {
  return line.slice(1).map((to, point) => {
    const from = line[point];
    const along = (end[0] - from[0]) * (to[0] - from[0]) + (end[1] - from[1]) * (to[1] - from[1]);
    return { stroke, point, share: Math.max(0, Math.min(1, along / distanceBetween(from, to) ** 2 || 0)) };
  });
}

function anchorOf(lines: Drawing, stroke: number, point: number): Anchor[] {
  const end = lines[stroke][point];
  const inner = lines[stroke][point === 0 ? 1 : point - 1];
  const places = lines.flatMap((line, other) => (other === stroke ? [] : placesNearest(end, line, other)));
  const gaps = places.map((place) => distanceBetween(end, placeOn(lines, place)));
  const gap = Math.min(...gaps);
  if (gap > NEARBY) return [];
  const on = places[gaps.indexOf(gap)];
  const [x, y] = placeOn(lines, on);
  const heading = (end[0] - inner[0]) * (x - end[0]) + (end[1] - inner[1]) * (y - end[1]);
  const stopsShort = heading > 0.7 * gap * distanceBetween(inner, end);
  return [{ stroke, point, on, offset: [end[0] - x, end[1] - y], stopsShort }];
}

export const anchorsOf = (lines: Drawing): Anchor[] =>
  lines.flatMap((line, stroke) => [0, line.length - 1].flatMap((point) => anchorOf(lines, stroke, point)));
