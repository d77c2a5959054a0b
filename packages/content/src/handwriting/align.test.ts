import { expect, test } from 'vitest';
import { align } from './align';
import type { Drawing } from './drawing';
import { describeDrawing } from './features/describe';

// The corners of 日, and the ends of its middle bar.
const [topLeft, topRight, bottomLeft, bottomRight, middleLeft, middleRight] = [
  [0, 0],
  [6, 0],
  [0, 10],
  [6, 10],
  [0, 5],
  [6, 5],
] as const;
const left = [topLeft, bottomLeft];
const fold = [topLeft, topRight, bottomRight];
const middle = [middleLeft, middleRight];
const bottom = [bottomLeft, bottomRight];

function alignedToSun(drawing: Drawing) {
  const { pairs, missing, extra, joins, splits } = align(
    describeDrawing(drawing).strokes,
    describeDrawing([left, fold, middle, bottom]).strokes,
  );
  return { order: pairs.map(({ order }) => order), missing: missing.length, extra: extra.length, joins, splits };
}

test.each<[string, Drawing, object]>([
  ['out of order and backwards', [bottom, fold.toReversed(), left, middle.toReversed()], { order: [3, 1, 0, 2] }],
  ['with the fold in two', [left, fold.slice(0, 2), fold.slice(1), middle, bottom], { order: [0, 1, 2, 3], splits: 1 }],
  ['with the bars joined', [left, fold, [...middle, ...bottom]], { order: [0, 1, 2], joins: 1 }],
  ['without its first stroke', [fold, middle, bottom], { order: [1, 2, 3], missing: 1 }],
])('日 drawn %s', (_how, drawing, expected) => {
  expect(alignedToSun(drawing)).toEqual({ missing: 0, extra: 0, joins: 0, splits: 0, ...expected });
});
