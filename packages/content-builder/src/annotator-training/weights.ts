import { store, WEIGHT_CELLS, WEIGHT_STEPS, type AnnotatorModel } from '@mandarin/content/annotate';
import { randomLcg } from 'd3-random';
import { clamped } from '../collections';
import { FeatureIndex } from './feature-index';

const SEED = 0.17;
const MOST_WEIGHT = 2 ** 15 - 1;
/** A fuller table makes every look-up slow. */
const MOST_FEATURES = 0.35 * WEIGHT_CELLS;
/** Added to a feature's summed squared gradients, so that its first small gradient takes only a small step. */
const DAMPING = 0.5;

export interface TrainingSchedule {
  epochs: number;
  rate: number;
}

/** The weights of a log-linear model while they are learned, by AdaGrad. */
export class Weights {
  readonly known = new FeatureIndex();
  private values = new Float64Array(0);
  private squares = new Float64Array(0);
  private rate = 0;

  sum(indexes: Int32Array, from: number, to: number): number {
    let total = 0;
    for (let at = from; at < to; at++) total += this.values[indexes[at]];
    return total;
  }

  push(indexes: Int32Array, from: number, to: number, gradient: number): void {
    for (let at = from; at < to; at++) {
      const index = indexes[at];
      this.squares[index] += gradient * gradient;
      this.values[index] += (this.rate * gradient) / Math.sqrt(this.squares[index] + DAMPING);
    }
  }

  /** Shows each example to `learn` once an epoch, in a seeded order. */
  train<Example>(
    examples: readonly Example[],
    { epochs, rate }: TrainingSchedule,
    learn: (example: Example) => void,
  ): void {
    this.values = new Float64Array(this.known.features.length);
    this.squares = new Float64Array(this.known.features.length);
    this.rate = rate;
    const random = randomLcg(SEED);
    for (let epoch = 0; epoch < epochs; epoch++) {
      const order = examples.map((example) => ({ example, place: random() })).sort((a, b) => a.place - b.place);
      for (const { example } of order) learn(example);
    }
  }

  /** Keeps the weights that matter most. The cutter and the chooser each get half of the model's room. */
  storeIn(model: AnnotatorModel): void {
    const sizes = this.values.map(Math.abs).sort().reverse();
    const least = Math.max(sizes[MOST_FEATURES] ?? 0, 1 / WEIGHT_STEPS);
    for (const [index, feature] of this.known.features.entries()) {
      if (Math.abs(this.values[index]) <= least) continue;
      const steps = Math.round(this.values[index] * WEIGHT_STEPS);
      store(model.weights, feature, feature, clamped(steps, -MOST_WEIGHT, MOST_WEIGHT));
    }
  }
}

/** Lists of features as indexes, end to end: list `i` runs from `bounds[i]` to `bounds[i + 1]`. */
export interface FeatureLists {
  indexes: Int32Array;
  bounds: Int32Array;
}

export function indexed(weights: Weights, lists: readonly (readonly number[])[]): FeatureLists {
  const bounds = new Int32Array(lists.length + 1);
  lists.forEach((list, at) => (bounds[at + 1] = bounds[at] + list.length));
  const indexes = new Int32Array(bounds[lists.length]);
  let next = 0;
  for (const list of lists) for (const feature of list) indexes[next++] = weights.known.indexOf(feature);
  return { indexes, bounds };
}
