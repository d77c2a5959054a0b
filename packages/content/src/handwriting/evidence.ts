// What speaks against a glyph is gathered as named amounts. The builder learns a weight for each, such that their
// weighted sum is the glyph's negative log likelihood.
import { align, type Pair } from './align';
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

/** One view is enough to go by when the writer's order, or their joining up, has spoilt the other. */
const viewEvidence = ({ inkDistance, pathDistance }: Likeness) => ({
  ink: Math.log(inkDistance),
  path: Math.log(pathDistance),
  nearerView: Math.log(Math.min(inkDistance, pathDistance)),
});

const sizeOf = (strokes: readonly StrokeShape[]) => strokes.reduce((sum, { size }) => sum + size, 0);

const costOfNearest = (strokes: readonly StrokeShape[], others: readonly StrokeShape[]) =>
  strokes.reduce((sum, stroke, order) => sum + capped(leastCost(stroke, order, others), STROKE_CEILING), 0);

/** A quick look, in which each stroke takes its nearest on the other side without a contest. */
export function glanceEvidence(drawing: readonly StrokeShape[], glyph: readonly StrokeShape[], likeness: Likeness) {
  const surplus = drawing.length - glyph.length;
  return {
    ...viewEvidence(likeness),
    drawnCost: costOfNearest(drawing, glyph),
    modelCost: costOfNearest(glyph, drawing),
    tooMany: Math.max(0, surplus),
    tooFew: Math.max(0, -surplus),
    miscounted: surplus === 0 ? 0 : 1,
  };
}

/** Breaks in the standard order count for less and less: a writer either knows the order or doesn't. */
function disorderOf(pairs: readonly Pair[]): number {
  let breaks = 0;
  for (let index = 1; index < pairs.length; index++) if (pairs[index].order !== pairs[index - 1].order + 1) breaks++;
  return Math.log(1 + breaks);
}

/**
 * A close look at paired strokes. Errors count on a logarithmic scale, so a neat drawing is held to fine differences
 * (未 and 末), and in an untidy one they hardly matter.
 */
export function closeEvidence(drawing: readonly StrokeShape[], glyph: readonly StrokeShape[], likeness: Likeness) {
  const { pairs, extra, missing, joins, splits } = align(drawing, glyph);
  const errors: FormErrors = { angle: 0, size: 0, bend: 0, reversal: 0 };
  const sums = { place: 0, localPlace: 0, angle: 0, size: 0, bend: 0, reversal: 0, stroke: 0 };
  for (const { drawn, model, driftX, driftY } of pairs) {
    const form = formCost(drawn, model, errors);
    const localPlace = placeCost(drawn.x - model.x - driftX, drawn.y - model.y - driftY);
    sums.place += Math.log(1 + placeCost(drawn.x - model.x, drawn.y - model.y) / NOISE);
    sums.localPlace += Math.log(1 + localPlace / NOISE);
    sums.angle += Math.log(1 + errors.angle / NOISE);
    sums.size += Math.log(1 + errors.size / NOISE);
    sums.bend += Math.log(1 + errors.bend / NOISE);
    sums.reversal += errors.reversal;
    sums.stroke += Math.log(1 + (form + localPlace) / STROKE_CEILING);
  }
  return {
    ...sums,
    reversal: Math.log(1 + sums.reversal),
    ...viewEvidence(likeness),
    aspect: likeness.aspectError * likeness.aspectError,
    ...contactEvidence(pairs),
    disorder: disorderOf(pairs),
    joins,
    splits,
    extra: extra.length,
    extraSize: sizeOf(extra),
    missing: missing.length,
    missingSize: sizeOf(missing),
    miscounted: drawing.length === glyph.length ? 0 : 1,
  };
}

export type Evidence = Readonly<Record<string, number>>;

/** `weights` follows the order of the evidence's keys. */
export function weighed(evidence: Evidence, weights: Float32Array): number {
  return Object.values(evidence).reduce((cost, amount, index) => cost + amount * weights[index], 0);
}
