import { AXES, type Projection } from '@mandarin/content/handwriting';
import { CholeskyDecomposition } from 'ml-matrix';
import { deviationOf, meanOf, projectionOf, scatterOf, withRidge } from './statistics';

/** This share of the mean variance is added to every feature's, since some features are sums of others. */
const RIDGE = 0.01;

/** Least squares: the projection that takes each vector of features nearest to its place. Places centre on 0. */
export function regression(features: readonly Float32Array[], places: readonly Float32Array[]): Projection {
  const centre = meanOf(features);
  const size = centre.length;
  const scatter = scatterOf(
    features.map((vector, row) => {
      const both = new Float32Array(size + AXES);
      both.set(deviationOf(vector, centre));
      both.set(places[row], size);
      return both;
    }),
  );
  const ofFeatures = withRidge(scatter.subMatrix(0, size - 1, 0, size - 1), RIDGE);
  const weights = new CholeskyDecomposition(ofFeatures).solve(scatter.subMatrix(0, size - 1, size, size + AXES - 1));
  return projectionOf(weights, centre);
}
