// Judges one stroke at a time with the matcher's costs. The matcher sees a whole drawing and can normalise it; here the
// strokes so far have to tell where and how large the learner is writing.
import type { Drawing, PenLine } from '../handwriting';
import { formCost, placeCost, type FormErrors } from '../handwriting/stroke-costs';
import { evenlySpaced, shapeOf, type StrokeShape } from '../handwriting/stroke-shape';
import { GLYPH_SIDE, type Point } from '../strokes';
import { expectedAfter } from './expectation';

export const ROUNDS = ['trace', 'memory'] as const;
export type Round = (typeof ROUNDS)[number];

/** "order" is a later stroke, "direction" the right one from its wrong end, and "shape" anything else. */
export type Verdict = 'right' | 'order' | 'direction' | 'shape';

/** The matcher's unit, the spread of a drawing's ink, is about this share of a glyph's side. */
const INK_SPREAD = 0.21;
/** The most that a stroke may cost. A learner who traces can see where it goes. */
const MOST_COST: Record<Round, number> = { trace: 7, memory: 12 };
/** A later stroke has to fit better by this much, since the learner is probably writing the next one. */
const ORDER_BENEFIT = 0.75;
/** And by more the later it is, since a learner seldom skips far. */
const SKIP_COST = 1;
/** A touch shorter than this, in the matcher's units, has no direction. */
const LEAST_RUN = 0.02;

function inMatcherUnits(line: PenLine): StrokeShape {
  const scaled = (value: number) => (value / GLYPH_SIDE - 0.5) / INK_SPREAD;
  return shapeOf(evenlySpaced(line.map((point): Point => [scaled(point[0]), scaled(point[1])])));
}

/** Whether `stroke` is the next of `model`, after those that are `written`. All are in the glyph's square. */
export function judgeStroke(model: Drawing, written: Drawing, stroke: PenLine, round: Round): Verdict {
  const drawn = inMatcherUnits(stroke);
  const fits = expectedAfter(model.map(inMatcherUnits), written.map(inMatcherUnits)).map((shape) => {
    const errors: FormErrors = { angle: 0, size: 0, bend: 0, reversal: 0 };
    formCost(drawn, shape, errors);
    const place = placeCost(drawn.x - shape.x, drawn.y - shape.y);
    const isReversed = errors.reversal > 0 && drawn.size > LEAST_RUN;
    return { cost: errors.angle + errors.size + errors.bend + place, isReversed };
  });
  const [next, ...later] = fits;
  const rival = Math.min(
    ...later.map(({ cost, isReversed }, skipped) => (isReversed ? Infinity : cost + SKIP_COST * Math.log(1 + skipped))),
  );
  if (rival < MOST_COST[round] && rival + ORDER_BENEFIT < next.cost) return 'order';
  if (next.cost > MOST_COST[round]) return 'shape';
  return next.isReversed ? 'direction' : 'right';
}
