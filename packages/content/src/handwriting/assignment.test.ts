import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cheapestPairing, UNPAIRED } from './assignment';

const side = fc.integer({ min: 1, max: 5 });
const ofLength = <Item>(item: fc.Arbitrary<Item>, length: number) =>
  fc.array(item, { minLength: length, maxLength: length });
const tables = fc.tuple(side, side).chain(([rows, columns]) => ofLength(ofLength(fc.nat(20), columns), rows));

/** The least cost of making `pairs` pairs, by trying every way. */
function leastByForce(table: number[][], pairs: number, taken: number[] = []): number {
  if (pairs === 0) return 0;
  const [row, ...rest] = table;
  if (!row) return Infinity;
  const paired = row.map((cost, column) =>
    taken.includes(column) ? Infinity : cost + leastByForce(rest, pairs - 1, [...taken, column]),
  );
  return Math.min(leastByForce(rest, pairs, taken), ...paired);
}

test('the pairing uses no column twice and costs as little as any other', () => {
  fc.assert(
    fc.property(tables, (table) => {
      const pairing = cheapestPairing(table);
      const pairs = Math.min(table.length, table[0].length);
      expect(new Set(pairing.filter((column) => column !== UNPAIRED)).size).toBe(pairs);
      expect(pairing.reduce((sum, column, row) => sum + (table[row][column] ?? 0), 0)).toBe(leastByForce(table, pairs));
    }),
    { seed: 1 },
  );
});
