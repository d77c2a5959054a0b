import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markedPinyin } from './display';
import { numberedPinyin } from './numbered';
import { SYLLABLES } from './syllables';

test.each([
  ['nǐhǎo', 'ni3 hao3'],
  ['Běijīng', 'Bei3 jing1'],
  ['Xī’ān', 'Xi1 an1'],
  ['xiān', 'xian1'],
  ['fǎngǎn', 'fan3 gan3'],
  ["fāng'àn", 'fang1 an4'],
  ['xièxie', 'xie4 xie5'],
  ['yìdiǎnr', 'yi4 dian3 r5'],
  ['nǚ’ér', 'nü3 er2'],
  ['gèrén', 'ge4 ren2'],
  ['lu:4se4', 'lü4 se4'],
  ['jv4', 'ju4'],
  ['wan2 r5', 'wan2 r5'],
  ['ma0', 'ma5'],
  ['ǹg', 'ng4'],
  ['hello', null],
  ['ni33', null],
  ['', null],
])('%s is read as %s', (text, numbered) => {
  expect(numberedPinyin(text)).toBe(numbered);
});

test('a known length settles a split that lacks its apostrophe', () => {
  expect(numberedPinyin('píao', 2)).toBe('pi2 ao5');
  expect(numberedPinyin('hǎo', 4)).toBeNull();
});

test('reading undoes marking', () => {
  const syllable = fc.tuple(fc.constantFrom(...SYLLABLES), fc.integer({ min: 1, max: 5 }));
  const word = fc.array(
    syllable.filter(([letters]) => letters !== 'ê').map((parts) => parts.join('')),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(word, (syllables) => {
      expect(numberedPinyin(markedPinyin(syllables.join(' ')))).toBe(syllables.join(' '));
    }),
    { seed: 1, numRuns: 500 },
  );
});
