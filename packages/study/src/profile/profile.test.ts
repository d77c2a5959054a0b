import { expect, test } from 'vitest';
import { parseDailyGoal } from '.';

test.each([
  ['10', 10],
  [' 200 ', 200],
  ['３０', 30],
  ['9', null],
  ['201', null],
  ['', null],
  ['20.5', null],
  ['2e1', null],
  ['-20', null],
  ['twenty', null],
])('the goal "%s" is %s', (typed, goal) => {
  expect(parseDailyGoal(typed)).toBe(goal);
});
