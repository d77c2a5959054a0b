import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lowest } from './space';

const rising = (values: number[]) => values.toSorted((a, b) => a - b);

test('lowest finds the same costs as a sort', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(50), { maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 30 }),
      (costs, count) => {
        expect(rising(lowest(costs, count).map((index) => costs[index]))).toEqual(rising(costs).slice(0, count));
      },
    ),
    { seed: 1 },
  );
});
