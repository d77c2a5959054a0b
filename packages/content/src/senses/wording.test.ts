import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelledSenses } from './labels';
import { briefMeaning, everydaySenses, headline } from './wording';

test.each([
  ['(literary) to weep', 'to weep', 'literary'],
  ['ridgepole (old)', 'ridgepole', 'dated'],
  ['(Internet slang, figuratively) to lurk', '(figuratively) to lurk', 'slang'],
  ['(intensifier) damned', '(intensifier) damned', 'vulgar'],
  ['(slang) prostitute', 'prostitute', 'vulgar'],
  ['lewd; pornographic', 'lewd; pornographic', 'slang'],
  ['surname Li', 'surname Li', 'surname'],
  ['old (of people)', 'old (of people)', null],
  ['(of an old person) hale', '(of an old person) hale', null],
  ['sex; gender', 'sex; gender', null],
  ['vulgar; in poor taste', 'vulgar; in poor taste', null],
  ['pussy willow', 'pussy willow', null],
])('as a later sense, "%s" is "%s" with the label %s', (sense, text, label) => {
  expect(labelledSenses(['bird', sense])[1]).toEqual({ text, label });
});

test.each([
  [['(bound form) to walk', '(of food) soft', '(dialect) rude'], 'to walk; (of food) soft'],
  [['(completed action marker)'], 'completed action marker'],
  [['besides (used to exclude, as in "apart from him, nobody came")'], 'besides'],
  [['one', 'x'.repeat(80), 'three'], 'one'],
  [["classifier for sb's books"], "measure word for someone's books"],
  [['abbr. for Hangzhou 杭州 (Hángzhōu)'], 'short for Hangzhou'],
  [['abbr. for 北爱尔兰 (Běi Ài’ěrlán), Northern Ireland'], 'Northern Ireland'],
  [['to change', 'abbr. for 化学 (huàxué)'], 'to change'],
  [['used in 葡萄 (pútao) “grape”'], 'part of “grape”'],
  [['sunflower (Helianthus annuus)', 'horse (Chinese chess)'], 'sunflower; horse (Chinese chess)'],
  [['(archaic) shield', '(literary) spear'], '(literary) spear'],
  [['(colloquial) boobs'], 'a vulgar word'],
  [['condom'], 'condom'],
])('%j is "%s" on one line', (senses, meaning) => {
  expect(briefMeaning(senses)).toBe(meaning);
});

test('a headline keeps to what two dictionaries agree on, without Chinese', () => {
  expect(headline(['cat', '(coll.) modem'], 'cat')).toBe('cat');
  expect(headline(['cyanogen (CN)2'])).toBe('cyanogen');
  expect(headline(['prefix as in 第六 (dìliù)'])).toBe('prefix');
  expect(headline(['"roof" radical (Kangxi radical 40), occurring in 家, 定, 安 etc'])).toBe('"roof" radical');
});

test('whatever the senses, some are shown', () => {
  const pieces = fc.constantFrom(...'();, 字', 'old', 'to go', 'vulgar', 'used in ', 'abbr. for ');
  const holds = fc.property(fc.array(fc.string({ unit: pieces, minLength: 1 }), { minLength: 1 }), (senses) => {
    expect(everydaySenses(senses)).not.toHaveLength(0);
    expect(headline(senses)).not.toBe('');
  });
  fc.assert(holds, { seed: 7 });
});
