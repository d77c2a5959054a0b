import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commonRanks, commonSortedRanks, packRanks, unpackRanks } from './ranks';

test('unpacking undoes packing, up to a limit', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 18 - 1)), fc.nat(12), (ranks, limit) => {
      expect(unpackRanks(packRanks(ranks))).toEqual(ranks);
      expect(unpackRanks(packRanks(ranks), limit)).toEqual(ranks.slice(0, limit));
    }),
    { seed: 1 },
  );
});

test('a rank that does not fit stops the build', () => {
  expect(() => packRanks([2 ** 18])).toThrow('at most 262143 entries');
});

test('common ranks keep their order', () => {
  expect(
    commonRanks([
      [1, 2, 5, 9],
      [2, 7, 9],
      [2, 3, 4, 7, 9],
    ]),
  ).toEqual([2, 9]);
});

test('sorted lists have the same ranks in common when they stay packed', () => {
  const sorted = fc.uniqueArray(fc.nat(40), { maxLength: 30 }).map((ranks) => ranks.sort((a, b) => a - b));
  const holds = fc.property(fc.array(sorted, { maxLength: 3 }), (lists) => {
    expect(commonSortedRanks(lists.map(packRanks))).toEqual(commonRanks(lists));
  });
  fc.assert(holds, { seed: 1 });
});
