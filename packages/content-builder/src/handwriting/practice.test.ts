import { taughtCharacters } from '@mandarin/content/characters';
import { strokesOfGlyphs, type Point } from '@mandarin/content/strokes';
import { judgeStroke, newAttempt, withHint, withStroke } from '@mandarin/content/writing';
import { expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { imitatedDrawings } from './imitate';
import { practiceScore, standardSamples } from './practice-score';

const pack = await openBuiltPack();
const taught = await taughtCharacters(pack);
const strokes = await strokesOfGlyphs(
  pack,
  taught.flatMap(({ simplified, traditional }) => [simplified, traditional]),
);
const modelOf = (glyph: string) => strokes.get(glyph)?.strokes.map(({ median }) => median) ?? [];

test('every taught glyph can be traced to its end', () => {
  const isTraceable = (glyph: string) =>
    modelOf(glyph).every((line, index, model) => judgeStroke(model, model.slice(0, index), line, 'trace') === 'right');
  expect([...strokes.keys()].filter((glyph) => !isTraceable(glyph))).toEqual([]);
});

test('handwriting is accepted, and its swapped and reversed strokes are not', async () => {
  const glyphs = taught.filter((_, index) => index % 10 === 0).map(({ id }) => id);
  const score = practiceScore(await standardSamples(pack, await imitatedDrawings(pack, glyphs, 1)));
  expect(score.accepted).toBeGreaterThan(0.97);
  expect(score.swapsRejected).toBeGreaterThan(0.95);
  expect(score.reversalsRejected).toBeGreaterThan(0.95);
});

test('a miss is named for what is wrong with it', () => {
  const model = modelOf('十');
  const [across, down] = model;
  const zigzag: Point[] = [
    [100, 100],
    [300, 100],
    [100, 300],
    [300, 300],
  ];
  const verdicts = [across, down, across.toReversed(), zigzag, [across[0]]].map((line) =>
    judgeStroke(model, [], line, 'memory'),
  );
  expect(verdicts).toEqual(['right', 'order', 'direction', 'shape', 'shape']);
});

test('two misses bring a hint, which ends with its stroke', () => {
  const model = modelOf('十');
  const once = withStroke(newAttempt('memory'), model, model[1]);
  const twice = withStroke(once, model, model[1]);
  expect([once.isHinted, twice.isHinted]).toEqual([false, true]);
  const done = [...model, model[0]].reduce((attempt, line) => withStroke(attempt, model, line), twice);
  expect(done).toMatchObject({ written: model, isHinted: false, helped: [0], verdict: 'right' });
});

test('a hint can be traced although the earlier strokes lie elsewhere', () => {
  const model = modelOf('三');
  const lowered = model[0].map(([x, y]): Point => [x, y + 420]);
  const attempt = withHint({ ...newAttempt('memory'), written: [lowered] });
  expect(withStroke(attempt, model, model[1]).verdict).toBe('right');
});
