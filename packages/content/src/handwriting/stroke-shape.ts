import { distanceBetween, lengthOfLine, type Point } from '../strokes';
import type { PenLine } from './drawing';

export const POINTS_PER_STROKE = 5;
/** A stroke's form is measured against its size plus this, so that a dot may point or bend any way. */
export const DOT_SIZE = 0.2;

// The cosine series of five points: each weight is about |cos((2 * point + 1) * term * π / 10)| * √2 / 5.
// The zigzag's are the run's, exchanged.
const RUN_OUTER = 0.269;
const RUN_INNER = 0.166;
const BOW_OUTER = 0.229;
const BOW_INNER = 0.087;
const BOW_MIDDLE = 0.284;

/**
 * A stroke as five evenly spaced points, held as their cosine series: the centre, then the run from end to end, the
 * bow to one side, and the zigzag. Reversing a stroke only negates its run and its zigzag.
 */
export interface StrokeShape {
  /** x and y of each point in turn. */
  points: number[];
  x: number;
  y: number;
  runX: number;
  runY: number;
  bowX: number;
  bowY: number;
  zigX: number;
  zigY: number;
  /** The root mean square distance of the points from the centre. */
  size: number;
}

export function evenlySpaced(line: PenLine): number[] {
  const gap = lengthOfLine(line) / (POINTS_PER_STROKE - 1);
  const last = line[line.length - 1];
  const points = [line[0][0], line[0][1]];
  let untilNext = gap;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const length = distanceBetween(from, to);
    for (; untilNext < length && points.length < 2 * (POINTS_PER_STROKE - 1); untilNext += gap) {
      const share = untilNext / length;
      points.push(from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share);
    }
    untilNext -= length;
  }
  while (points.length < 2 * POINTS_PER_STROKE) points.push(last[0], last[1]);
  return points;
}

export function shapeOf(points: number[]): StrokeShape {
  const outerX = points[8] - points[0];
  const outerY = points[9] - points[1];
  const innerX = points[6] - points[2];
  const innerY = points[7] - points[3];
  const runX = RUN_OUTER * outerX + RUN_INNER * innerX;
  const runY = RUN_OUTER * outerY + RUN_INNER * innerY;
  const bowX = BOW_OUTER * (points[0] + points[8]) - BOW_INNER * (points[2] + points[6]) - BOW_MIDDLE * points[4];
  const bowY = BOW_OUTER * (points[1] + points[9]) - BOW_INNER * (points[3] + points[7]) - BOW_MIDDLE * points[5];
  return {
    points,
    x: (points[0] + points[2] + points[4] + points[6] + points[8]) / POINTS_PER_STROKE,
    y: (points[1] + points[3] + points[5] + points[7] + points[9]) / POINTS_PER_STROKE,
    runX,
    runY,
    bowX,
    bowY,
    zigX: RUN_INNER * outerX - RUN_OUTER * innerX,
    zigY: RUN_INNER * outerY - RUN_OUTER * innerY,
    size: Math.sqrt(runX * runX + runY * runY + bowX * bowX + bowY * bowY),
  };
}

export function lineOf({ points }: StrokeShape): Point[] {
  const line: Point[] = [];
  for (let at = 0; at < points.length; at += 2) line.push([points[at], points[at + 1]]);
  return line;
}

/** The stroke that results when the pen stays down from one stroke to the next. */
export const joined = (first: StrokeShape, second: StrokeShape): StrokeShape =>
  shapeOf(evenlySpaced(lineOf(first).concat(lineOf(second))));
