import { expect, test } from 'vitest';
import { conceal, safeSenses } from './conceal';
import { briefMeaning } from './senses';

test.each([
  ['葡', 'pu2', 'used in 葡萄 (pútao) “grape”', 'used in ＿萄 “grape”'],
  ['发發', 'fa1', 'old form of 發', 'old form of ＿'],
  ['元', 'yuan2', 'currency unit (esp. Chinese yuan)', 'currency unit (esp. Chinese ＿)'],
  ['京', 'jing1', 'abbr. for Beijing', 'abbr. for ＿'],
  ['吕', 'lü3', 'surname Lü', 'surname ＿'],
  ['谁', 'shei2', 'who, read shéi or shei2', 'who, read ＿ or ＿'],
  ['常', 'chang2', 'without change', 'without change'],
  ['按', 'an4', 'to press an object', 'to press an object'],
])('for %s (%s), "%s" reads "%s"', (glyphs, pinyin, sense, shown) => {
  expect(conceal(sense, { glyphs: [...glyphs], pinyin })).toBe(shown);
});

test('senses that quote the answer are left out while others remain', () => {
  const answer = { glyphs: ['汉'], pinyin: 'han4' };
  expect(safeSenses(['Han ethnic group', 'man'], answer)).toEqual(['man']);
  expect(safeSenses(['Han ethnic group'], answer)).toEqual(['＿ ethnic group']);
});

test.each([
  [['(bound form) to walk', '(of food) soft'], 'to walk; (of food) soft'],
  [['(completed action marker)'], '(completed action marker)'],
  [['besides (used to exclude, as in "apart from him, nobody came")'], 'besides'],
  [['one', 'x'.repeat(80), 'three'], 'one'],
])('%j is "%s" on a card', (senses, meaning) => {
  expect(briefMeaning(senses)).toBe(meaning);
});
