import { linkFeatures, CUT_PRIOR_WEIGHT, spanFeatures } from './cut-features';
import type { Lattice, Span } from './lattice';
import { weightOf, type AnnotatorModel } from './model';

export interface Cut {
  span: Span;
  /** Its probability, given the spans after it. */
  sureness: number;
}

/** The ways through the text up to the end of a span. */
interface Arrival {
  span: Span;
  /** The score of the best, and the log of the summed odds of all. */
  best: number;
  all: number;
  previous: Arrival | null;
  previousShare: number;
}

const logSum = (a: number, b: number): number =>
  a === -Infinity ? b : Math.max(a, b) + Math.log1p(Math.exp(-Math.abs(a - b)));

function arrive(model: AnnotatorModel, lattice: Lattice, span: Span, before: readonly Arrival[]): Arrival {
  let previous = before[0];
  let best = -Infinity;
  let all = -Infinity;
  let throughPrevious = 0;
  for (const arrival of before) {
    const link = weightOf(model, linkFeatures(arrival.span, span));
    all = logSum(all, arrival.all + link);
    if (arrival.best + link <= best) continue;
    previous = arrival;
    best = arrival.best + link;
    throughPrevious = arrival.all + link;
  }
  const own = CUT_PRIOR_WEIGHT * span.prior + weightOf(model, spanFeatures(lattice, span));
  return { span, best: best + own, all: all + own, previous, previousShare: Math.exp(throughPrevious - all) };
}

/** The likeliest way through a lattice, with its margins. */
export function bestCut(model: AnnotatorModel, lattice: Lattice): Cut[] {
  const [margin, ...spans] = lattice.spans;
  const endingAt = [[], ...lattice.units.map((): Arrival[] => [])];
  endingAt[margin.end].push({ span: margin, best: 0, all: 0, previous: null, previousShare: 1 });
  for (const span of spans) endingAt[span.end].push(arrive(model, lattice, span, endingAt[span.start]));

  const cuts: Cut[] = [];
  let sureness = 1;
  for (let arrival: Arrival | null = endingAt[lattice.units.length][0]; arrival; arrival = arrival.previous) {
    cuts.push({ span: arrival.span, sureness });
    sureness = arrival.previousShare;
  }
  return cuts.reverse();
}
