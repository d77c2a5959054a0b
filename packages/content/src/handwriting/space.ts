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
  const place = origin.map((value) => -value);
  for (let feature = 0; feature < features.length; feature++) {
    const amount = features[feature];
    if (amount === 0) continue;
    for (let axis = 0, at = feature * AXES; axis < AXES; axis++, at++) place[axis] += amount * weights[at];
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

/** The indexes of the `count` lowest costs, in no order. A heap with the worst on top skips most of them at a glance. */
export function lowest(costs: readonly number[], count: number): number[] {
  const total = costs.length;
  const heap = Array.from({ length: Math.min(count, total) }, (_, index) => index);
  const size = heap.length;
  const sink = (index: number, from: number) => {
    const cost = costs[index];
    let at = from;
    for (let child = 2 * at + 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && costs[heap[child + 1]] > costs[heap[child]]) child++;
      if (costs[heap[child]] <= cost) break;
      heap[at] = heap[child];
      at = child;
    }
    heap[at] = index;
    return costs[heap[0]];
  };
  let worst = costs[0];
  for (let at = (size >> 1) - 1; at >= 0; at--) worst = sink(heap[at], at);
  for (let index = size; index < total; index++) if (costs[index] < worst) worst = sink(index, 0);
  return heap;
}

/** Each round adds the axes up to `axes` and keeps about that many of the nearest rows. The first round has 8 axes. */
export type Rounds = readonly [{ axes: 8; keep: number }, ...{ axes: number; keep: number }[]];

/** A squared distance is twice a negative log likelihood, and real hands stray further than the distortions do. */
const RARITY_COST = 3;
/** The first round sets its bar by one row in this many, which is much quicker than ranking them all. */
const SAMPLE_STEP = 16;

/** The rows that cost no more than `bar` on the first 8 axes. It visits every row, so it is written out for Hermes. */
function rowsWithin(bar: number, place: Float32Array, { coordinates, axes }: Places, rarities: Float32Array): number[] {
  const [p0, p1, p2, p3, p4, p5, p6, p7] = place.subarray(0, 8);
  const allowance = bar * SQUARED_STEPS;
  const rarityCost = RARITY_COST * SQUARED_STEPS;
  const rows: number[] = [];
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
    if (left >= a * a + b * b) rows.push(row);
  }
  return rows;
}

/** The rows nearest to a place, with a head start for the common ones. */
export function nearestRows(place: Float32Array, places: Places, rarities: Float32Array, rounds: Rounds): number[] {
  const costOn = (axes: number, row: number) => RARITY_COST * rarities[row] + distanceTo(place, places, row, 0, axes);
  const [first, ...later] = rounds;
  const sample: number[] = [];
  for (let row = 0; row < rarities.length; row += SAMPLE_STEP) sample.push(costOn(first.axes, row));
  const bar = Math.max(...lowest(sample, Math.ceil(first.keep / SAMPLE_STEP)).map((index) => sample[index]));

  return later.reduce(
    (rows, { axes, keep }) =>
      lowest(
        rows.map((row) => costOn(axes, row)),
        keep,
      ).map((index) => rows[index]),
    rowsWithin(bar, place, places, rarities),
  );
}
