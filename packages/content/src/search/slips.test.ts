import fc from 'fast-check';
import { expect, test } from 'vitest';
import { oneSlipFrom, slipsBetween, soundAlikesOf } from './slips';

test.each([
  ['freind', 'friend', 1],
  ['tommorow', 'tomorrow', 2],
  ['', 'abc', 3],
])('%s is so many slips from %s', (typed, meant, slips) => {
  expect(slipsBetween(typed, meant)).toBe(slips);
});

test('the texts one slip away are just those at a distance of one', () => {
  const text = fc.string({ unit: fc.constantFrom(...'abc'), maxLength: 4 });
  fc.assert(
    fc.property(text, text, (a, b) => {
      expect(oneSlipFrom(a, 'abc').includes(b)).toBe(slipsBetween(a, b) === 1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('sound-alikes count their changes', () => {
  expect(soundAlikesOf('zongguo')).toContainEqual({ text: 'zhongguo', changes: 1 });
  expect(soundAlikesOf('sanhai')).toContainEqual({ text: 'shanghai', changes: 2 });
});
