import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { taughtCharacters } from '@mandarin/content/characters';
import { examplesOf, levelsWithExamples, type ExampleSubject } from '@mandarin/content/sentences';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openBuiltPack } from '../open-pack';
import { READERS } from '../sentences/readers';
import { faultOf, splitParagraph, tidyChinese } from '../sentences/tidy';
import { inVariedOrder } from './usefulness';
import { writtenPairs } from './written-pairs';

test.each([
  ['他有 ３ 个孩子, 对吗?', '他有3个孩子，对吗？'],
  ['他说:"好."', '他说：“好。”'],
  ['「等等...」', '“等等……”'],
  ['涨了 3.5%, 约 1,000 元', '涨了3.5%，约1,000元。'],
])('tidies %s', (text, tidied) => expect(tidyChinese(text)).toBe(tidied));

test.each([
  ['你好。', 'Hello.', null],
  ['你好。', '', 'empty'],
  ['请看<b>这里</b>。', 'Look here.', 'markup'],
  ['佢唔喺度。', 'He is not here.', 'not Mandarin'],
  ['他来自阿拉伯，而家里人都在北京。', 'He is from Arabia, but his family is in Beijing.', null],
  ['他（我的朋友来了。', 'He came.', 'open bracket'],
])('finds in %s / %s: %s', (chinese, english, fault) => expect(faultOf({ chinese, english })).toBe(fault));

test('a paragraph is split only where its translation has as many sentences', () => {
  const chinese = `${'长'.repeat(40)}。${'短'.repeat(20)}！`;
  const split = (english: string) =>
    splitParagraph({ chinese, english, corpus: 'wmt24pp' }).map((pair) => pair.english);
  expect(split('Mr. Long is long. So short!')).toEqual(['Mr. Long is long.', 'So short!']);
  expect(split('Long and short.')).toEqual(['Long and short.']);
});

test('a repeat of an earlier example gives way to a different one', () => {
  const candidate = (rank: number, setting: string) => ({
    rank,
    cost: rank,
    setting,
    host: setting,
    translation: `${rank}`,
  });
  const order = inVariedOrder([candidate(0, '很好'), candidate(1, '很好'), candidate(2, '爱好')]);
  expect(order.map(({ rank }) => rank)).toEqual([0, 2, 1]);
});

test('a malformed corpus is named with its file and line', () => {
  const folder = mkdtempSync(join(tmpdir(), 'corpus-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'jec.tsv'), '#1\t日\tHello.\t你好。\n#2\tcut short\n');
  expect(() => READERS.jec(folder, () => null)).toThrow('jec.tsv:2');
});

const pack = await openBuiltPack();
const levels = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const textsOf = async (subject: ExampleSubject) => (await examplesOf(pack, subject, levels, 5)).map(({ id }) => id);

test('a word without examples has no levels', async () => {
  expect((await levelsWithExamples(pack, { simplified: "'; --" })).size).toBe(0);
});

test('the sentences of the written passages and notes are examples in every pack, and say so', async () => {
  const originOf = async (simplified, text) =>
    (await examplesOf(pack, { simplified }, levels, 1000)).find(({ id }) => id === text)?.corpus;
  expect(await originOf('绿茶', '绿茶和红茶颜色不同，但是可以用一样的茶叶做出来。')).toBe('written');
  expect(writtenPairs()).toContainEqual(expect.objectContaining({ chinese: '这条路很长。' }));
});

describe.skipIf(pack.manifest.counts.sentences < 90_000)('with all the sentence corpora', () => {
  test('99% of the characters of levels 1 to 6 have three examples or more', async () => {
    const characters = (await taughtCharacters(pack)).filter(({ level }) => level <= 6);
    let covered = 0;
    for (const { id } of characters)
      covered += Number((await examplesOf(pack, { simplified: id }, levels, 3)).length === 3);
    expect(covered / characters.length).toBeGreaterThanOrEqual(0.99);
  });

  test('the first examples are short, easy and distinct', async () => {
    const examples = await examplesOf(pack, { simplified: '吃' }, levels, 5);
    expect(examples.map(({ level, id }) => level === 1 && id.length <= 12 && id.includes('吃'))).toEqual(
      Array(5).fill(true),
    );
    expect(new Set(examples.map(({ translation }) => translation)).size).toBe(5);
  });

  test('examples keep to a reading, a traditional form or a word', async () => {
    for (const text of await textsOf({ simplified: '行', pinyin: 'xing2' })) expect(text).not.toContain('银行');
    const hair = await examplesOf(pack, { simplified: '发', traditional: '髮' }, levels, 5);
    expect(hair.filter(({ tokens }) => tokens.some((token) => token.traditional.includes('髮')))).toHaveLength(5);
    expect((await textsOf({ simplified: '银行' })).filter((text) => text.includes('银行'))).toHaveLength(5);
  });

  test('the bundled index knows the levels that are downloads', async () => {
    const [[pinyin, [first]]] = await levelsWithExamples(pack, { simplified: '酷' });
    expect([pinyin, pack.manifest.parts[`sentences-${first}`].bundled]).toEqual(['ku4', false]);
    expect(await examplesOf(pack, { simplified: '酷' }, [first], 1)).toHaveLength(1);
  });
});
