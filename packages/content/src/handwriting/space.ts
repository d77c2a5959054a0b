/** A discriminant projection of one view, in which distance measures how unlikely a distortion is. */
export interface Projection {
  /** For each feature, its weight on each axis. The most telling axes come first. */
  weights: Float32Array;
  origin: Float32Array;
}

export const AXES = 48;
/** Places are stored as bytes: this many steps make one standard deviation of a glyph's distortions. */
export const STEPS_PER_DEVIATION = 8;
const SQUARED_STEPS = STEPS_PER_DEVIATION * STEPS_PER_DEVIATION;

export function project({ weights, origin }: Projection, features: Float32Array): Float32Array {
  const place = new Float32Array(AXES);
  // Four axes at a time, so that their sums stay in registers.
  for (let axis = 0; axis < AXES; axis += 4) {
    let a = 0;
    let b = 0;
    let c = 0;
    let d = 0;
    for (let feature = 0, at = axis, count = features.length; feature < count; feature++, at += AXES) {
      const amount = features[feature];
      a += amount * weights[at];
      b += amount * weights[at + 1];
      c += amount * weights[at + 2];
      d += amount * weights[at + 3];
    }
    place[axis] = a - origin[axis];
    place[axis + 1] = b - origin[axis + 1];
    place[axis + 2] = c - origin[axis + 2];
    place[axis + 3] = d - origin[axis + 3];
  }
  return place;
}

/** The places of many glyphs, one after another, each on the first `axes` axes. */
export interface Places {
  coordinates: Int8Array;
  axes: number;
}

/** The squared distance from `place` to a row, on the axes from `from` up to `to`, both multiples of 4. */
export function distanceTo(place: Float32Array, places: Places, row: number, from: number, to: number): number {
  const { coordinates, axes } = places;
  let sum = 0;
  for (let axis = from, at = row * axes + from; axis < to; axis += 4, at += 4) {
    const a = place[axis] - coordinates[at];
    const b = place[axis + 1] - coordinates[at + 1];
    const c = place[axis + 2] - coordinates[at + 2];
    const d = place[axis + 3] - coordinates[at + 3];
    sum += a * a + b * b + c * c + d * d;
  }
  return sum / SQUARED_STEPS;
}

/** Lets `index` sink from a place in a heap until no child costs more. */
function sink(heap: number[], costs: readonly number[], index: number, from: number): void {
  const cost = costs[index];
  const size = heap.length;
  let at = from;
  for (let child = 2 * at + 1; child < size; child = 2 * at + 1) {
    if (child + 1 < size && costs[heap[child + 1]] > costs[heap[child]]) child++;
    if (costs[heap[child]] <= cost) break;
    heap[at] = heap[child];
    at = child;
  }
  heap[at] = index;
}

/** The indexes of the `count` lowest costs, in no order. A heap with the worst on top skips most of them at a glance. */
export function lowest(costs: readonly number[], count: number): number[] {
  const heap: number[] = [];
  while (heap.length < count && heap.length < costs.length) heap.push(heap.length);
  for (let at = (heap.length >> 1) - 1; at >= 0; at--) sink(heap, costs, heap[at], at);
  for (let index = heap.length; index < costs.length; index++) {
    if (costs[index] < costs[heap[0]]) sink(heap, costs, index, 0);
  }
  return heap;
}

/** Each round adds the axes up to `axes` and keeps about that many of the nearest rows. The first round has 8 axes. */
export type Rounds = readonly [{ axes: 8; keep: number }, ...{ axes: number; keep: number }[]];

/** A squared distance is twice a negative log likelihood, and real hands stray further than the distortions do. */
const RARITY_COST = 3;
/** The first round sets its bar by one row in this many, which is much quicker than ranking them all. */
const SAMPLE_STEP = 16;

/** Some rows, and what each costs on the axes that have been looked at. */
interface Field {
  rows: number[];
  costs: number[];
}

/** The rows that cost no more than `bar` on the first 8 axes. It visits every row, so it is written out for Hermes. */
function rowsWithin(bar: number, place: Float32Array, { coordinates, axes }: Places, rarities: Float32Array): Field {
  const p0 = place[0];
  const p1 = place[1];
  const p2 = place[2];
  const p3 = place[3];
  const p4 = place[4];
  const p5 = place[5];
  const p6 = place[6];
  const p7 = place[7];
  const allowance = bar * SQUARED_STEPS;
  const rarityCost = RARITY_COST * SQUARED_STEPS;
  const rows: number[] = [];
  const costs: number[] = [];
  for (let row = 0, at = 0, total = rarities.length; row < total; row++, at += axes) {
    let a = p0 - coordinates[at];
    let b = p1 - coordinates[at + 1];
    let left = allowance - rarityCost * rarities[row] - a * a - b * b;
    if (left < 0) continue;
    a = p2 - coordinates[at + 2];
    b = p3 - coordinates[at + 3];
    if ((left -= a * a + b * b) < 0) continue;
    a = p4 - coordinates[at + 4];
    b = p5 - coordinates[at + 5];
    if ((left -= a * a + b * b) < 0) continue;
    a = p6 - coordinates[at + 6];
    b = p7 - coordinates[at + 7];
    if ((left -= a * a + b * b) < 0) continue;
    rows.push(row);
    costs.push(bar - left / SQUARED_STEPS);
  }
  return { rows, costs };
}

/** The cost on the first `axes` axes that about `keep` rows stay within. */
function barFor({ axes, keep }: Rounds[0], place: Float32Array, places: Places, rarities: Float32Array): number {
  const sample: number[] = [];
  for (let row = 0; row < rarities.length; row += SAMPLE_STEP) {
    sample.push(RARITY_COST * rarities[row] + distanceTo(place, places, row, 0, axes));
  }
  return Math.max(...lowest(sample, Math.ceil(keep / SAMPLE_STEP)).map((index) => sample[index]));
}

/** The rows nearest to a place, with a head start for the common ones. */
export function nearestRows(place: Float32Array, places: Places, rarities: Float32Array, rounds: Rounds): number[] {
  let { rows, costs } = rowsWithin(barFor(rounds[0], place, places, rarities), place, places, rarities);
  for (let round = 1; round < rounds.length; round++) {
    const from = rounds[round - 1].axes;
    const { axes, keep } = rounds[round];
    for (let at = 0; at < rows.length; at++) costs[at] += distanceTo(place, places, rows[at], from, axes);
    const kept = lowest(costs, keep);
    rows = kept.map((at) => rows[at]);
    costs = kept.map((at) => costs[at]);
  }
  return rows;
}
