import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FeatureIndex } from './feature-index';

test('features keep the index of their first meeting while the table grows', () => {
  const met = [0, ...fc.sample(fc.integer(), { seed: 1, numRuns: 10_000 })];
  const index = new FeatureIndex();
  const first = met.map((feature) => index.indexOf(feature));
  expect(index.features).toEqual([...new Set(met)]);
  expect(first.map((at) => index.features[at])).toEqual(met);
  expect(met.map((feature) => index.indexOf(feature))).toEqual(first);
});
