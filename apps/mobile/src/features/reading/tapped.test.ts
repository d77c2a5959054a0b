import type { Passage } from '@mandarin/content/passages';
import { tappedItems } from './tapped';

const tokens = [
  ['前面', '前面', 'qian2 mian4'],
  ['有', '有', 'you3'],
  ['面', '麵', 'mian4'],
  ['。“', '。「', null],
  ['西', '西', 'xi1'],
  ['东西', '東西', 'dong1 xi5'],
  ['！”', '！」', null],
].map(([simplified, traditional, pinyin]) => ({ simplified, traditional, pinyin, entryId: null }));
const passage = { titleTokens: [], tokens, meanings: new Map() } as unknown as Passage;

const rows = (places: string) =>
  tappedItems(passage, places).map(({ gloss, isWord, sentence }) => [gloss.traditional, isWord, sentence?.traditional]);

test('面 and 麵 are two rows, each with its sentence, and a word follows its character', () => {
  expect(rows('0.1-2.0-0.0')).toEqual([
    ['面', false, '前面有麵。'],
    ['前面', true, '前面有麵。'],
    ['麵', false, '前面有麵。'],
    ['前', false, '前面有麵。'],
  ]);
});

test('a neutral tone makes no second row, and a place that is no character makes none', () => {
  expect(rows('4.0-5.1-3.0-99.0')).toEqual([
    ['西', false, '「西東西！」'],
    ['東西', true, '「西東西！」'],
  ]);
});
