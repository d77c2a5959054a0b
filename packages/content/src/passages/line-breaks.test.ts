import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unbreakableGroups } from './line-breaks';

const grouped = (tokens: string[]) => unbreakableGroups(tokens).map((group) => group.map(({ text }) => text).join(''));

test.each([
  ['我/喜欢/猫/。', '我/喜欢/猫。'],
  ['他/说/：“/你好/！”/就/走', '他/说：/“你好！”/就/走'],
  ['读/《/论语/》、《/孟子/》', '读/《论语》、/《孟子》'],
  ['约/1,200.5/米/，3%/的', '约/1,200.5/米，/3%/的'],
  ['海伦/·/凯勒/……/好', '海伦·/凯勒……/好'],
  ['。/好', '。/好'],
])('%s may break only as %s', (tokens, expected) => {
  expect(grouped(tokens.split('/')).join('/')).toBe(expected);
});

test('a piece knows its token and its place in it, in code points', () => {
  expect(unbreakableGroups(['甲', '𠮷祥', '乙'], 1, 2)).toEqual([
    [
      { token: 1, offset: 0, text: '𠮷' },
      { token: 1, offset: 1, text: '祥' },
    ],
  ]);
});

test('no text is lost, and no line but the first starts with a closing mark', () => {
  const token = fc.string({ unit: fc.constantFrom(...'好𠮷，。“”（）a1 \n') });
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const groups = grouped(tokens);
      expect(groups.join('')).toBe(tokens.join(''));
      expect(groups.slice(1).filter((group) => /^[，。”）]/.test(group))).toEqual([]);
    }),
    { seed: 1 },
  );
});
