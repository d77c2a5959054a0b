import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanProse, cleanText } from './clean-text';

test('a radical or compatibility code point becomes the character that it looks like', () => {
  expect(cleanProse('\u2ee2\u2f08\uf900')).toBe('马人豈');
  expect(cleanText('\u2ee2\u2f08\uf900')).toBe('马人豈');
});

test('prose keeps its punctuation and lines, and a query does not', () => {
  const pasted = '你\u200b好，\n３个ＣＤ！';
  expect(cleanProse(pasted)).toBe('你好，\n3个CD！');
  expect(cleanText(pasted)).toBe('你好, 3个CD!');
});

test('clean prose stays as it is', () => {
  const holds = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(cleanProse(cleanProse(text))).toBe(cleanProse(text));
  });
  fc.assert(holds, { seed: 7 });
});
