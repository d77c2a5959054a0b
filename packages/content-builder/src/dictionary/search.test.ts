import { fromEntryRecord, openDictionary, type EntryRecord } from '@mandarin/content/dictionary';
import { readingWriter } from '@mandarin/content/notation';
import { PAGE_ROWS, search, textOfRow, type GroupLengths } from '@mandarin/content/search';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { oddQuery } from './odd-queries';
import { passes, readKnownMisses, readSearchCases } from './search-cases';

const pack = await openBuiltPack();
const hasCorpora = !pack.manifest.levelsEstimated;

const groupsOf = async (text: string, lengths?: GroupLengths) => (await search(pack, text, { lengths })).groups;
const rowsOf = async (text: string, lengths?: GroupLengths) =>
  (await groupsOf(text, lengths)).flatMap(({ rows }) => rows);
const entriesOf = async (text: string, lengths?: GroupLengths) =>
  (await rowsOf(text, lengths)).flatMap((row) => (row.type === 'word' ? row.entry : []));
const wordsOf = async (text: string, lengths?: GroupLengths) => (await rowsOf(text, lengths)).map(textOfRow);

const knownMisses = readKnownMisses(hasCorpora);

test.each([...readSearchCases()])('the %s queries find their words, but for the known misses', async (_, cases) => {
  const missed: string[] = [];
  for (const one of cases) if (!passes(one, await wordsOf(one.query))) missed.push(one.query);
  expect(missed.filter((query) => !knownMisses.has(query))).toEqual([]);
});

test.each([
  ['ㄋㄧ ㄏㄠ', '你好'],
  ['ㄇㄞˇ', '买'],
  ['ㄓㄨㄛ˙ㄗ', '桌子'],
  ['圖ㄕㄨ館', '图书馆'],
  ['ㄓㄍ', '中国'],
  [readingWriter('zhuyin').word('yi1 dian3 r5', null), '一点儿'],
])('the zhuyin %s finds %s', async (text, word) => {
  expect((await wordsOf(text)).slice(0, 3)).toContain(word);
});

describe('the words of HSK 1 to 6', async () => {
  const { database } = await openDictionary(pack);
  const words = (await database.all<EntryRecord>('SELECT * FROM entry WHERE level <= 6')).map(fromEntryRecord);

  async function missedAmong(texts: readonly [string, string][], within: number) {
    const missed: [string, string][] = [];
    // Loading whole pages would take most of the time. A word can fill two rows, with two forms or readings.
    const lengths = { pinyin: 2 * within, characters: 2 * within };
    for (const [query, word] of texts) {
      if (!passes({ query, within, expected: [word] }, await wordsOf(query, lengths))) missed.push([query, word]);
    }
    return missed;
  }

  test('are in the top 3 for their toned pinyin, or behind its homophones', async () => {
    const missed = await missedAmong(
      words.map(({ pinyin, simplified }) => [pinyin, simplified]),
      3,
    );
    // Six HSK words are read shì, so a word may only be behind others that sound just the same.
    for (const [pinyin] of missed) {
      const readings = (await entriesOf(pinyin)).slice(0, 3).map((entry) => entry.pinyin.toLowerCase());
      expect(readings).toEqual(Array(3).fill(pinyin.toLowerCase()));
    }
  });

  test('come first for their characters in either script', async () => {
    const spellings = words.flatMap(({ simplified, traditional }) =>
      [...new Set([simplified, traditional])].map((text): [string, string] => [text, simplified]),
    );
    expect(await missedAmong(spellings, 1)).toEqual([]);
  });
});

