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

export interface AlignedStrokes {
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
  pairs: AlignedStrokes[];
  extra: StrokeShape[];
  missing: StrokeShape[];
  /** How often two strokes of the glyph were drawn as one, and one as two. */
  joins: number;
  splits: number;
}

interface Fitted {
  shape: StrokeShape;
  cost: number;
}

const fitted = (shape: StrokeShape, order: number, others: readonly StrokeShape[]): Fitted => ({
  shape,
  cost: capped(leastCost(shape, order, others), PAIR_CEILING),
});

const withNext = (singles: readonly Fitted[], index: number, others: readonly StrokeShape[]): Fitted =>
  fitted(joined(singles[index].shape, singles[index + 1].shape), index, others);

/** Joins successive strokes of the side that has more, for as long as that fits the other side better. */
function joinedToFit(strokes: readonly StrokeShape[], others: readonly StrokeShape[]): readonly StrokeShape[] {
  if (strokes.length <= others.length) return strokes;
  const singles = strokes.map((shape, order) => fitted(shape, order, others));
  const doubles = singles.slice(1).map((_, index) => withNext(singles, index, others));

  while (singles.length > others.length) {
    const gains = doubles.map(({ cost }, index) => singles[index].cost + singles[index + 1].cost - 2 * cost);
    const best = gains.indexOf(Math.max(...gains));
    if (gains[best] < -JOIN_ALLOWANCE) break;
    singles.splice(best, 2, doubles[best]);
    doubles.splice(best, 1);
    if (best > 0) doubles[best - 1] = withNext(singles, best - 1, others);
    if (best < doubles.length) doubles[best] = withNext(singles, best, others);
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

// These tables have a row for each drawn stroke and a column for each of the model's. Loops fill them, since a
// callback for each cell would box its number.
type Table = number[][];

function formTable(drawn: readonly StrokeShape[], model: readonly StrokeShape[]): Table {
  const table: Table = [];
  for (let row = 0; row < drawn.length; row++) {
    const costs: number[] = [];
    for (let column = 0; column < model.length; column++) costs.push(formCost(drawn[row], model[column]));
    table.push(costs);
  }
  return table;
}

function likeliestPartners(drawn: readonly StrokeShape[], model: readonly StrokeShape[], forms: Table): number[] {
  return drawn.map(({ x, y }, row) => {
    let likeliest = 0;
    let least = Infinity;
    for (let column = 0; column < model.length; column++) {
      const cost = forms[row][column] + placeCost(x - model[column].x, y - model[column].y);
      if (cost >= least) continue;
      least = cost;
      likeliest = column;
    }
    return likeliest;
  });
}

function costTable(
  drawn: readonly StrokeShape[],
  model: readonly StrokeShape[],
  forms: Table,
  drifts: readonly Drift[],
): Table {
  const table: Table = [];
  for (let row = 0; row < drawn.length; row++) {
    const { x, y } = drawn[row];
    const costs = forms[row].slice();
    for (let column = 0; column < model.length; column++) {
      const place = placeCost(x - model[column].x - drifts[column].x, y - model[column].y - drifts[column].y);
      costs[column] = capped(costs[column] + place, PAIR_CEILING);
    }
    table.push(costs);
  }
  return table;
}

/**
 * Pairs the strokes of a drawing with those of a glyph, whatever their order and direction. Writers misplace whole
 * parts more than single strokes, so each stroke's likeliest partner first shows how its region has drifted.
 */
export function align(drawing: readonly StrokeShape[], glyph: readonly StrokeShape[]): Alignment {
  const drawn = joinedToFit(drawing, glyph);
  const model = joinedToFit(glyph, drawing);
  const forms = formTable(drawn, model);
  const drifts = driftsOf(drawn, model, likeliestPartners(drawn, model, forms));
  const pairing = cheapestPairing(costTable(drawn, model, forms, drifts));

  const pairs: AlignedStrokes[] = [];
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
