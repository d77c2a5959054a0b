import { expect, test } from 'vitest';
import { numberMeaning, ordinalMeaning } from './number-meaning';

test.each([
  ['二十五', '25'],
  ['十五', '15'],
  ['三百零五', '305'],
  ['一千三', '1,300'],
  ['两千七百', '2,700'],
  ['三十八万', '380,000'],
  ['一千万', '10,000,000'],
  ['十四亿两千万', '1,420,000,000'],
  ['一两', '1 or 2'],
  ['七八十', '70 or 80'],
  ['两三千', '2,000 or 3,000'],
  ['二十三四', '23 or 24'],
  ['一九二三', '1923'],
  ['二〇〇八', '2008'],
  ['九九八十一', null],
  ['瑞克', null],
])('%s is %s', (numeral, figures) => {
  expect(numberMeaning(numeral)).toBe(figures);
});

test('an ordinal is given in figures', () => {
  expect(['第三', '第十二', '第二十一', '第', '第几'].map(ordinalMeaning)).toEqual(['3rd', '12th', '21st', null, null]);
});
