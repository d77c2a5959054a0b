import { expect, test } from 'vitest';
import { conceal, safeMeaning } from './conceal';

test.each([
  ['发發', 'fa1', 'old form of 發', 'old form of ＿'],
  ['元', 'yuan2', 'currency unit (esp. Chinese yuan)', 'currency unit (esp. Chinese ＿)'],
  ['京', 'jing1', 'short for Beijing', 'short for ＿'],
  ['吕', 'lü3', 'surname Lü', 'surname ＿'],
  ['谁', 'shei2', 'who, read shéi or shei2', 'who, read ＿ or ＿'],
  ['常', 'chang2', 'without change', 'without change'],
  ['按', 'an4', 'to press an object', 'to press an object'],
  ['饺子', 'jiao3 zi5', 'jiaozi; dumpling', '＿; dumpling'],
  ['北方', 'bei3 fang1', 'north of Beijing', 'north of Beijing'],
])('for %s (%s), "%s" reads "%s"', (glyphs, pinyin, sense, shown) => {
  expect(conceal(sense, { glyphs: [...glyphs], pinyin })).toBe(shown);
});

test('a wording that was only the answer is left out', () => {
  const answer = { glyphs: ['汉'], pinyin: 'han4' };
  expect(safeMeaning('Han; Han ethnic group; man', answer)).toBe('＿ ethnic group; man');
  expect(safeMeaning('Han, a dynasty', answer)).toBe('a dynasty');
  expect(safeMeaning('Han', answer)).toBe('');
});
