import { DOT_SIZE, type StrokeShape } from './stroke-shape';

// Each tolerance is the error that costs 1, in the units of a normalised drawing. A larger one is more lenient.
const PLACE_TOLERANCE = 0.45;
const ANGLE_TOLERANCE = 0.24;
const SIZE_TOLERANCE = 0.3;
const BEND_TOLERANCE = 0.25;
/** What a stroke drawn from the wrong end costs: little for a dot, and this much for a long stroke. */
const REVERSAL_COST = 2.5;

const [PLACE, ANGLE, SIZE, BEND] = [PLACE_TOLERANCE, ANGLE_TOLERANCE, SIZE_TOLERANCE, BEND_TOLERANCE].map(
  (tolerance) => 1 / (tolerance * tolerance),
);

/** How two strokes differ, wherever they lie. Each error is squared, in tolerances. */
export interface FormErrors {
  angle: number;
  size: number;
  bend: number;
  /** From 0 for the same direction to nearly 1 for a long stroke drawn backwards. */
  reversal: number;
}

/** Returns the sum of the errors, and itemises them in `errors` if it is given. This is the matcher's inner loop. */
export function formCost(a: StrokeShape, b: StrokeShape, errors?: FormErrors): number {
  const perSize = 1 / ((a.size + DOT_SIZE) * (b.size + DOT_SIZE));
  const along = a.runX * b.runX + a.runY * b.runY;
  const sign = along < 0 ? -1 : 1;
  const runX = a.runX - sign * b.runX;
  const runY = a.runY - sign * b.runY;
  const bowX = a.bowX - b.bowX;
  const bowY = a.bowY - b.bowY;
  const zigX = a.zigX - sign * b.zigX;
  const zigY = a.zigY - sign * b.zigY;
  const growth = (a.size - b.size) * (a.size - b.size);
  const turn = runX * runX + runY * runY - growth;

  const angle = turn > 0 ? ANGLE * turn * perSize : 0;
  const size = SIZE * growth * perSize;
  const bend = BEND * (bowX * bowX + bowY * bowY + zigX * zigX + zigY * zigY) * perSize;
  const reversal = along < 0 ? -along * perSize : 0;
  if (errors) {
    errors.angle = angle;
    errors.size = size;
    errors.bend = bend;
    errors.reversal = reversal;
  }
  return angle + size + bend + REVERSAL_COST * reversal;
}

export const placeCost = (dx: number, dy: number): number => PLACE * (dx * dx + dy * dy);

/** Strokes that cost more than this have nothing to do with each other. */
const UNRELATED = 30;

/**
 * The cost of a stroke against the one of `others` that is most like it. The search starts at the stroke's own place
 * in the order, which is usually right and lets the rest be dismissed by position alone.
 */
export function leastCost(stroke: StrokeShape, order: number, others: readonly StrokeShape[]): number {
  const { x, y } = stroke;
  let least = UNRELATED;
  for (let left = others.length, at = order % left; left > 0; left--) {
    const other = others[at];
    if (++at === others.length) at = 0;
    const dx = x - other.x;
    const dy = y - other.y;
    const place = PLACE * (dx * dx + dy * dy);
    if (place >= least) continue;
    const cost = place + formCost(stroke, other);
    if (cost < least) least = cost;
  }
  return least;
}

/** Levels off, so that one wild stroke can't outweigh the rest: half of `ceiling` at a cost of `ceiling`. */
export const capped = (cost: number, ceiling: number): number => (ceiling * cost) / (ceiling + cost);
