import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SYLLABLES, zhuyinToPinyin } from '../pinyin';
import { readingWriter } from '.';

const zhuyin = readingWriter('zhuyin');

test.each([
  ['ni3 hao3', 'ㄋㄧˇ ㄏㄠˇ'],
  ['Zhong1 guo2', 'ㄓㄨㄥ ㄍㄨㄛˊ'],
  ['xie4 xie5', 'ㄒㄧㄝˋ ˙ㄒㄧㄝ'],
  ['zhi1 ri4 si4 zi5', 'ㄓ ㄖˋ ㄙˋ ˙ㄗ'],
  ['yi1 dian3 r5', 'ㄧ ㄉㄧㄢˇㄦ'],
  ['nü3 er2', 'ㄋㄩˇ ㄦˊ'],
  ['r5', 'ㄦ'],
  ['lüe4 ju2 qun2 xiong2 yong4', 'ㄌㄩㄝˋ ㄐㄩˊ ㄑㄩㄣˊ ㄒㄩㄥˊ ㄩㄥˋ'],
  ['ye3 yue4 ying1 you3 yo1', 'ㄧㄝˇ ㄩㄝˋ ㄧㄥ ㄧㄡˇ ㄧㄛ'],
  ['bo1 duo1 weng1 dui4 lun2', 'ㄅㄛ ㄉㄨㄛ ㄨㄥ ㄉㄨㄟˋ ㄌㄨㄣˊ'],
  ['ê4 e4', 'ㄝˋ ㄜˋ'],
  ['m2 n3 ng4 hm5 hng5', 'ㄇˊ ㄋˇ ㄫˋ ˙ㄏㄇ ˙ㄏㄫ'],
  ['T xu4', 'T ㄒㄩˋ'],
  ['A A zhi4', 'A A ㄓˋ'],
  ['yi1 , er4', 'ㄧ，ㄦˋ'],
  ['', ''],
])('%s is written %s', (numbered, written) => {
  expect(zhuyin.word(numbered)).toBe(written);
});

test('a syllable has the same tone, and so the same colour, in both notations', () => {
  for (const writer of [readingWriter('pinyin'), zhuyin])
    expect(writer.syllables('T xu4 wan2 r5 de5 hao3').map(({ tone }) => tone)).toEqual([5, 4, 2, 5, 3]);
});

test('search reads back whatever is written', () => {
  for (const spelling of SYLLABLES) expect(zhuyinToPinyin(zhuyin.toneless(`${spelling}3`))).toBe(spelling);
  const syllable = fc.tuple(fc.constantFrom(...SYLLABLES), fc.integer({ min: 1, max: 5 })).map((both) => both.join(''));
  fc.assert(
    fc.property(fc.array(syllable, { minLength: 1, maxLength: 4 }), (syllables) => {
      const numbered = syllables.join(' ');
      expect(zhuyinToPinyin(zhuyin.word(numbered))).toBe(numbered.replaceAll('1', ''));
    }),
    { seed: 22, numRuns: 500 },
  );
});

test('a sentence keeps its words apart, and its own punctuation and figures', () => {
  const words = [
    ['他', 'ta1'],
    ['說', 'shuo1'],
    ['：「'],
    ['3'],
    ['塊', 'kuai4'],
    ['，'],
    ['謝謝', 'xie4 xie5'],
    ['。」'],
  ];
  const tokens = words.map(([text, pinyin = null]) => ({ simplified: text, traditional: text, pinyin, entryId: null }));
  expect(zhuyin.running(tokens)).toBe('ㄊㄚ\u2002ㄕㄨㄛ：「3\u2002ㄎㄨㄞˋ，ㄒㄧㄝˋ ˙ㄒㄧㄝ。」');
});
