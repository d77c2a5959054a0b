import { expect, test } from 'vitest';
import { closeness } from './syllable-closeness';

test.each([
  ['qing3', 'qing1', 'same'],
  ['jing1', 'qing1', 'rhyme'],
  ['cai1', 'qing1', 'drifted'],
  ['huang2', 'fang1', 'rhyme'],
  ['liu2', 'you3', 'rhyme'],
  ['gui4', 'wei4', 'rhyme'],
  ['ju4', 'yu2', 'rhyme'],
  ['ying1', 'jing1', 'rhyme'],
  ['po1', 'guo3', 'rhyme'],
  // The same letter is another vowel in each of these.
  ['ju4', 'gu3', 'drifted'],
  ['zhi1', 'ji1', 'drifted'],
  ['jie2', 'ge1', 'drifted'],
])('%s against %s: %s', (reading, head, grade) => {
  expect(closeness(reading, [head])).toBe(grade);
});

test('any reading of the head counts', () => {
  expect(closeness('zhang1', ['chang2', 'zhang3'])).toBe('same');
});
