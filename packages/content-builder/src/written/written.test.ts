import { ANNOTATOR_PART } from '@mandarin/content/annotate';
import { fromEntryRecord, openDictionary, type EntryRecord } from '@mandarin/content/dictionary';
import { textOf } from '@mandarin/content/phrases';
import fc from 'fast-check';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readEnglishForms } from '../dictionary/english-data';
import { parseTranslations } from '../dictionary/wiktionary-english';
import { parseSenseLine, readWrittenSenses } from '../dictionary/written-senses';
import { openBuiltPack } from '../open-pack';
import { readGrammarPatterns } from '../phrases/patterns';
import { readPhrasebook } from '../phrases/phrasebook';
import { readCollocations, readContrasts, readMeasureWords, readOpposites } from '../phrases/written-usage';
import { BadLine, expectFields, readWrittenLines } from './lines';
import { createWordReader } from './words';

const pack = await openBuiltPack();
const { database } = await openDictionary(pack);
const entries = (await database.all<EntryRecord>('SELECT * FROM entry ORDER BY frequency DESC')).map(fromEntryRecord);
const reader = createWordReader(entries, await pack.bytes(ANNOTATOR_PART));

test('a bad line is named by its file and number, and the others are read in their blocks', () => {
  const file = join(mkdtempSync(join(tmpdir(), 'written-')), 'list.txt');
  writeFileSync(file, '# A comment\r\na | b\r\nno bar\r\nc | d\r\n\r\ne | f\r\n');
  const problems = [];
  const parse = (fields) => (expectFields(fields, ['one', 'two']), fields.join(''));
  const lines = readWrittenLines(file, parse, (problem) => problems.push(problem));
  expect(problems).toEqual([`${file}:3: expected "one | two"`]);
  expect(lines.map(({ value }) => value)).toEqual(['ab', 'cd', 'ef']);
  expect(lines.map(({ block }) => block === lines[0].block)).toEqual([true, true, false]);
});

// Without Wiktionary, a few of the words that the usage files name are no entries.
test.skipIf(pack.manifest.levelsEstimated)('the written files have no bad line', () => {
  const problems = [];
  const report = (problem) => problems.push(problem);
  readWrittenSenses(new Map(entries.map((entry, rank) => [entry, rank + 1])), reader, readEnglishForms(), report);
  readGrammarPatterns(reader, null, report);
  for (const read of [readPhrasebook, readCollocations, readContrasts, readMeasureWords, readOpposites]) {
    read(reader, report);
  }
  expect(problems).toEqual([]);
});

test.each([
  ['我 得[dei3] 走 了。', '我得走了。', 'wo3 dei3 zou3 le5'],
  ['一 只[zhi1] 猫', '一隻貓', 'yi1 zhi1 mao1'],
  ['我们得[dei3]去', '我們得去', 'wo3 men5 dei3 qu4'],
  ['剪 头发', '剪頭髮', 'jian3 tou2 fa5'],
])('"%s" is read as it is marked', (text, traditional, pinyin) => {
  const tokens = reader.tokensOf(text);
  expect(textOf(tokens, 'traditional')).toBe(traditional);
  expect(tokens.flatMap((token) => token.pinyin ?? []).join(' ')).toBe(pinyin);
});

test.each(['得[dao3]', 'only English'])('"%s" is refused', (text) => {
  expect(() => reader.tokensOf(text)).toThrow(BadLine);
});

test('reading keeps every character, wherever the spaces fall', () => {
  const pieces = fc.array(fc.constantFrom('我', '银', '行', '得[dei3]', '不', '起', '，', '…', ' ', '3', 'T恤'));
  const holds = fc.property(pieces, (some) => {
    const text = `好${some.join('')}`;
    expect(textOf(reader.tokensOf(text))).toBe(text.replace(/\[.*?\]| /g, ''));
  });
  fc.assert(holds, { seed: 1 });
});

test('a line of senses has classes, labels and notes', () => {
  expect(parseSenseLine(['bank, banks', 'n. of a river: 河岸, 岸边 (beside it, or near)', 'v.: 存'])).toEqual({
    headwords: ['bank', 'banks'],
    senses: [
      { wordClass: 'n', label: 'of a river', words: [{ text: '河岸' }, { text: '岸边', note: 'beside it, or near' }] },
      { wordClass: 'v', label: '', words: [{ text: '存' }] },
    ],
  });
  expect(() => parseSenseLine(['bank', '银行'])).toThrow(BadLine);
});

test.each([
  [' 投遞, 投递 /tóudì/, [goods] 交貨, 交货 /jiāohuò/, 光 /guāng/', ['投递', '交货', '光']],
  [' 廁所, 厕所 /cèsuǒ/, 茅坑 /máokēng/ [vulgar], 洗手間, 洗手间 /xǐshǒujiān/', ['厕所', '洗手间']],
  [' [no equivalent, e.g. -得了 /-deliǎo/]', []],
])("Wiktionary's %s gives %j", (list, words) => {
  expect(parseTranslations(list)).toEqual(words);
});
