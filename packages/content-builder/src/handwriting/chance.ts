import { randomLcg, randomNormal } from 'd3-random';

export interface Chance {
  between(low: number, high: number): number;
  /** A whole number from 0 up to, but not including, `count`. */
  below(count: number): number;
  happens(probability: number): boolean;
  /** Normally distributed around 0. */
  error(deviation: number): number;
}

export function seededChance(seed: number): Chance {
  const uniform = randomLcg(seed);
  const normal = randomNormal.source(uniform)();
  return {
    between: (low, high) => low + uniform() * (high - low),
    below: (count) => Math.floor(uniform() * count),
    happens: (probability) => uniform() < probability,
    error: (deviation) => normal() * deviation,
  };
}
