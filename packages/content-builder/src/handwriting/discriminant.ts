import { AXES, STEPS_PER_DEVIATION, type Projection } from '@mandarin/content/handwriting';
import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';

/** This share of the mean variance is added to every feature's, since real hands vary in ways that ours don't. */
const SHRINKAGE = 0.3;

/** The mean outer product of vectors. Hot enough to be written out: ml-matrix takes several times as long. */
function scatterOf(vectors: readonly Float32Array[]): Matrix {
  const size = vectors[0].length;
  const sums = Array.from({ length: size }, () => new Float64Array(size));
  const zero = new Float32Array(size);
  for (let at = 0; at < vectors.length; at += 4) {
    const [a, b = zero, c = zero, d = zero] = vectors.slice(at, at + 4);
    for (let row = 0; row < size; row++) {
      const [sum, ofA, ofB, ofC, ofD] = [sums[row], a[row], b[row], c[row], d[row]];
      for (let column = 0; column <= row; column++) {
        sum[column] += ofA * a[column] + ofB * b[column] + ofC * c[column] + ofD * d[column];
      }
    }
  }
  return new Matrix(
    sums.map((sum, row) => sum.map((value, column) => (column <= row ? value : sums[column][row]))),
  ).div(vectors.length);
}

export function meanOf(vectors: readonly Float32Array[]): Float32Array {
  const mean = new Float32Array(vectors[0].length);
  for (const vector of vectors) for (let at = 0; at < mean.length; at++) mean[at] += vector[at] / vectors.length;
  return mean;
}

export const minus = (a: Float32Array, b: Float32Array): Float32Array => a.map((value, at) => value - b[at]);

/**
 * Linear discriminant analysis: the axes along which glyphs differ most from each other (`means`), measured against
 * how much the drawings of one glyph differ from their mean (`deviations`).
 */
export function discriminant(means: readonly Float32Array[], deviations: readonly Float32Array[]): Projection {
  const centre = meanOf(means);
  const between = scatterOf(means.map((mean) => minus(mean, centre)));
  const within = scatterOf(deviations);
  within.add(Matrix.eye(within.rows).mul((SHRINKAGE * within.trace()) / within.rows));

  const whitening = inverse(new CholeskyDecomposition(within).lowerTriangularMatrix);
  const whitened = whitening.mmul(between).mmul(whitening.transpose());
  // The eigenvectors of a symmetric matrix come by rising eigenvalue.
  const { eigenvectorMatrix } = new EigenvalueDecomposition(whitened, { assumeSymmetric: true });
  const strongest = eigenvectorMatrix.subMatrixColumn(
    Array.from({ length: AXES }, (_, axis) => within.rows - 1 - axis),
  );
  const weights = whitening.transpose().mmul(strongest).mul(STEPS_PER_DEVIATION);
  return {
    weights: Float32Array.from(weights.to1DArray()),
    origin: Float32Array.from(Matrix.rowVector(centre).mmul(weights).to1DArray()),
  };
}
