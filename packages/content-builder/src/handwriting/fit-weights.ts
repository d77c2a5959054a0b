import { Matrix, solve } from 'ml-matrix';

/** The evidence against each candidate for one drawing, and which candidate was really drawn. */
export interface Contest {
  evidence: number[][];
  truth: number;
}

const NEWTON_STEPS = 12;
const RIDGE = 1;

const dot = (a: readonly number[], b: readonly number[]) => a.reduce((sum, value, at) => sum + value * b[at], 0);

/** Softmax regression by Newton's method: the weights under which the true candidates are likeliest. */
export function fitWeights(contests: readonly Contest[]): Float32Array {
  let weights = contests[0].evidence[0].map(() => 0);
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const gradient = weights.map((weight) => RIDGE * weight);
    const curvature = Matrix.eye(weights.length).mul(RIDGE).to2DArray();
    for (const { evidence, truth } of contests) {
      const costs = evidence.map((amounts) => dot(amounts, weights));
      const least = Math.min(...costs);
      const odds = costs.map((cost) => Math.exp(least - cost));
      const total = odds.reduce((sum, value) => sum + value);
      const expected = weights.map(
        (_, term) => odds.reduce((sum, odd, at) => sum + odd * evidence[at][term], 0) / total,
      );
      expected.forEach((amount, term) => (gradient[term] += evidence[truth][term] - amount));
      evidence.forEach((amounts, at) => {
        const offsets = amounts.map((amount, term) => amount - expected[term]);
        for (let row = 0; row < offsets.length; row++) {
          const scaled = (offsets[row] * odds[at]) / total;
          for (let column = 0; column < offsets.length; column++) curvature[row][column] += scaled * offsets[column];
        }
      });
    }
    const change = solve(curvature, Matrix.columnVector(gradient)).to1DArray();
    weights = weights.map((weight, term) => weight - change[term]);
  }
  return Float32Array.from(weights);
}
