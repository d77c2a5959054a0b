import { expect, test } from 'vitest';
import { markedPinyin } from './display';

test.each([
  ['ni3 hao3', 'nǐhǎo'],
  ['lü4 se4', 'lǜsè'],
  ['lüe4', 'lüè'],
  ['liu2 shui3', 'liúshuǐ'],
  ['gou3', 'gǒu'],
  ['xie4 xie5', 'xièxie'],
  ['Xi1 an1', 'Xī’ān'],
  ['Ou1 zhou1', 'Ōuzhōu'],
  ['wan2 r5', 'wánr'],
  ['Lu3 Xun4', 'Lǔ Xùn'],
  ['T xu4', 'T xù'],
  ['ng2', 'ńg'],
  ['yi1 , er4', 'yī, èr'],
  ['yi1 bu4 zuo4 , er4 bu4 xiu1', 'yī bù zuò, èr bù xiū'],
])('%s is shown as %s', (numbered, shown) => {
  expect(markedPinyin(numbered)).toBe(shown);
});
