import { entriesSpelled } from '@mandarin/content/dictionary';
import { readPhrase, textOf } from '@mandarin/content/phrases';
import { search, textOfRow } from '@mandarin/content/search';
import { countedNote, saidAs, wordDetails } from '@mandarin/content/usage';
import { describe, expect, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { answerWord } from '../query/word';

const pack = await openBuiltPack();
const hasCorpora = !pack.manifest.levelsEstimated;

const groupsOf = async (text, options?) => (await search(pack, text, options)).groups;
const kindsOf = async (text) => (await groupsOf(text)).map(({ kind }) => kind);
const rowsOf = async (text) => (await groupsOf(text)).flatMap(({ rows }) => rows);
const textsOf = async (text) => (await rowsOf(text)).map(textOfRow);

test.each([
  // Phrases, through contractions, tenses, owners, slips and an unfinished word
  ["I can't afford it", '买不起'],
  ['I cannot afford it', '买不起'],
  ["I can't affo", '买不起'],
  ['ran out of battery', '没电'],
  ['lost his temper', '发脾气'],
  ['wher is the bathrom', '洗手间在哪儿'],
  ["it's up to you", '你'],
  ['half past seven', '七点半'],
  ['duoshaoqian', '多少钱'],
  // Less common words
  ['nonetheless', '尽管如此'],
  ['gingerly', '小心翼翼'],
  ['reconciliation', '和解'],
  // Patterns and questions
  ['太…了', '太…了'],
  ['是...的', '是…的'],
  ['連……都', '连…都'],
  ['虽然 但是', '虽然…但是'],
  ['measure word for dog', '只'],
  ['opposite of 贵', '便宜'],
  ['氵青', '清'],
  ['木木木', '森'],
])('"%s" leads with %s', async (text, part) => {
  expect((await textsOf(text))[0]).toContain(part);
});

test.each([
  ['谁？', '谁'],
  ['喂?', '喂'],
  ['上午,shàng wǔ,morning', '上午'],
  ['上午\tshàng wǔ\tmorning', '上午'],
  ['深[深]', '深'],
  ['学生[學-] xue2sheng5', '学生'],
  ['學習 学习 [xue2 xi2] /to learn/', '学习'],
  ['生日快乐 happy birthday', '生日快乐'],
  ['yyds', 'yyds'],
  ['666', '666'],
])('"%s" is the word %s', async (text, word) => {
  expect((await textsOf(text))[0]).toBe(word);
});

test('a word is one character different only where a slip is likely', async () => {
  expect(await kindsOf('在见')).toContain('wrong-character');
  for (const text of ['生日快乐 happy birthday', '不了解', '我很好']) {
    expect(await kindsOf(text)).not.toContain('wrong-character');
  }
});

test('a gloss of each word comes last, and never beside a true translation', async () => {
  expect((await kindsOf('purple elephants sing')).at(-1)).toBe('english-sentence');
  expect(await kindsOf("I can't afford it")).not.toContain('english-sentence');
  expect(await textsOf('strong coffee')).toContain('浓');
});

test('English words list their translations by sense, and "to" brings the verbs forward', async () => {
  const senseOf = async (text, word) => (await rowsOf(text)).find((row) => textOfRow(row) === word)?.sense;
  expect(await senseOf('bank', '银行')).toMatchObject({ wordClass: 'n', label: expect.stringContaining('money') });
  expect(await senseOf('bank', '河岸')).toMatchObject({ label: expect.stringContaining('river') });
  expect((await rowsOf('to light'))[0].sense.wordClass).toBe('v');
});

test('a pattern is found by its English, and two words by how they differ', async () => {
  expect(await textsOf('as soon as')).toContain('一…就…');
  const [{ kind, rows }] = await groupsOf('会 vs 能');
  expect(kind).toBe('contrast');
  expect(rows.slice(0, 2)).toMatchObject(
    ['会', '能'].map((word) => ({ entry: { simplified: word }, note: expect.any(String) })),
  );
});

describe.skipIf(!hasCorpora)('sentences', () => {
  const examplesOf = async (text, options?) => (await groupsOf(text, options)).find(({ kind }) => kind === 'examples');

  test.each(['drink coffee', '喜欢喝咖啡'])('"%s" is marked in both languages', async (text) => {
    const [{ sentence, matchedTokens, highlight }] = (await examplesOf(text)).rows;
    expect(matchedTokens.map((place) => sentence.tokens[place].simplified)).toContain('咖啡');
    expect(highlight.words).toContain('coffee');
  });

  test('of closed levels are counted, and those of open ones shown', async () => {
    const free = await examplesOf('drink coffee');
    expect(free.rows.filter(({ sentence }) => sentence.level > 3)).toEqual([]);
    const { level, count } = free.further.find((one) => one.count < 20);
    expect(
      (await examplesOf('drink coffee', { sentenceLevels: [level], lengths: { examples: 20 } })).rows,
    ).toHaveLength(count);
  });
});

test('a search that a newer one has overtaken stops', async () => {
  await expect(search(pack, 'drink coffee', { signal: AbortSignal.abort() })).rejects.toThrow('newer search');
});

test('a phrase opens as the phrasebook reads it, and any other text as the annotator does', async () => {
  const [{ phrase }] = await rowsOf("I can't afford it");
  expect(await readPhrase(pack, textOf(phrase.tokens), phrase.english)).toEqual(phrase);
  expect((await readPhrase(pack, '银行很远', '')).tokens[0].pinyin).toBe('yin2 hang2');
});

describe('a word', () => {
  const detailsOf = async (word) => wordDetails(pack, (await entriesSpelled(pack, word))[0].id);

  test('has its tones as they are said', async () => {
    expect(saidAs((await detailsOf('不客气')).entry)).toBe('bu2 ke4 qi5');
    expect(saidAs((await detailsOf('朋友')).entry)).toBeNull();
  });

  test('has its measure words in a phrase', async () => {
    expect(countedNote((await detailsOf('电脑')).usage.measureWords[0])).toMatch(/一台电脑.* yì tái diànnǎo$/);
  });

  test('has its class, collocations, near-synonyms and examples', async () => {
    expect(await answerWord(pack, '决定')).toMatchObject({ collocations: expect.arrayContaining(['做决定']) });
    const answer = await answerWord(pack, '認識');
    expect(answer).toMatchObject({
      classes: expect.arrayContaining(['verb']),
      contrasts: expect.arrayContaining(['知道']),
    });
    expect(answer.examples.length).toBeGreaterThanOrEqual(2);
  });

  test.skipIf(!hasCorpora)('is marked when it is a separable verb', async () => {
    expect(await detailsOf('见面')).toMatchObject({ classes: ['verb'], usage: { isSeparable: true } });
    for (const word of ['喜欢', '看见']) expect((await detailsOf(word)).usage.isSeparable).toBe(false);
  });
});
