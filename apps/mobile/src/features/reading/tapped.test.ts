import type { Section } from '@mandarin/content/passages';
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
const section = { titleTokens: [], tokens, meanings: new Map() } as unknown as Section;
const text = {
  readSection: async (index: number) => (index === 7 ? { ...section, tokens: tokens.slice(1) } : section),
};

const rows = async (places: string) =>
  (await tappedItems(text, places)).map(({ gloss, isWord, sentence }) => [
    gloss.traditional,
    isWord,
    sentence?.traditional,
  ]);

test('面 and 麵 are two rows, each with its sentence, and a word follows its character', async () => {
  expect(await rows('0.1-2.0-0.0')).toEqual([
    ['面', false, '前面有麵。'],
    ['前面', true, '前面有麵。'],
    ['麵', false, '前面有麵。'],
    ['前', false, '前面有麵。'],
  ]);
});

test('a neutral tone makes no second row, and a place that is no character makes none', async () => {
  expect(await rows('4.0-5.1-3.0-99.0')).toEqual([
    ['西', false, '「西東西！」'],
    ['東西', true, '「西東西！」'],
  ]);
});

test('a place in a later section is looked up there', async () => {
  expect(await rows('7.0.0')).toEqual([['有', false, '有麵。']]);
});
