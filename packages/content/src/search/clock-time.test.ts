import { expect, test } from 'vitest';
import { timeInChinese } from './clock-time';

test.each([
  ['half past two', '两点半'],
  ["It's a quarter past nine", '九点一刻'],
  ['ten to six', '差十分六点'],
  ['twenty-five past 4', '四点二十五分'],
  ['at seven o’clock', '七点'],
  ['7pm', '晚上七点'],
  ['3:30 p.m.', '下午三点半'],
  ['nine forty five am', '上午九点四十五分'],
])('"%s" is %s', (english, chinese) => expect(timeInChinese(english)).toBe(chinese));

test.each(['nine to five', 'one to one', 'seven', '25', 'fifty fifty', '99 pm', 'half past', 'I am'])(
  '"%s" is no time',
  (text) => expect(timeInChinese(text)).toBeNull(),
);
