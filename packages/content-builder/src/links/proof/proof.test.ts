import { expect, test } from 'vitest';
import { openBuiltPack } from '../../open-pack';
import { originsOf } from '../origins/derive';
import { notationOf, parseSplit } from '../structure/written-parts';
import { originFaults } from './origin-faults';
import { readPages } from './pages';
import { explanationFaults } from './written-faults';

const pack = await openBuiltPack();
const pages = await readPages(pack);
const lineOf = (glyph: string, parts: string) => ({ file: 'parts.txt', number: 1, glyph, fields: parts.split(' ') });

test('every taught glyph has an explanation that agrees with its page', () => {
  const taught = pages.subjects.flat().filter((glyph) => pages.catalogue.byGlyph.get(glyph)?.level);
  const faults = explanationFaults(pages, taught);
  // Estimated levels teach other characters at the margin, and which ones moves with the word frequencies.
  if (pack.manifest.levelsEstimated) expect(faults.length).toBeLessThan(taught.length / 50);
  else expect(faults).toEqual([]);
});

test('every division is read back from its notation', () => {
  const changed = pages.subjects.flat().filter((glyph) => {
    const { layout, parts } = pages.divisionOf(glyph);
    const notation = notationOf(layout, parts, pages.strokeCountOf);
    const read = parseSplit(lineOf(glyph, notation), pages.strokeCountOf);
    return (
      JSON.stringify(read.parts.map(({ strokes }) => strokes)) !== JSON.stringify(parts.map(({ strokes }) => strokes))
    );
  });
  expect(changed).toEqual([]);
});

test.each([
  ['女(1-3) 子(3-6)', 'still free'],
  ['女 子(4-5)', 'no part has the strokes 6'],
  ['女x 子', 'is not a part'],
])('the division "%s" of 好 is refused', (parts, problem) => {
  expect(() => parseSplit(lineOf('好', parts), pages.strokeCountOf)).toThrow(problem);
});

test.each([
  ['请', '讠 is speech, and 青 the sound.', '請', '言 is speech, and 青 the sound.'],
  ['请', '讠 is short for 言, and 青 is the sound.', '請', undefined],
  ['妈', '女 is a woman, and 马 the sound, as in 吗.', '媽', undefined],
  ['机', '木 is wood, and 几, a table, the sound.', '機', undefined],
])('"%s: %s" explains %s as "%s"', (glyph, text, traditional, derived) => {
  const originOf = originsOf(
    new Map([[glyph, { kind: 'origin', text }]]),
    pages.glyphs,
    (one) => pages.divisionOf(one).parts,
  );
  expect(originOf(traditional)?.text).toBe(derived);
});

test.each([
  ['妈', '女 is a woman, and 马 mǎ gives the sound.', []],
  ['妈', '女 is a woman, and 马 má gives the sound.', ['reads 马 as má']],
  ['妈', '女 is a woman, and 马 gives the sound, tone and all.', ['says "tone and all" where 马 mǎ is same to mā']],
  ['妈', 'A woman 女.', ['does not mention its part 马', 'says nothing of its sound part']],
  ['好', '女 is a woman, and 子 gives the sound.', ['tells of a sound part that the page lacks']],
])('"%s: %s" has the faults %j', (glyph, text, faults) => {
  expect(originFaults(pages, glyph, { kind: 'origin', text })).toEqual(faults);
});
