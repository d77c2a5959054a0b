import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markedPinyin, SYLLABLES, zhuyinToPinyin } from '../pinyin';
import { noteAsWritten, readingWriter, SIGN_JOINER } from '.';

const zhuyin = readingWriter('zhuyin');
const seen = (text: string) => text.replaceAll(SIGN_JOINER, '');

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
  expect(seen(zhuyin.word(numbered, null))).toBe(written);
});

test('a syllable has the same tone, and so the same colour, in both notations', () => {
  for (const writer of [readingWriter('pinyin'), zhuyin])
    expect(writer.syllables('T xu4 wan2 r5 de5 hao3').map(({ tone }) => tone)).toEqual([5, 4, 2, 5, 3]);
});

test('a line can break only between syllables', () => {
  expect(zhuyin.word('wan2 r5 de5', null).replaceAll(SIGN_JOINER, '+')).toBe('ㄨ+ㄢ+ˊ+ㄦ ˙+ㄉ+ㄜ');
});

test('search reads back whatever is written', () => {
  for (const spelling of SYLLABLES) expect(zhuyinToPinyin(seen(zhuyin.toneless(`${spelling}3`)))).toBe(spelling);
  const syllable = fc.tuple(fc.constantFrom(...SYLLABLES), fc.integer({ min: 1, max: 5 })).map((both) => both.join(''));
  fc.assert(
    fc.property(fc.array(syllable, { minLength: 1, maxLength: 4 }), (syllables) => {
      const numbered = syllables.join(' ');
      expect(zhuyinToPinyin(seen(zhuyin.word(numbered, null)))).toBe(numbered.replaceAll('1', ''));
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
  expect(seen(zhuyin.running(tokens))).toBe('ㄊㄚ\u2002ㄕㄨㄛ：「3\u2002ㄎㄨㄞˋ，ㄒㄧㄝˋ ˙ㄒㄧㄝ。」');
});

test.each([
  ['寿 shòu gives the sound, with sh shifted to ch.', '寿 ㄕㄡˋ gives the sound, with ㄕ shifted to ㄔ.'],
  ['Use **還是** (háishi), and 了 (le).', 'Use **還是** (ㄏㄞˊ ˙ㄕ), and 了 (˙ㄌㄜ).'],
  ['日 (sun) over a man in a café', '日 (sun) over a man in a café'],
])('the explanation "%s" reads "%s"', (text, written) => {
  expect(seen(zhuyin.prose(text))).toBe(written);
});

test.each([
  ['abbr. for 西安 (Xī’ān)', 'abbr. for 西安 (ㄒㄧ ㄢ)'],
  ['used in 葡＿ (pútao)', 'used in 葡＿ (ㄆㄨˊ ˙ㄊㄠ)'],
  ['see 卡拉OK (kǎlā O K)', 'see 卡拉OK (ㄎㄚˇ ㄌㄚ O K)'],
  ['like 啊 (a) (Taiwan pr. yuán or yuàn in a name)', 'like 啊 (˙ㄚ) (Taiwan pr. ㄩㄢˊ or ㄩㄢˋ in a name)'],
  ['résumé from Ōsaka; 假借 (loan); 日 (sun) (Tai-lo pr. bā)', null],
])('the sense "%s" reads "%s"', (sense, written) => {
  expect(seen(zhuyin.sense(sense))).toBe(written ?? sense);
});

test('any word that a sense quotes is found again', () => {
  const spelling = fc.constantFrom(...SYLLABLES).filter((letters) => letters !== 'ê');
  const syllable = fc.tuple(spelling, fc.integer({ min: 1, max: 4 })).map((both) => both.join(''));
  fc.assert(
    fc.property(fc.array(syllable, { minLength: 1, maxLength: 8 }), (syllables) => {
      const numbered = syllables.join(' ');
      expect(zhuyin.sense(`see 字 (${markedPinyin(numbered)})`)).toBe(`see 字 (${zhuyin.word(numbered, null)})`);
    }),
    { seed: 23, numRuns: 300 },
  );
});

test('the example of a note is read word by word, as the learner’s region says it', () => {
  const inTaiwan = (text: string, pinyin: string) => (text === '星期' ? 'xing1 qi2' : pinyin);
  const note = (reading: string) => `> A有3個星期。\\\n> *${reading}*\\\n> A has 3 weeks.`;
  const stored = note('A yǒu 3 gè xīngqī.');
  expect(noteAsWritten(stored, readingWriter('pinyin', inTaiwan))).toBe(note('A yǒu 3 gè xīngqí.'));
  expect(seen(noteAsWritten(stored, zhuyin)).replaceAll('\u2002', ' ')).toBe(note('A ㄧㄡˇ 3 ㄍㄜˋ ㄒㄧㄥ ㄑㄧ。'));
});
