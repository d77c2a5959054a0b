/** A discriminant projection of one view, in which distance measures how unlikely a distortion is. */
export interface Projection {
  /** For each feature, its weight on each axis. The most telling axes come first. */
  weights: Float32Array;
  origin: Float32Array;
}

export const AXES = 48;
/** Places are stored as bytes: this many steps make one standard deviation of a glyph's distortions. */
export const STEPS_PER_DEVIATION = 8;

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
  return sum / (STEPS_PER_DEVIATION * STEPS_PER_DEVIATION);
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

/** Each round adds the axes up to `axes` and keeps about that many of the nearest rows. */
export type Rounds = readonly { axes: number; keep: number }[];

/** The first round sets its bar by one row in this many, which is much quicker than ranking them all. */
const SAMPLE_STEP = 16;

/** The rows nearest to a place. `costs` has a handicap for each row, and the distances are added to it. */
export function nearestRows(place: Float32Array, places: Places, costs: Float32Array, rounds: Rounds): number[] {
  const total = costs.length;
  const firstAxes = rounds[0].axes;
  const sample: number[] = [];
  for (let row = 0; row < total; row += SAMPLE_STEP) {
    sample.push(Math.fround(costs[row] + distanceTo(place, places, row, 0, firstAxes)));
  }
  const bar = Math.max(...lowest(sample, Math.ceil(rounds[0].keep / SAMPLE_STEP)).map((index) => sample[index]));

  let rows: number[] = [];
  for (let row = 0; row < total; row++) {
    if (costs[row] > bar) continue;
    costs[row] += distanceTo(place, places, row, 0, firstAxes);
    if (costs[row] <= bar) rows.push(row);
  }
  rounds.slice(1).forEach(({ axes, keep }, before) => {
    const from = rounds[before].axes;
    const kept = rows;
    const sums = kept.map((row) => (costs[row] += distanceTo(place, places, row, from, axes)));
    rows = lowest(sums, keep).map((index) => kept[index]);
  });
  return rows;
}
