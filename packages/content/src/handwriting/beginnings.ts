import { BEGINNING_AXES, strokeShapesOf, STEPS_PER_UNIT, type HandwritingModel } from './model';
import { normalised } from './normalise';
import type { Suspect } from './rank';
import type { Sketch } from './sketch';
import { AXES, distanceTo, nearestRows, type Rounds } from './space';
import { lineOf, shapeOf } from './stroke-shape';

/** How much less likely it is, as a logarithm, that a drawing stops at one stroke of a glyph than at its end. */
const UNFINISHED_COST = 2.5;
const ROUNDS: Rounds = [
  { axes: 8, keep: 200 },
  { axes: BEGINNING_AXES, keep: 8 },
];

/**
 * The common glyphs whose first strokes look like the drawing, each cut down to those strokes. A beginning is placed
 * on a few axes only, so the rest of its distances are estimated from those of the whole glyph `like`.
 */
export function beginningsLike(sketch: Sketch, { templates, usage }: HandwritingModel, like: Suspect): Suspect[] {
  const count = sketch.strokes.length;
  if (count >= usage.beginningEnds.length) return [];
  const [from, to] = [usage.beginningEnds[count - 1], usage.beginningEnds[count]];
  const rows = usage.beginningRows.subarray(from, to);
  const coordinates = usage.beginningCoordinates.subarray(from * BEGINNING_AXES, to * BEGINNING_AXES);
  const rarities = new Float32Array(rows.length);
  for (let at = 0; at < to - from; at++) rarities[at] = usage.rarities[rows[at]];

  const places = { coordinates, axes: BEGINNING_AXES };
  const otherAxes = distanceTo(sketch.places.ink, templates.views.ink.places, like.row, BEGINNING_AXES, AXES);

  return nearestRows(sketch.places.ink, places, rarities, ROUNDS).map((at) => {
    const row = rows[at];
    const widening = Math.exp(templates.aspects[row] / STEPS_PER_UNIT);
    const asWritten = strokeShapesOf(templates, row)
      .slice(0, count)
      .map((shape) => lineOf(shape).map((point) => [point[0] * widening, point[1]] as const));
    const { lines, aspect } = normalised(asWritten);
    const strokes = lines.map((line) => shapeOf(line.flat()));
    const inkDistance = distanceTo(sketch.places.ink, places, at, 0, BEGINNING_AXES) + otherAxes;
    const pathDistance = (like.likeness.pathDistance * inkDistance) / like.likeness.inkDistance;
    const likeness = { inkDistance, pathDistance, aspectError: sketch.aspect - aspect };
    return { row, strokes, likeness, prior: usage.rarities[row] + UNFINISHED_COST };
  });
}
