import { expect, test } from 'vitest';
import { isUnsuitable } from './unsuitable';

test.each([
  ['他妈的，又堵车了。'],
  ['你这个混蛋！'],
  ['这是一部色情电影。'],
  ['凶手把他分尸了。'],
  ['走开。', 'Fuck off.'],
])('%s is unsuitable', (chinese, english?: string) => expect(isUnsuitable(chinese, english)).toBe(true));

test.each([
  ['他妈妈在操场上。'],
  ['把这种可能性交给专家判断。'],
  ['这是一种急性感染。'],
  ['这个路口交通很乱。'],
  ['她是处女座。'],
  ['肉眼可见。', 'It is visible to the naked eye.'],
  ['他开着窗睡觉。', 'He sleeps with the window open.'],
  ['我在上课。', 'The class passed the grapes around in Essex.'],
])('%s is fine', (chinese, english?: string) => expect(isUnsuitable(chinese, english)).toBe(false));
