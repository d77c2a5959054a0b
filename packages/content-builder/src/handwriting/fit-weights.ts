import { weighed, type Evidence } from '@mandarin/content/handwriting';
import { Matrix, solve } from 'ml-matrix';
import { sum } from '../collections';

/** The evidence against each candidate for one drawing, and which candidate was really drawn. */
export interface Contest {
  evidence: Evidence[];
  truth: number;
}

const NEWTON_STEPS = 12;
const RIDGE = 1;
/** After the first steps most candidates are less likely than this, and add nothing to the curvature. */
const NEGLIGIBLE = 1e-6;

function addContest(
  { evidence, truth }: Contest,
  weights: readonly number[],
  gradient: number[],
  curvature: number[][],
): void {
  const costs = evidence.map((amounts) => weighed(amounts, weights));
  const least = Math.min(...costs);
  const odds = costs.map((cost) => Math.exp(least - cost));
  const total = sum(odds);
  const expected = weights.map(() => 0);
  for (let at = 0; at < evidence.length; at++) {
    for (let term = 0; term < expected.length; term++) expected[term] += (odds[at] / total) * evidence[at][term];
  }
  for (let term = 0; term < expected.length; term++) gradient[term] += evidence[truth][term] - expected[term];
  for (let at = 0; at < evidence.length; at++) {
    const amounts = evidence[at];
    const chance = odds[at] / total;
    if (chance < NEGLIGIBLE) continue;
    for (let row = 0; row < amounts.length; row++) {
      const scaled = chance * (amounts[row] - expected[row]);
      const sums = curvature[row];
      for (let column = 0; column < amounts.length; column++)
        sums[column] += scaled * (amounts[column] - expected[column]);
    }
  }
}

/** Softmax regression by Newton's method: the weights under which the true candidates are likeliest. */
export function fitWeights(contests: readonly Contest[]): Float32Array {
  let weights = contests[0].evidence[0].map(() => 0);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const gradient = weights.map((weight) => RIDGE * weight);
    const curvature = Matrix.eye(weights.length).mul(RIDGE).to2DArray();
    for (const contest of contests) addContest(contest, weights, gradient, curvature);
    const change = solve(curvature, Matrix.columnVector(gradient)).to1DArray();
    weights = weights.map((weight, term) => weight - change[term]);
  }
  return Float32Array.from(weights);
}
