import { cheapestPairing, UNPAIRED } from './assignment';
import { capped, formCost, leastCost, placeCost } from './stroke-costs';
import { joined, type StrokeShape } from './stroke-shape';

/** The most that a pair of strokes can cost while they are being paired. */
const PAIR_CEILING = 10;
/** Two strokes are read as one unless that fits this much worse than they do apart: one of them has no partner anyway. */
const JOIN_ALLOWANCE = 2;
/** How far the displacement of one stroke predicts that of others, in the units of a normalised drawing. */
const DRIFT_REACH = 0.8;
/** The weight of the belief that a stroke has not drifted, against 1 for a neighbour that lies on top of it. */
const DRIFT_DOUBT = 0.25;

export interface Pair {
  drawn: StrokeShape;
  model: StrokeShape;
  /** The position of the model's stroke in the standard order. */
  order: number;
  /** How far this stroke would be displaced if it moved with its neighbours. */
  driftX: number;
  driftY: number;
}

interface Alignment {
  /** In the order of drawing. */
  pairs: Pair[];
  extra: StrokeShape[];
  missing: StrokeShape[];
  /** How often two strokes of the glyph were drawn as one, and one as two. */
  joins: number;
  splits: number;
}

/** Joins successive strokes of the side that has more, for as long as that fits the other side better. */
function joinedToFit(strokes: readonly StrokeShape[], others: readonly StrokeShape[]): readonly StrokeShape[] {
  if (strokes.length <= others.length) return strokes;
  const fitted = (shape: StrokeShape, order: number) => ({
    shape,
    cost: capped(leastCost(shape, order, others), PAIR_CEILING),
  });
  const singles = strokes.map(fitted);
  const withNext = (index: number) => fitted(joined(singles[index].shape, singles[index + 1].shape), index);
  const doubles = singles.slice(1).map((_, index) => withNext(index));

  while (singles.length > others.length) {
    const gains = doubles.map(({ cost }, index) => singles[index].cost + singles[index + 1].cost - 2 * cost);
    const best = gains.indexOf(Math.max(...gains));
    if (gains[best] < -JOIN_ALLOWANCE) break;
    singles.splice(best, 2, doubles[best]);
    doubles.splice(best, 1);
    if (best > 0) doubles[best - 1] = withNext(best - 1);
    if (best < doubles.length) doubles[best] = withNext(best);
  }
  return singles.map(({ shape }) => shape);
}

interface Drift {
  x: number;
  y: number;
}

/** For each stroke of the model, the mean displacement of the strokes around it, leaving out its own. */
function driftsOf(drawn: readonly StrokeShape[], model: readonly StrokeShape[], partners: readonly number[]): Drift[] {
  return model.map((stroke, order) => {
    let x = 0;
    let y = 0;
    let total = DRIFT_DOUBT;
    for (let index = 0; index < drawn.length; index++) {
      if (partners[index] === order) continue;
      const neighbour = model[partners[index]];
      const dx = neighbour.x - stroke.x;
      const dy = neighbour.y - stroke.y;
      const remoteness = 1 + (dx * dx + dy * dy) / (DRIFT_REACH * DRIFT_REACH);
      const weight = 1 / (remoteness * remoteness);
      x += weight * (drawn[index].x - neighbour.x);
      y += weight * (drawn[index].y - neighbour.y);
      total += weight;
    }
    return { x: x / total, y: y / total };
  });
}

/**
 * Pairs the strokes of a drawing with those of a glyph, whatever their order and direction. Writers misplace whole
 * parts more than single strokes, so each stroke's likeliest partner first shows how its region has drifted.
 */
export function align(drawing: readonly StrokeShape[], glyph: readonly StrokeShape[]): Alignment {
  const drawn = joinedToFit(drawing, glyph);
  const model = joinedToFit(glyph, drawing);
  const forms = drawn.map((a) => model.map((b) => formCost(a, b)));
  const likeliest = drawn.map((a, row) => {
    const costs = model.map((b, column) => forms[row][column] + placeCost(a.x - b.x, a.y - b.y));
    return costs.indexOf(Math.min(...costs));
  });
  const drifts = driftsOf(drawn, model, likeliest);
  const pairing = cheapestPairing(
    drawn.map((a, row) =>
      model.map((b, column) => {
        const place = placeCost(a.x - b.x - drifts[column].x, a.y - b.y - drifts[column].y);
        return capped(forms[row][column] + place, PAIR_CEILING);
      }),
    ),
  );

  const pairs: Pair[] = [];
  pairing.forEach((order, index) => {
    if (order === UNPAIRED) return;
    pairs.push({ drawn: drawn[index], model: model[order], order, driftX: drifts[order].x, driftY: drifts[order].y });
  });
  return {
    pairs,
    extra: drawn.filter((_, index) => pairing[index] === UNPAIRED),
    missing: model.filter((_, order) => !pairing.includes(order)),
    joins: glyph.length - model.length,
    splits: drawing.length - drawn.length,
  };
}
