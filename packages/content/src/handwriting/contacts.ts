import type { AlignedStrokes } from './align';
import type { StrokeShape } from './stroke-shape';

/** An end that is this close to another stroke, in the units of a normalised drawing, is placed by that stroke. */
const NEARBY = 0.6;
/** The error in a touching end's gap that costs log 2. A larger one is more lenient, and a wide gap adds half its width. */
const GAP_TOLERANCE = 0.12;
/** No part of a stroke is further from its centre than this many times its size. */
const REACH = 1.6;

/** Where a point stands to the nearest piece of a stroke: how far from it, and how far to the right of its line. */
function bearingOf(x: number, y: number, stroke: StrokeShape) {
  const { points } = stroke;
  let squaredDistance = Infinity;
  let cross = 0;
  let squaredLength = 1;
  for (let at = 2; at < points.length; at += 2) {
    const dx = points[at] - points[at - 2];
    const dy = points[at + 1] - points[at - 1];
    const px = x - points[at - 2];
    const py = y - points[at - 1];
    const span = dx * dx + dy * dy || 1;
    const along = (px * dx + py * dy) / span;
    const foot = along < 0 ? 0 : along > 1 ? 1 : along;
    const squared = (px - foot * dx) * (px - foot * dx) + (py - foot * dy) * (py - foot * dy);
    if (squared >= squaredDistance) continue;
    squaredDistance = squared;
    squaredLength = span;
    cross = dx * py - dy * px;
  }
  return { squaredDistance, gap: cross / Math.sqrt(squaredLength) };
}

const isReversed = ({ drawn, model }: AlignedStrokes) => drawn.runX * model.runX + drawn.runY * model.runY < 0;

/** `end` is the index of the end's x among the points of the model's stroke. Null when no stroke is near it. */
function gapError(pair: AlignedStrokes, end: number, pairs: readonly AlignedStrokes[]): number | null {
  const x = pair.model.points[end];
  const y = pair.model.points[end + 1];
  let neighbour: AlignedStrokes | null = null;
  let nearest = { squaredDistance: NEARBY * NEARBY, gap: 0 };
  for (let index = 0; index < pairs.length; index++) {
    const { model } = pairs[index];
    const reach = NEARBY + REACH * model.size;
    if (model === pair.model || (x - model.x) * (x - model.x) + (y - model.y) * (y - model.y) > reach * reach) continue;
    const bearing = bearingOf(x, y, model);
    if (bearing.squaredDistance >= nearest.squaredDistance) continue;
    nearest = bearing;
    neighbour = pairs[index];
  }
  if (!neighbour) return null;
  const { points } = pair.drawn;
  const drawnEnd = isReversed(pair) ? points.length - 2 - end : end;
  const { gap } = bearingOf(points[drawnEnd], points[drawnEnd + 1], neighbour.drawn);
  return (
    ((isReversed(neighbour) ? -gap : gap) - nearest.gap) / (GAP_TOLERANCE + Math.sqrt(nearest.squaredDistance) / 2)
  );
}

/**
 * Writers misplace strokes but keep how they meet: an end stops short of a stroke, touches it or crosses it, and that
 * is all that tells 刀 from 力. This compares each end's gap to the stroke nearest to it in the glyph and the drawing.
 */
export function contactEvidence(pairs: readonly AlignedStrokes[]) {
  let contacts = 0;
  let contactCost = 0;
  for (const pair of pairs) {
    for (let end = 0, last = pair.model.points.length - 2; end <= last; end += last) {
      const error = gapError(pair, end, pairs);
      if (error === null) continue;
      contacts++;
      contactCost += Math.log(1 + error * error);
    }
  }
  return { contacts, contactCost };
}
