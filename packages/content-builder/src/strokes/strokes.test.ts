import { strokesOf, strokesOfGlyphs } from '@mandarin/content/strokes';
import { expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { WRITING_ORDERS } from './corrections';

const pack = await openBuiltPack();
const mediansOf = async (glyph: string) => (await strokesOf(pack, glyph))?.strokes.map(({ median }) => median) ?? [];

test('strokes run from top to bottom with y pointing down', async () => {
  const [top, middle, bottom] = (await mediansOf('三')).map(([[, y]]) => y);
  expect(top).toBeLessThan(middle);
  expect(middle).toBeLessThan(bottom);
});

test('a batch holds each glyph that has strokes, in either script', async () => {
  const found = await strokesOfGlyphs(pack, ['学', '學', 'a', "'", '学']);
  expect(Object.fromEntries([...found].map(([glyph, { strokes }]) => [glyph, strokes.length]))).toEqual({
    学: 8,
    學: 16,
  });
  expect(await strokesOf(pack, '')).toBeNull();
});

test.each(Object.entries(WRITING_ORDERS))('the correction of %s keeps each stroke once', (_glyph, order) => {
  expect([...order].sort((a, b) => a - b)).toEqual([...order.keys()]);
});

test('肠 starts its right side at the top', async () => {
  const starts = (await mediansOf('肠')).slice(4).map(([[, y]]) => y);
  expect(starts[0]).toBe(Math.min(...starts));
});

test('翰 writes 人 before 羽, which is its radical', async () => {
  const starts = (await mediansOf('翰')).map(([[, y]]) => y);
  expect(Math.max(...starts.slice(8, 10))).toBeLessThan(Math.min(...starts.slice(10)));
  expect((await strokesOf(pack, '翰'))?.radicalStrokes).toEqual([10, 11, 12, 13, 14, 15]);
});

test.each([
  ['為', '爲'],
  ['偽', '僞'],
  ['汙', '污'],
  ['为', null],
])('%s is drawn as %s', async (glyph, drawnAs) => {
  expect(await strokesOf(pack, glyph)).toMatchObject({ drawnAs });
});

test('a drawing with more strokes than the mainland writes gives the mainland’s count', async () => {
  const found = await strokesOfGlyphs(pack, [...'蘋蕩謊苹花學']);
  expect([...'蘋蕩謊苹花學'].map((glyph) => found.get(glyph)?.mainlandCount)).toEqual([
    19,
    15,
    16,
    undefined,
    undefined,
    undefined,
  ]);
});
