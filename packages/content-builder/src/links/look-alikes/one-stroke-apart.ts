// One more stroke pushes the others aside, which spoils a comparison of ink: 白 and 自 have little of it in common.
import { clamped, sum } from '../../collections';
import { pairStrokes, shapeDistance, shapeOf, type Line, type Shape } from '../shapes';

interface Drawn {
  lines: readonly Line[];
  shape: Shape;
}

/** Fewer shared strokes than this match by chance, and in a glyph of more the ink hardly moves. */
const SHARED_STROKES = { least: 3, most: 7 };
/** The mean distance of the shared strokes at which two glyphs are twins, and strangers. */
const DISTANCE = { twins: 0.05, strangers: 0.17 };

function distanceBesidesOneStroke(smaller: Drawn, larger: Drawn): number {
  if (smaller.lines.length < larger.lines.length) {
    const remainders = larger.lines.map((_, stroke) => shapeOf(larger.lines.toSpliced(stroke, 1)));
    return Math.min(...remainders.map((remainder) => shapeDistance(remainder, smaller.shape)));
  }
  const allButFarthest = pairStrokes(smaller.shape, larger.shape, Infinity).slice(0, -1);
  return sum(allButFarthest.map(({ distance }) => distance)) / allButFarthest.length;
}

function mayBeOneStrokeApart(one: Drawn, other: Drawn): boolean {
  const shared = Math.max(one.lines.length, other.lines.length) - 1;
  const gap = Math.abs(one.lines.length - other.lines.length);
  return gap <= 1 && shared >= SHARED_STROKES.least && shared <= SHARED_STROKES.most;
}

/** From 0 to 1: how nearly two simple glyphs are the same but for one stroke, added (白 and 自) or changed (右 and 石). */
export function oneStrokeApart(one: Drawn, other: Drawn): number {
  if (!mayBeOneStrokeApart(one, other)) return 0;
  const distance =
    one.lines.length < other.lines.length ? distanceBesidesOneStroke(one, other) : distanceBesidesOneStroke(other, one);
  return clamped((DISTANCE.strangers - distance) / (DISTANCE.strangers - DISTANCE.twins), 0, 1);
}
