import { loadHandwritingModel, recognise, type Drawing } from '@mandarin/content/handwriting';
import { TAIWAN_STROKES_PART, type Point } from '@mandarin/content/strokes';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { answerStrokes } from '../query/strokes';
import { imitatedDrawings } from './imitate';
import type { SlipRates } from './slips';

const pack = await openBuiltPack();
const model = await loadHandwritingModel(pack);
const allGlyphs = [...model.templates.codePoints].map((codePoint) => String.fromCodePoint(codePoint));
const neatly = async (glyph: string) => (await imitatedDrawings(pack, [glyph], 0.3))[0].drawing;

test('the model holds every glyph of the stroke data in 3 MB', () => {
  expect(new Set(allGlyphs).size).toBe(pack.has(TAIWAN_STROKES_PART) ? 9588 : 9574);
  expect(pack.manifest.parts.handwriting.bytes).toBeLessThan(3e6);
});

test.each<[string, SlipRates, number, number]>([
  ['as taught', {}, 0.93, 0.98],
  ['shuffled and reversed', { shuffled: 1, reversed: 1 }, 0.9, 0.97],
  ['with two strokes joined', { joined: 1 }, 0.88, 0.97],
  ['with a corner split', { split: 1 }, 0.9, 0.97],
  ['in running script', { cursive: 1 }, 0.8, 0.92],
  ['with a stroke missing', { missing: 1 }, 0.75, 0.93],
])('glyphs of all kinds are found when drawn %s', async (_how, slips, top1, top10) => {
  const samples = await imitatedDrawings(
    pack,
    allGlyphs.filter((_, row) => row % 48 === 0),
    1,
    slips,
  );
  const ranks = samples.map(({ glyph, drawing }) => recognise(model, drawing).indexOf(glyph));
  expect(ranks.filter((rank) => rank === 0).length / ranks.length).toBeGreaterThan(top1);
  expect(ranks.filter((rank) => rank >= 0).length / ranks.length).toBeGreaterThan(top10);
});

test.each([...'未末土士日曰刀力人入天夫学學為为'])('a neat %s comes before its look-alikes', async (glyph) => {
  expect(recognise(model, await neatly(glyph))[0]).toBe(glyph);
});

test.each([...'己已'])('%s, which a few pixels tell from its twin, is in the first two', async (glyph) => {
  expect(recognise(model, await neatly(glyph)).slice(0, 2)).toContain(glyph);
});

test('size and position make no difference', async () => {
  const drawing = await neatly('想');
  const tiny = drawing.map((line) => line.map(([x, y]): Point => [900 + x / 32, 10 + y / 32]));
  expect(recognise(model, tiny)).toEqual(recognise(model, drawing));
});

test.each([
  ['好', 4],
  ['想', 8],
  ['谢', 9],
  ['學', 11],
])('%s is offered after %i strokes', async (glyph, strokes) => {
  expect(recognise(model, (await neatly(glyph)).slice(0, strokes))).toContain(glyph);
});

test('a glyph that begins others comes before them', async () => {
  expect(recognise(model, await neatly('女'))[0]).toBe('女');
});

describe('bad input', () => {
  const dot: Point = [5, 5];
  const scribble = Array.from({ length: 5000 }, (_, at): Point => [Math.sin(at), Math.cos(at * 1.7)]);

  test.each<[string, Drawing, number]>([
    ['an empty pad', [], 0],
    ['a stroke without points', [[]], 0],
    ['a point that is not a number', [[[NaN, Infinity]]], 0],
    ['a dot', [[dot]], 10],
    ['the same dot again and again', Array(200).fill([dot, dot]), 10],
    ['200 scribbles', Array(200).fill(scribble), 10],
  ])('%s', (_what, drawing, count) => {
    expect(new Set(recognise(model, drawing)).size).toBe(count);
  });

  test('any numbers at all give ten candidates or none', () => {
    const number = fc.oneof(fc.double(), fc.integer({ min: 0, max: 3 }));
    fc.assert(
      fc.property(fc.array(fc.array(fc.tuple(number, number))), (drawing) => {
        expect([0, 10]).toContain(new Set(recognise(model, drawing)).size);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('the query tool refuses strokes of the wrong shape', async () => {
    await expect(answerStrokes(pack, [[1, 2]])).rejects.toThrow();
    expect(await answerStrokes(pack, [])).toEqual({ characters: [] });
  });
});
