import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_QUERY_LENGTH, parseQuery } from './query';
import { readingKey } from './reading-key';

function latin(text: string) {
  const query = parseQuery(text);
  if (query.kind !== 'latin') throw new Error(`${text} is ${query.kind}`);
  return query;
}

/** Whether typed pinyin has the letters, tones and breaks of a reading. */
function spells(text: string, numbered: string): boolean {
  const { pinyin } = latin(text);
  const { letters, shape } = readingKey(numbered);
  return pinyin?.letters === letters && new RegExp(`^${pinyin.shapeGlobs.join('').replaceAll('?', '.')}$`).test(shape);
}

test.each([
  ['fangan', 'fang1 an4', true],
  ['fangan', 'fan3 gan3', true],
  ["fang'an", 'fan3 gan3', false],
  ['xian', 'Xi1 an1', true],
  ['xi an', 'xian1', false],
  ['Nǐ hǎo!', 'ni3 hao3', true],
  ['ｎｉ３ｈａｏ', 'ni3 hao3', true],
  ['ni2hao', 'ni3 hao3', false],
  ['xie4xie0', 'xie4 xie5', true],
  ['lu:4', 'lü4', true],
  ['lv4', 'lu4', false],
  ['jv4', 'ju4', true],
  ['wanr2', 'wan2 r5', true],
  ['wan2r', 'wan2 r5', true],
  ['wan2 r5', 'wan2 r5', true],
  ['ㄋㄧˇㄏㄠˇ', 'ni3 hao3', true],
])('"%s" against %s is %s', (text, numbered, matches) => {
  expect(spells(text, numbered)).toBe(matches);
});

test.each([
  ['to look after someone', 'to', 'look after'],
  ['The Moon', 'a', 'moon'],
  ['you’re welcome', null, 'you are welcome'],
  ['dont', null, 'do not'],
  ['how much?', null, 'how much'],
  ['café', null, 'cafe'],
  ['to', null, 'to'],
  ['something', null, 'something'],
])('"%s" is English', (text, marker, words) => {
  expect(latin(text)).toMatchObject({ pattern: null, english: { marker, words: words.split(' ') } });
});

test.each([
  ['学\u200b习', '学习'],
  ['⼤学', '大学'],
  ['⻔⼝', '门口'],
  ['葛\u{e0100}', '葛'],
  ['\ud800你好', '你好'],
])('"%s" is cleaned to %s', (typed, text) => {
  expect(parseQuery(typed)).toEqual({ kind: 'chinese', text, pattern: null });
});

test('characters, pinyin and wildcards become the pieces of a pattern', () => {
  expect(parseQuery('图 shu1？**')).toMatchObject({
    pattern: [{ text: '图' }, { pinyin: { letters: 'shu' } }, { kind: 'any-one' }, { kind: 'any-run' }],
  });
});

test('the length limit counts characters, not code units', () => {
  expect(parseQuery('𠀀'.repeat(MAX_QUERY_LENGTH)).kind).toBe('chinese');
  expect(parseQuery('a'.repeat(MAX_QUERY_LENGTH + 1)).kind).toBe('too-long');
});

test('typed pinyin always has a shape for each letter', () => {
  const text = fc.string({ unit: fc.constantFrom(..."aeiouvüêǎǜnrgx:1350 '-ㄋㄧㄝˇ?") });
  fc.assert(
    fc.property(text, (typed) => {
      const query = parseQuery(typed);
      if (query.kind === 'latin') expect(query.pinyin?.shapeGlobs.length).toBe(query.pinyin?.letters.length);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
