import type { Projection } from '@mandarin/content/handwriting';
import { Matrix } from 'ml-matrix';

/** How many vectors are multiplied at a time: few enough to stay in the processor's cache. */
const BATCH = 128;

/** Adds the products of two features with two others, over a batch that is laid out feature by feature. */
function addProducts(sums: Matrix, batch: readonly Float64Array[], row: number, column: number): void {
  const tops = batch[row];
  const bottoms = batch[row + 1];
  const lefts = batch[column];
  const rights = batch[column + 1];
  let topLeft = 0;
  let topRight = 0;
  let bottomLeft = 0;
  let bottomRight = 0;
  for (let at = 0; at < BATCH; at++) {
    const top = tops[at];
    const bottom = bottoms[at];
    const left = lefts[at];
    const right = rights[at];
    topLeft += top * left;
    topRight += top * right;
    bottomLeft += bottom * left;
    bottomRight += bottom * right;
  }
  sums.set(row, column, sums.get(row, column) + topLeft);
  sums.set(row, column + 1, sums.get(row, column + 1) + topRight);
  sums.set(row + 1, column, sums.get(row + 1, column) + bottomLeft);
  sums.set(row + 1, column + 1, sums.get(row + 1, column + 1) + bottomRight);
}

/** The mean outer product of vectors of an even length. Written out, since ml-matrix takes many times as long. */
export function scatterOf(vectors: readonly Float32Array[]): Matrix {
  const size = vectors[0].length;
  const sums = Matrix.zeros(size, size);
  const batch = Array.from({ length: size }, () => new Float64Array(BATCH));
  for (let first = 0; first < vectors.length; first += BATCH) {
    for (const values of batch) values.fill(0);
    vectors.slice(first, first + BATCH).forEach((vector, at) => {
      for (let feature = 0; feature < size; feature++) batch[feature][at] = vector[feature];
    });
    for (let row = 0; row < size; row += 2) {
      for (let column = 0; column <= row; column += 2) addProducts(sums, batch, row, column);
    }
  }
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < row; column++) sums.set(column, row, sums.get(row, column));
  }
  return sums.div(vectors.length);
}

export function meanOf(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0].length);
  for (const vector of vectors) for (let at = 0; at < mean.length; at++) mean[at] += vector[at] / vectors.length;
  return mean;
}

export function deviationOf(vector: Float32Array, mean: Float32Array, scale = 1): Float32Array {
  const deviation = new Float32Array(vector.length);
  for (let at = 0; at < vector.length; at++) deviation[at] = scale * (vector[at] - mean[at]);
  return deviation;
}

/** Adds a share of the mean variance to every feature's. */
export const withRidge = (scatter: Matrix, share: number): Matrix =>
  Matrix.eye(scatter.rows)
    .mul((share * scatter.trace()) / scatter.rows)
    .add(scatter);

/** The projection by these weights that takes `centre` to 0. */
export const projectionOf = (weights: Matrix, centre: Float32Array): Projection => ({
  weights: Float32Array.from(weights.to1DArray()),
  origin: Float32Array.from(Matrix.rowVector(centre).mmul(weights).to1DArray()),
});
