import { boxAround, distanceBetween, lengthOfLine, type Point } from '@mandarin/content/strokes';
import { sum } from '../collections';

/** A stroke's path as evenly spaced points. */
export type Line = readonly Point[];
/** Lines stretched to fill a unit square, so that a part compares alike wherever it sits. */
export type Shape = readonly Line[];

const POINTS_PER_LINE = 6;
/** A flat shape such as 一 or 丬 is stretched only as if it were this thick, relative to its length. */
const LEAST_THICKNESS = 0.3;
/** What a stroke without a counterpart costs. No pair of strokes costs more. */
export const STRAY_STROKE_COST = 0.4;

export function evenLine(median: readonly Point[], count = POINTS_PER_LINE): Line {
  const spacing = lengthOfLine(median) / (count - 1);
  const points = [median[0]];
  let walked = 0;
  for (let index = 1; index < median.length; index++) {
    const [from, to] = [median[index - 1], median[index]];
    const length = distanceBetween(from, to);
    while (points.length < count - 1 && points.length * spacing < walked + length) {
      const share = (points.length * spacing - walked) / length;
      points.push([from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])]);
    }
    walked += length;
  }
  while (points.length < count) points.push(median[median.length - 1]);
  return points;
}

export function shapeOf(lines: readonly Line[]): Shape {
  const { left, top, width, height } = boxAround(lines);
  const least = Math.max(1, LEAST_THICKNESS * Math.max(width, height));
  const [spanX, spanY] = [Math.max(width, least), Math.max(height, least)];
  return lines.map((line) =>
    line.map((point): Point => [
      0.5 + (point[0] - left - width / 2) / spanX,
      0.5 + (point[1] - top - height / 2) / spanY,
    ]),
  );
}

function lineDistance(one: Line, other: Line): number {
  let total = 0;
  for (let index = 0; index < one.length; index++) total += distanceBetween(one[index], other[index]);
  return total / one.length;
}

interface StrokePair {
  one: number;
  other: number;
  distance: number;
}

/** Pairs the strokes of two shapes, the nearest first, whatever their order. Pairs beyond `reach` are not made. */
export function pairStrokes(shape: Shape, otherShape: Shape, reach = STRAY_STROKE_COST): StrokePair[] {
  const candidates: StrokePair[] = [];
  for (let one = 0; one < shape.length; one++) {
    for (let other = 0; other < otherShape.length; other++) {
      const distance = lineDistance(shape[one], otherShape[other]);
      if (distance < reach) candidates.push({ one, other, distance });
    }
  }
  const [taken, otherTaken]: boolean[][] = [[], []];
  return candidates
    .sort((a, b) => a.distance - b.distance)
    .filter(({ one, other }) => !taken[one] && !otherTaken[other] && (taken[one] = otherTaken[other] = true));
}

/** Per stroke: about 0.1 between two drawings of one part, and up to `STRAY_STROKE_COST` between strangers. */
export function shapeDistance(shape: Shape, otherShape: Shape): number {
  const pairs = pairStrokes(shape, otherShape);
  const strokes = Math.max(shape.length, otherShape.length);
  return (sum(pairs.map(({ distance }) => distance)) + (strokes - pairs.length) * STRAY_STROKE_COST) / strokes;
}

export const pick = <Item>(items: readonly Item[], indexes: readonly number[]): Item[] =>
  indexes.map((index) => items[index]);

export const without = (strokes: Iterable<number>, taken: readonly number[]): number[] =>
  [...strokes].filter((stroke) => !taken.includes(stroke));

export const sameStrokes = (one: readonly number[], other: readonly number[]): boolean =>
  one.length === other.length && one.every((stroke) => other.includes(stroke));

/** The mean position of some lines along the x (0) or y (1) axis. */
export function centreOf(lines: readonly Line[], axis: 0 | 1): number {
  let total = 0;
  for (const line of lines) for (const point of line) total += point[axis];
  return total / (lines.length * POINTS_PER_LINE);
}

export function areaOf(lines: readonly Line[]): number {
  const { width, height } = boxAround(lines);
  return width * height;
}
