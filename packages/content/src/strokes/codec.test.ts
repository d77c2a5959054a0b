import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packStrokes, unpackStrokes } from './codec';

const coordinate = fc.integer({ min: -200, max: 1200 });
const point = fc.tuple(coordinate, coordinate);
const segment = (command: string, points: number) =>
  fc.array(point, { minLength: points, maxLength: points }).map((list) => [command, ...list.flat()].join(' '));
const outline = fc
  .tuple(segment('M', 1), fc.array(fc.oneof(segment('L', 1), segment('Q', 2), segment('C', 3))))
  .map(([start, rest]) => [start, ...rest, 'Z'].join(' '));
const stroke = fc.record(
  { outline, median: fc.array(point, { maxLength: 200, size: 'max' }) },
  { noNullPrototype: true },
);

test('packed strokes unpack to the same strokes', () => {
  fc.assert(
    fc.property(fc.array(stroke), (strokes) => {
      expect(unpackStrokes(packStrokes(strokes))).toEqual(strokes);
    }),
    { seed: 1, numRuns: 50 },
  );
});
