import {
  charactersOf,
  entriesSpelled,
  entryById,
  fromEntryRecord,
  openDictionary,
  referredEntries,
  wordsWith,
  type EntryRecord,
} from '@mandarin/content/dictionary';
import { markedPinyin } from '@mandarin/content/pinyin';
import { expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';

const pack = await openBuiltPack();

test('it holds every entry within its budget, and no markup is left to show', async () => {
  const { database } = await openDictionary(pack);
  const entries = (await database.all<EntryRecord>('SELECT * FROM entry')).map(fromEntryRecord);
  expect(entries).toHaveLength(pack.manifest.counts.entries);
  expect(pack.manifest.parts.dictionary.bytes).toBeLessThanOrEqual(36e6);

  const hasMarkup = (text: string) => /CL:|u : |\\x|\[[a-z:]+[1-5]|\br5\b|\p{Script=Han}\|/u.test(text);
  const marked = entries.filter(({ simplified, traditional, senses, pinyin }) =>
    [simplified, traditional, ...senses, markedPinyin(pinyin)].some(hasMarkup),
  );
  expect(marked.map(({ id }) => id)).toEqual([]);
});

test.skipIf(pack.manifest.levelsEstimated)('a word that is short for another leads with its meaning', async () => {
  expect((await entriesSpelled(pack, '皮影'))[0].senses[0]).toMatch(/^shadow play/);
});

test('a character beyond the Basic Multilingual Plane is found as itself', async () => {
  expect(await entriesSpelled(pack, '𠁁')).toMatchObject([{ pinyin: 'dou4', senses: ['a flagon'] }]);
});

test('each part of a character’s short meaning brings its sense to the front', async () => {
  const [first, second] = (await entriesSpelled(pack, '把'))[0].senses;
  expect([first, second]).toEqual(['to hold; to grasp', expect.stringContaining('the object before the verb')]);
});

test('an entry keeps its measure words and its Taiwan reading', async () => {
  expect((await entryById(pack, '电脑|電腦|dian4 nao3'))?.measureWords).toEqual([
    { simplified: '台', traditional: expect.stringMatching(/台|臺/), pinyin: 'tai2' },
  ]);
  expect(await entriesSpelled(pack, '垃圾')).toMatchObject([{ pinyin: 'la1 ji1', taiwanPinyin: 'le4 se4' }]);
});

test.each(['', '电脑', '电脑|電腦|dian1 nao1', "'|'|'"])('the id "%s" finds nothing', async (id) => {
  expect(await entryById(pack, id)).toBeNull();
});

test.each([
  ['头发', ['頭 tou2', '髮 fa4']],
  ['银行', ['銀 yin2', '行 hang2']],
  ['T恤', ['恤 xu4']],
])('the characters of %s have the form and reading that they have there', async (word, expected) => {
  const [entry] = await entriesSpelled(pack, word);
  const characters = await referredEntries(pack, charactersOf(entry));
  expect(characters.map(({ traditional, pinyin }) => `${traditional} ${pinyin}`)).toEqual(expected);
});

test('the words with a text are longer than it, and the commonest come first', async () => {
  const words = (await wordsWith(pack, '學生', 'traditional', 5)).map(({ simplified }) => simplified);
  expect(words).toContain('大学生');
  expect(words.filter((word) => word === '学生' || !word.includes('学生'))).toEqual([]);
  expect(await wordsWith(pack, '*', 'simplified', 5)).toEqual([]);
});

test('they have it as the script writes it, and in the reading that is asked for', async () => {
  const textsOf = async (glyph, script, reading) =>
    (await wordsWith(pack, glyph, script, 20, reading)).map((entry) => entry[script]);
  expect((await textsOf('后', 'traditional')).filter((word) => !word.includes('后'))).toEqual([]);
  expect(await textsOf('學', 'simplified')).toEqual([]);
  expect(await textsOf('行', 'simplified', 'hang2')).toContain('银行');
  expect(await textsOf('行', 'simplified', 'hang2')).not.toContain('进行');
  expect(await textsOf('得', 'simplified', 'de2')).not.toContain('觉得');
  expect(await textsOf('友', 'simplified', 'you3')).toContain('朋友');
});
