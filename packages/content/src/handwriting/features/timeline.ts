import { distanceBetween, type Point } from '../../strokes';
import type { Drawing } from '../drawing';
import { DIRECTIONS, inDirections } from './grid';

const PERIODS = 12;
/** Each period has its directions, then x and y. */
const PER_PERIOD = DIRECTIONS + 2;
const LAST = PERIODS - 1.000001;
/** The length of step that takes half the longest time: like a real pen, this one is quicker over long steps. */
const HALF_TIME_STEP = 0.7;
/** These make directions and positions vary about as much as the direction map does. */
const DIRECTION_SCALE = 1.5;
const POSITION_SCALE = 9;

/** Which way the pen goes and where it is, from first touch to last. Misplaced strokes hardly change it. */
export function timeline(lines: Drawing): Float32Array {
  const periods = new Float32Array(PERIODS * PER_PERIOD);
  const points = ([] as Point[]).concat(...lines);
  const lengths = points.map((point, index) => (index > 0 ? distanceBetween(points[index - 1], point) : 0));
  const total = lengths.reduce((sum, length) => sum + length / (HALF_TIME_STEP + length), 0);
  let elapsed = 0;
  for (let index = 1; index < points.length; index++) {
    if (lengths[index] === 0) continue;
    const from = points[index - 1];
    const to = points[index];
    const step = inDirections(to[0] - from[0], to[1] - from[1]);
    const time = lengths[index] / (HALF_TIME_STEP + lengths[index]);
    const period = Math.max(0, Math.min(LAST, (PERIODS * (elapsed + time / 2)) / total - 0.5));
    elapsed += time;
    for (let side = 0; side <= 1; side++) {
      const share = time * (side === 0 ? 1 - (period % 1) : period % 1);
      const at = ((period | 0) + side) * PER_PERIOD;
      periods[at + step.axis] += (DIRECTION_SCALE * share * step.alongAxis) / lengths[index];
      periods[at + step.diagonal] += (DIRECTION_SCALE * share * step.alongDiagonal) / lengths[index];
      periods[at + DIRECTIONS] += (POSITION_SCALE * share * (from[0] + to[0])) / (2 * total);
      periods[at + DIRECTIONS + 1] += (POSITION_SCALE * share * (from[1] + to[1])) / (2 * total);
    }
  }
  return periods;
}
