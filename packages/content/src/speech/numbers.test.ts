import fc from 'fast-check';
import { expect, test } from 'vitest';
import { numberPinyin, spellNumber } from './numbers';

test.each([
  ['|0|', '零'],
  ['|10|', '十'],
  ['|15|个', '十五'],
  ['|110|', '一百一十'],
  ['|105|', '一百零五'],
  ['|200|', '两百'],
  ['|1,010|', '一千零一十'],
  ['|2200|人', '两千二百'],
  ['|10050|', '一万零五十'],
  ['|120000|', '十二万'],
  ['|100,001,000|', '一亿零一千'],
  ['|3.14|', '三点一四'],
  ['|0.05|', '零点零五'],
  ['|007|', '零零七'],
  ['|05|月', '五'],
  ['|2|个', '两'],
  ['|2|万', '两'],
  ['第|2|个', '二'],
  ['|2|月', '二'],
  ['|2|。', '二'],
  ['|1998|年', '一九九八'],
  ['|2008|-2012年', '二零零八'],
  ['|1998|人', '一千九百九十八'],
  ['|5000|年', '五千'],
  ['|2|%', '百分之二'],
  ['|12.5|%', '百分之十二点五'],
  ['|20|-30%', '百分之二十'],
  ['20-|30|%', '三十'],
  ['20%-|30|%', '百分之三十'],
])('%s is said %s', (text, said) => {
  const [before, written, after] = text.split('|');
  expect(spellNumber(written, before, after)).toBe(said);
});

test('any run of digits has a reading for each of its characters', () => {
  const holds = fc.property(fc.stringMatching(/^\d{1,20}(\.\d{1,3})?$/), (written) => {
    expect(numberPinyin(spellNumber(written, '', '%'))).toMatch(/^[a-z]+[1-4]( [a-z]+[1-4])*$/);
  });
  fc.assert(holds, { seed: 7 });
});