describe('ranking', () => {
  test('goes by reading, not by spelling', async () => {
    expect((await entriesOf('hao'))[0]).toMatchObject({ simplified: '好', pinyin: 'hao3', hskLevel: 1 });
    expect((await entriesOf('hao4'))[0]).toMatchObject({ simplified: '号', pinyin: 'hao4' });
  });

  test.each([
    ['long', '长'],
    ['xue', '学'],
    ['chang2', '长'],
    ['mei', '没'],
    ['decided', '决定'],
    ['teeth', '牙'],
    ['minutes', '分钟'],
    ['fridge', '冰箱'],
  ])('"%s" gives %s first, with the corpora or without', async (text, word) => {
    expect((await wordsOf(text))[0]).toBe(word);
  });

  test('puts every exact tone before any other tone', async () => {
    const readings = (await entriesOf('mai3', { pinyin: 60 })).map(({ pinyin }) => pinyin.toLowerCase());
    expect(readings.indexOf('mai4')).toBeGreaterThan(readings.lastIndexOf('mai3'));
  });

  test('lets no rare word crowd out an everyday one', async () => {
    for (const text of ['water', 'yi', '学', 'zh']) {
      expect((await entriesOf(text)).slice(0, 3).map(({ source }) => source)).toEqual(['cedict', 'cedict', 'cedict']);
    }
  });

  test('keeps the words of one traditional form apart from those of its siblings', async () => {
    expect((await entriesOf('髮')).filter(({ traditional }) => !traditional.includes('髮'))).toEqual([]);
  });
});

describe('groups', () => {
  test.each(['long', 'can', 'she', 'women'])('"%s" has both languages in its first five rows', async (text) => {
    const rows = (await groupsOf(text)).flatMap(({ kind, rows }) => rows.map(() => kind));
    expect(new Set(rows.slice(0, 5))).toEqual(new Set(['english', 'pinyin']));
  });

  test.each([
    ['xue sheng', ['pinyin']],
    ['Beijing', ['pinyin']],
    ['shi', ['pinyin']],
    ['water', ['english']],
    ['freind', ['english-typo']],
    ['laosi', ['pinyin', 'pinyin-typo']],
    ['xsh', ['initials']],
    ['woxiangqubeijing', ['pinyin-sentence']],
    ['银行 bank', ['characters']],
    ['qqqqzzzz', []],
    ['%_%', []],
    ['_', []],
    ['😀', []],
  ])('"%s" is understood as %j', async (text, kinds) => {
    expect((await groupsOf(text)).map(({ kind }) => kind)).toEqual(kinds);
  });

  test.each([
    ['你说你不来，我就不去了', '你 说 你 不 来 我 就 不 去 了'],
    ['qu guo', '去 过'],
    ['3个', '三 个'],
    ['333', '三 百 三 十 三'],
    ['5点半', '五 点 半'],
  ])('"%s" leads with the words %s', async (text, words) => {
    const [{ kind, rows }] = await groupsOf(text);
    expect(kind).toMatch(/sentence$/);
    expect(rows.map(textOfRow).join('')).toBe(words.replaceAll(' ', ''));
  });

  test('a sentence gives each word the reading that it has there', async () => {
    const entries = await entriesOf('他在銀行工作，長得很高。');
    expect(entries.map(({ pinyin }) => pinyin)).toEqual(expect.arrayContaining(['yin2 hang2', 'zhang3', 'de5']));
  });

  test.each(['yi', 'sh', 'good', '子', '*子'])('more rows for "%s" leave the first in place', async (text) => {
    const first = await groupsOf(text);
    const { kind, hasMore } = first[first.length - 1];
    const [before, after] = [await entriesOf(text), await entriesOf(text, { [kind]: 5 * PAGE_ROWS })];
    expect(hasMore).toBe(true);
    expect(after.slice(0, before.length)).toEqual(before);
    expect(new Set(after.map(({ id }) => id)).size).toBeGreaterThanOrEqual(5 * PAGE_ROWS);
  });
});

test('any input gets an answer in which no group is empty', async () => {
  const holds = fc.asyncProperty(oddQuery, async (text) => {
    for (const { rows, further = [] } of await groupsOf(text)) expect([...rows, ...further]).not.toHaveLength(0);
  });
  await fc.assert(holds, { seed: 3, numRuns: 600 });
});
