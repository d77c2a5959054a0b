import { AXES, project } from '@mandarin/content/handwriting';
import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import { seededChance } from './chance';
import { regression } from './regression';
import { deviationOf, meanOf, scatterOf } from './statistics';

const chance = seededChance(1);
const vectors = Array.from({ length: 300 }, () => Float32Array.from({ length: 8 }, () => 3 + chance.error(1)));

test('the scatter is the mean outer product, also when the last batch is not full', () => {
  const rows = new Matrix(vectors.map((vector) => [...vector]));
  const expected = rows.transpose().mmul(rows).div(vectors.length);
  expect(scatterOf(vectors).sub(expected).abs().max()).toBeLessThan(1e-9);
});

test('a regression finds the rule that made the places', () => {
  const centre = meanOf(vectors);
  const places = vectors
    .map((vector) => deviationOf(vector, centre))
    .map((own) => Float32Array.from({ length: AXES }, (_, axis) => own[axis % 8] - own[0] / 2));
  const errors = deviationOf(project(regression(vectors, places), vectors[0]), places[0]);
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.05);
});
