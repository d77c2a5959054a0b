import { expect, test } from 'vitest';
import { parseLine, parseMarked } from './written';

test('marks give cuts, words, names and labels their places in the plain text', () => {
  expect(parseMarked('{小王:p}想|来{银行[hang2]}')).toMatchObject({
    text: '小王想来银行',
    cuts: [3],
    words: [
      { from: 0, to: 2, name: 'person' },
      { from: 4, to: 6, name: undefined },
    ],
    labels: [{ at: 5 }],
  });
});

test('a heading marks each use of its text that has no label of its own', () => {
  const places = parseLine('还[huan2]: 还书 还[hai2]没还 个|人: 一个人').map(({ labels, cuts }) => [
    labels.map(({ at }) => at),
    cuts,
  ]);
  expect(places).toEqual([
    [[0], []],
    [[0, 2], []],
    [[], [2]],
  ]);
});

test.each(['{小王', '小王}', '还[huan2', '{一{个}}', '还[huan2]: 借书'])('%s is refused', (line) => {
  expect(() => parseLine(line)).toThrow(SyntaxError);
});
