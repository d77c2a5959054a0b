// What speaks against a glyph is gathered as a list of amounts. The builder learns a weight for each, such that their
// weighted sum is the glyph's negative log likelihood.
import { align, type AlignedStrokes } from './align';
import { contactEvidence } from './contacts';
import { capped, formCost, leastCost, placeCost, type FormErrors } from './stroke-costs';
import type { StrokeShape } from './stroke-shape';

const STROKE_CEILING = 6;
/** Added inside logarithms: below about this, errors are the model's own and say nothing. */
const NOISE = 0.3;

export interface Likeness {
  inkDistance: number;
  pathDistance: number;
  aspectError: number;
}

/** A list of numbers, which engines hold unboxed: as an object with a key for each, it took a fifth of a match. */
export type Evidence = readonly number[];

const sizeOf = (strokes: readonly StrokeShape[]) => strokes.reduce((sum, { size }) => sum + size, 0);

function costOfNearest(strokes: readonly StrokeShape[], others: readonly StrokeShape[]): number {
  let cost = 0;
  for (let order = 0; order < strokes.length; order++) {
    cost += capped(leastCost(strokes[order], order, others), STROKE_CEILING);
  }
  return cost;
}

/** A quick look, in which each stroke takes its nearest on the other side without a contest. */
export function glanceEvidence(
  drawing: readonly StrokeShape[],
  glyph: readonly StrokeShape[],
  likeness: Likeness,
): Evidence {
  const ink = Math.log(likeness.inkDistance);
  const path = Math.log(likeness.pathDistance);
  // One view is enough to go by when the writer's order, or their joining up, has spoilt the other.
  const nearerView = Math.min(ink, path);
  const tooMany = Math.max(0, drawing.length - glyph.length);
  const tooFew = Math.max(0, glyph.length - drawing.length);
  const miscounted = drawing.length === glyph.length ? 0 : 1;
  return [
    ink,
    path,
    nearerView,
    costOfNearest(drawing, glyph),
    costOfNearest(glyph, drawing),
    tooMany,
    tooFew,
    miscounted,
  ];
}

/** Breaks in the standard order count for less and less: a writer either knows the order or doesn't. */
function disorderOf(pairs: readonly AlignedStrokes[]): number {
  let breaks = 0;
  for (let index = 1; index < pairs.length; index++) if (pairs[index].order !== pairs[index - 1].order + 1) breaks++;
  return Math.log(1 + breaks);
}

/**
 * Errors count on a logarithmic scale, so a neat drawing is held to fine differences (未 and 末), and in an untidy one
 * they hardly matter. A product stands for a sum of logarithms, which saves taking one for each stroke.
 */
function strokeEvidence(pairs: readonly AlignedStrokes[]): Evidence {
  const errors: FormErrors = { angle: 0, size: 0, bend: 0, reversal: 0 };
  let place = 1;
  let localPlace = 1;
  let angle = 1;
  let size = 1;
  let bend = 1;
  let reversal = 1;
  let whole = 1;
  for (let index = 0; index < pairs.length; index++) {
    const { drawn, model, driftX, driftY } = pairs[index];
    const form = formCost(drawn, model, errors);
    const afterDrift = placeCost(drawn.x - model.x - driftX, drawn.y - model.y - driftY);
    place *= 1 + placeCost(drawn.x - model.x, drawn.y - model.y) / NOISE;
    localPlace *= 1 + afterDrift / NOISE;
    angle *= 1 + errors.angle / NOISE;
    size *= 1 + errors.size / NOISE;
    bend *= 1 + errors.bend / NOISE;
    reversal += errors.reversal;
    whole *= 1 + (form + afterDrift) / STROKE_CEILING;
  }
  return [place, localPlace, angle, size, bend, reversal, whole].map(Math.log);
}

/** A close look at paired strokes. */
export function closeEvidence(
  drawing: readonly StrokeShape[],
  glyph: readonly StrokeShape[],
  likeness: Likeness,
): Evidence {
  const { pairs, extra, missing, joins, splits } = align(drawing, glyph);
  const { contacts, contactCost } = contactEvidence(pairs);
  const ink = Math.log(likeness.inkDistance);
  const path = Math.log(likeness.pathDistance);
  const aspect = likeness.aspectError * likeness.aspectError;
  const miscounted = drawing.length === glyph.length ? 0 : 1;
  return strokeEvidence(pairs).concat(
    [ink, path, Math.min(ink, path), aspect, contacts, contactCost, disorderOf(pairs)],
    [joins, splits, extra.length, sizeOf(extra), missing.length, sizeOf(missing), miscounted],
  );
}

export function weighed(evidence: Evidence, weights: ArrayLike<number>): number {
  let cost = 0;
  for (let index = 0; index < evidence.length; index++) cost += evidence[index] * weights[index];
  return cost;
}
