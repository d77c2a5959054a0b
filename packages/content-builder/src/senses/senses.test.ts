import { lookUpGlyph, taughtCharacters } from '@mandarin/content/characters';
import { entriesSpelled, readText } from '@mandarin/content/dictionary';
import { briefMeaning, isIndelicate, labelledSenses, withMeanings } from '@mandarin/content/senses';
import { expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();

/** The first wording of the meaning of the word in brackets. */
async function tapped(marked: string, translation?: string) {
  const [before, word, after] = marked.split(/[[\]]/);
  let end = 0;
  const tokens = await withMeanings(pack, await readText(pack, before + word + after), translation);
  return tokens.find(({ simplified }) => (end += simplified.length) > before.length)?.meaning?.split(';')[0];
}

test.each([
  ['他[花]了很多钱。', 'to spend'],
  ['这朵[花]很好看。', 'flower'],
  ['我买了三[把]刀。', 'measure word for things with a handle, or a handful'],
  ['请[把]门关上。', 'puts the object before the verb'],
  ['这棵树有十[米]高。', 'meter'],
  ['我去买[米]。', 'rice'],
  ['我[在]写信。', 'to be doing'],
  ['我[在]学校。', 'at'],
  ['请[等]我。', 'to wait'],
  ['苹果、香蕉[等]水果', 'and so on'],
  ['她[想]学钢琴。', 'to want to'],
  ['[在]没有电的时候', 'at'],
  ['他买了[一]张票。', 'one'],
  ['我不想[去]。', 'to go'],
  ['他决定[走]了。', 'to leave'],
  ['你打算[来]吗？', 'to come'],
  ['我[在]想你。', 'to be doing'],
  ['你喝茶[还是]咖啡？', 'or'],
  ['我哥哥[还是]学生。', 'still'],
  ['你哥哥[还是]学生吗？', 'still'],
  ['他[来自]中国。', 'to come from'],
  ['我有[三百六十五]本书。', '365'],
])('in %s a tap says "%s" first', async (marked, meaning) => {
  expect(await tapped(marked)).toBe(meaning);
});

test('before 几, 好 is no result of the verb, whether or not the two are one word', async () => {
  expect(await tapped('这里有[好]几千人。')).toMatch(/^(very|several)$/);
});

test('a word also means the name that is written and read like it', async () => {
  const [{ meaning }] = await withMeanings(pack, await readText(pack, '旧约'));
  expect(meaning).toContain('Old Testament');
});

test('a listed name that is marked as one keeps its meaning', async () => {
  const [london] = await readText(pack, '伦敦');
  const [{ meaning }] = await withMeanings(pack, [{ ...london, name: 'place' }]);
  expect(meaning).toContain('London');
});

test('a translation settles what the neighbours leave open', async () => {
  expect(await tapped('我喜欢这个[菜]。')).toBe('dish');
  expect(await tapped('我喜欢这个[菜]。', 'I like these vegetables.')).toBe('vegetables');
});

test.each([
  ['鸟', /damn/],
  ['喝茶', /engaged/],
  ['老朋友', /menstruation/],
  ['黄色', /pornographic/],
])('%s keeps %s for its full entry, labelled', async (word, stray) => {
  const [{ senses }] = await entriesSpelled(pack, word);
  expect(briefMeaning(senses, Infinity)).not.toMatch(stray);
  expect(labelledSenses(senses).find(({ text }) => stray.test(text))?.label).toEqual(expect.any(String));
});

test('a headline is a few clean words', async () => {
  const isGarbled = (meaning: string) => meaning.length > 48 || /\p{Script=Han}|,,|…$|transliterat/u.test(meaning);
  expect((await taughtCharacters(pack)).filter(({ meaning }) => isGarbled(meaning))).toEqual([]);
  expect((await lookUpGlyph(pack, '宀'))?.meaning).toBe('roof');
});

test.skipIf(pack.manifest.levelsEstimated)(
  'no taught character leads with lore or an indelicate sense (needs the HSK lists, which choose them)',
  async () => {
    const isUnfit = (meaning: string) => meaning.includes('earthly branch') || isIndelicate(meaning);
    expect((await taughtCharacters(pack)).filter(({ meaning }) => isUnfit(meaning))).toEqual([]);
  },
);

test('a glyph that once wrote another character has none of its meanings or measure words', async () => {
  const { readings } = (await lookUpGlyph(pack, '化'))!;
  expect(readings.flatMap(({ measureWords }) => measureWords)).toEqual([]);
  expect(readings.flatMap(({ meanings }) => meanings)).not.toContain('flower');
});
