import type { Token } from '@mandarin/content/text';
import { expect, test } from 'vitest';
import { parseCedict } from '../lexicon/cedict';
import { obeyMarks, parseMarks } from './marks';

const entries = parseCedict(
  [
    '地點 地点 [di4 dian3] /place/',
    '地 地 [di4] /ground/',
    '地 地 [de5] /-ly/',
    '點 点 [dian3] /dot/',
    '面 面 [mian4] /face/',
    '麵 面 [mian4] /noodles/',
    '小 小 [xiao3] /small/',
    '王 王 [wang2] /king/',
    '倫敦 伦敦 [Lun2 dun1] /London/',
    '小林 小林 [Xiao3 lin2] /Kobayashi/',
  ].join('\n'),
).map(({ entry }) => entry);
const entriesOf = (word: string) => entries.filter(({ simplified }) => simplified === word);

const annotate = (text: string): Token[] =>
  (text.match(/地点|伦敦|小林|./g) ?? []).map((word) => {
    const [{ simplified, traditional, pinyin, id }] = entriesOf(word);
    return { simplified, traditional, pinyin, entryId: id };
  });

function read(marked: string) {
  const { chinese, marks } = parseMarks(marked)!;
  return obeyMarks(annotate(chinese), marks, annotate, entriesOf);
}

test.each([
  ['地点面', '地點 di4 dian3, 面 mian4'],
  ['{地 de5}点面', '地 de5, 點 dian3, 面 mian4'],
  ['小{地}{点}', '小 xiao3, 地 di4, 點 dian3'],
  ['地点{面 麵}', '地點 di4 dian3, 麵 mian4'],
  ['{小王 person}面', '小王 Xiao3 Wang2, 面 mian4'],
])('%s is read %s', (marked, shown) => {
  expect(
    read(marked)
      .map(({ traditional, pinyin }) => `${traditional} ${pinyin}`)
      .join(', '),
  ).toBe(shown);
});

test('a marked place keeps its entry, and a person does not take a namesake’s', () => {
  expect(read('{伦敦 place}{小林 person}')).toMatchObject([
    { entryId: '伦敦|倫敦|Lun2 dun1', name: 'place' },
    { entryId: null, name: 'person' },
  ]);
});

test('a marked word has the entry of its form and reading, and keeps its name or meaning', () => {
  expect(read('{面 麵}{小王 person}{点 = to tap}')).toMatchObject([
    { entryId: '面|麵|mian4' },
    { entryId: null, name: 'person' },
    { entryId: '点|點|dian3', meaning: 'to tap' },
  ]);
});
