import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCedict } from './cedict';
import { alignReading } from './marked-readings';
import { wiktionarySenses } from './wiktionary';
import { readWrittenEntries } from './written-entries';

const parse = (...lines: string[]) => parseCedict(lines.join('\n')).map(({ entry }) => entry);

test('measure words and other readings become fields', () => {
  const [entry] = parse('驢 驴 [lu:2] /donkey (CL:頭|头[tou2],匹[pi3])/Taiwan pr. [lu:3]/also pr. [lu2]/');
  expect(entry).toMatchObject({
    id: '驴|驢|lü2',
    senses: ['donkey'],
    measureWords: [
      { simplified: '头', traditional: '頭', pinyin: 'tou2' },
      { simplified: '匹', traditional: '匹', pinyin: 'pi3' },
    ],
    taiwanPinyin: 'lü3',
    otherPinyin: ['lu2'],
  });
});

test('a word named inside a sense reads as plain text, and is linked', () => {
  const [entry] = parse('環保 环保 [huan2 bao3] /ecology (abbr. for 環境保護|环境保护[huan2 jing4 bao3 hu4])/');
  expect(entry.senses).toEqual(['ecology (abbr. for 环境保护 (huánjìngbǎohù))']);
  expect(entry.seeAlso).toMatchObject([{ traditional: '環境保護' }]);
});

test('ü is read also where spaces stand around its colon', () => {
  const [entry] = parse('寄 寄 [ji4] /foster (as in 寄女[ji4 nu : 3])/');
  expect(entry.senses).toEqual(['foster (as in 寄女 (jìnǚ))']);
});

test('an entry that only points elsewhere takes the meaning that it points at', () => {
  const [, variant, lost, fragment] = parse(
    '葡萄 葡萄 [pu2 tao5] /grape/',
    '葡萄兒 葡萄儿 [pu2 tao5 r5] /erhua variant of 葡萄[pu2 tao5]/',
    '蒲桃 蒲桃 [pu2 tao2] /see 水蒲桃[shui3 pu2 tao2]/',
    '萄 萄 [tao2] /used in 葡萄[pu2 tao5]/',
  );
  expect(variant).toMatchObject({ senses: ['grape'], variantOf: [{ simplified: '葡萄' }] });
  expect(lost.senses).toEqual(['see 水蒲桃 (shuǐpútáo)']);
  expect(fragment.senses).toEqual(['used in 葡萄 (pútao) “grape”']);
});

test('surnames and literary senses come last', () => {
  const [entry] = parse('白 白 [bai2] /surname Bai/(literary) to state/white/');
  expect(entry.senses).toEqual(['white', '(literary) to state', 'surname Bai']);
});

test('a malformed line stops the build with its number', () => {
  expect(() => parse('# comment', '好 好 hao3 good')).toThrow('CC-CEDICT:2');
});

test('no mix of markup and words leaves markup in a sense', () => {
  const piece = fc.constantFrom(
    'see',
    'variant of',
    'to eat',
    '(old)',
    '個|个[ge4]',
    '玩兒|玩儿[wan2 r5]',
    '好[hao3]',
    '[ni3]',
    '書|书',
  );
  const sense = fc.array(piece, { minLength: 1, maxLength: 4 }).map((pieces) => pieces.join(' '));
  fc.assert(
    fc.property(fc.array(sense, { minLength: 1, maxLength: 3 }), (senses) => {
      for (const entry of parse(`詞 词 [ci2] /${senses.join('/')}/`))
        expect(entry.senses.join()).not.toMatch(/[[\]|\d]/);
    }),
    { seed: 1 },
  );
});

test('the characters of a word decide where its marked pinyin is cut', () => {
  expect(alignReading('fāngàn', [['fang1'], ['an4']])).toEqual(['fang1', 'an4']);
  expect(alignReading('fǎngǎn', [['fan3'], ['gan3']])).toEqual(['fan3', 'gan3']);
  expect(alignReading('hǎo', [['hao3'], ['ren2']])).toBeNull();
});

test('Wiktionary senses of other Chinese languages, and bare cross-references, are dropped', () => {
  const senses = ['(Cantonese) bubblegum', 'Alternative form of 好.', 'freighter (Classifier: 艘 m)'];
  expect(wiktionarySenses(senses.map((sense) => `<li>${sense}</li>`).join(''))).toEqual(['freighter']);
});

test('an added line leads the senses of the entry with its spellings and reading, or else is a new entry', () => {
  const drafts = parseCedict(
    '等位 等位 [deng3 wei4] /equipotential/to wait/\n卷 卷 [juan4] /scroll/',
    '等位 等位 [deng3 wei4] /to wait for a table/to wait/\n卷 卷 [juan3] /to roll up/',
  );
  expect(drafts.map(({ entry }) => entry.senses)).toEqual([
    ['to wait for a table', 'to wait', 'equipotential'],
    ['scroll'],
    ['to roll up'],
  ]);
});

test('each written entry in characters has one syllable and one traditional form for each of them', () => {
  const words = parse(readWrittenEntries()).filter(({ simplified }) => /^\p{Script=Han}+$/u.test(simplified));
  const uneven = words.filter(
    ({ simplified, traditional, pinyin }) =>
      traditional.length !== simplified.length || pinyin.match(/[1-5]/g)?.length !== simplified.length,
  );
  expect(words.length).toBeGreaterThan(2000);
  expect(uneven).toEqual([]);
});
