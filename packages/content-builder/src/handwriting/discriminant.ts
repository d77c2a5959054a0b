import { AXES, STEPS_PER_DEVIATION, type Projection } from '@mandarin/content/handwriting';
import { CholeskyDecomposition, EigenvalueDecomposition, inverse } from 'ml-matrix';
import { deviationOf, meanOf, projectionOf, scatterOf, withRidge } from './statistics';

/** This share of the mean variance is added to every feature's, since real hands vary in ways that ours don't. */
const SHRINKAGE = 0.3;

/**
 * Linear discriminant analysis: the axes along which glyphs differ most from each other (`means`), measured against
 * how much the drawings of one glyph differ from their mean (`deviations`).
 */
export function discriminant(means: readonly Float32Array[], deviations: readonly Float32Array[]): Projection {
  const centre = meanOf(means);
  const between = scatterOf(means.map((mean) => deviationOf(mean, centre)));
  const within = withRidge(scatterOf(deviations), SHRINKAGE);

  const whitening = inverse(new CholeskyDecomposition(within).lowerTriangularMatrix);
  const whitened = whitening.mmul(between).mmul(whitening.transpose());
  // The eigenvectors of a symmetric matrix come by rising eigenvalue.
  const { eigenvectorMatrix } = new EigenvalueDecomposition(whitened, { assumeSymmetric: true });
  const strongest = eigenvectorMatrix.subMatrixColumn(
    Array.from({ length: AXES }, (_, axis) => within.rows - 1 - axis),
  );
  return projectionOf(whitening.transpose().mmul(strongest).mul(STEPS_PER_DEVIATION), centre);
}
