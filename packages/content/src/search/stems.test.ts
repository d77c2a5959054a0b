import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIKENESS, likeness } from './likeness';
import { stemsOf } from './stems';

const forms = {
  usSpellings: new Map([['colour', 'color']]),
  irregularForms: new Map([
    ['ran', ['run']],
    ['lost', ['lose']],
    ['teeth', ['tooth']],
    ['left', ['leave']],
  ]),
};
const likenessOf = (asked, wording) => likeness(stemsOf(asked, forms), stemsOf(wording, forms));

test.each([
  ["I can't afford it", 'I cannot afford it'],
  ['ran out of batteries', 'to run out of battery'],
  ['running late', 'run late'],
  ['charging my phone', "charge one's phone"],
  ['brushed your teeth', "to brush one's teeth"],
  ['picked someone up', 'pick up'],
  ['stopped studying', 'stop studies'],
  ['making plans', 'make planning'],
  ['tried', 'try'],
  ['goes', 'go'],
  ['the colour', 'a color'],
])('"%s" and "%s" have the same stems', (a, b) => {
  expect(stemsOf(a, forms)).toEqual(stemsOf(b, forms));
});

test.each([
  ['turn left', 'turn leave'],
  ['thing', 'the'],
  ['need', 'ne'],
  ['care', 'car'],
  ['note', 'not'],
  ['hating', 'hat'],
])('"%s" and "%s" have not', (a, b) => {
  expect(stemsOf(a, forms)).not.toEqual(stemsOf(b, forms));
});

test('a pronoun or a tense hardly matters, but a negation or another noun does', () => {
  expect(likenessOf("I've lost my passport", "lose one's passport")).toBeGreaterThan(LIKENESS.least);
  expect(likenessOf('I lost my passport', "I've lost my passport")).toBeGreaterThan(LIKENESS.same);
  expect(likenessOf('I can afford it', "I can't afford it")).toBeLessThan(LIKENESS.same);
  expect(likenessOf('renew my visa', 'renew my lease')).toBeLessThan(LIKENESS.same);
  expect(likenessOf('sore throat', 'bus stop')).toBe(0);
});

test('likeness lies between 0 and 1, and is 1 for a text and itself', () => {
  const stems = fc.uniqueArray(fc.constantFrom('i', 'not', 'go', 'bus', 'be', 'where', 'pay'), { minLength: 1 });
  const holds = fc.property(stems, stems, stems, (asked, wording, related) => {
    expect(likeness(asked, asked)).toBeCloseTo(1);
    expect(likeness(asked, wording, related)).toBeGreaterThanOrEqual(0);
    expect(likeness(asked, wording, related)).toBeLessThanOrEqual(1 + 1e-9);
  });
  fc.assert(holds, { seed: 1 });
});
