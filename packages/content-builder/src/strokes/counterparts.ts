import { cheapestPairing, normalised, UNPAIRED, type PenLine } from '@mandarin/content/handwriting';
import { distanceBetween, stretchOf, type Stroke } from '@mandarin/content/strokes';
import { sum } from '../collections';

const SAMPLES = 16;
/** A stroke may be half of its counterpart, so it matters less that the counterpart strays from it. */
const COVERING_WEIGHT = 0.3;

const sampled = (strokes: readonly Stroke[]): PenLine[] =>
  normalised(strokes.map(({ median }) => median)).lines.map((line) =>
    Array.from({ length: SAMPLES }, (_, at) => stretchOf(line, (at + 0.5) / SAMPLES, 1)[0]),
  );

const strayFrom = (line: PenLine, course: PenLine): number =>
  sum(line.map((point) => Math.min(...course.map((other) => distanceBetween(point, other))) ** 2));

/**
 * For each stroke of one drawing of a glyph, the index of the same stroke in another. Where the other has one stroke for
 * two, as in the bar of 艹, both get that one.
 */
export function counterpartsIn(other: readonly Stroke[], own: readonly Stroke[]): number[] {
  const courses = sampled(other);
  const costs = sampled(own).map((line) =>
    courses.map((course) => strayFrom(line, course) + COVERING_WEIGHT * strayFrom(course, line)),
  );
  return cheapestPairing(costs).map((counterpart, index) =>
    counterpart === UNPAIRED ? costs[index].indexOf(Math.min(...costs[index])) : counterpart,
  );
}
