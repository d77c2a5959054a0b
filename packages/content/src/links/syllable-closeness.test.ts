import { expect, test } from 'vitest';
import { closeness, nearestReading } from './syllable-closeness';

test.each([
  ['qing3', 'qing1', 'same'],
  ['jing1', 'qing1', 'shift'],
  ['pang2', 'fang1', 'shift'],
  ['hen3', 'gen4', 'shift'],
  ['guan1', 'gan1', 'rhyme'],
  ['cai1', 'qing1', 'drifted'],
  ['huang2', 'fang1', 'rhyme'],
  ['liu2', 'you3', 'rhyme'],
  ['gui4', 'wei4', 'rhyme'],
  ['ju4', 'yu2', 'rhyme'],
  ['ying1', 'jing1', 'rhyme'],
  ['pin4', 'ping1', 'near'],
  ['lü4', 'lu4', 'near'],
  ['po1', 'guo3', 'rhyme'],
  // The same letter is another vowel in each of these.
  ['ju4', 'gu3', 'drifted'],
  ['zhi1', 'ji1', 'drifted'],
  ['jie2', 'ge1', 'drifted'],
])('%s against %s: %s', (reading, head, grade) => {
  expect(closeness(reading, head)).toBe(grade);
});

test('the nearest reading of a head is the one in the same tone, or else the same syllable', () => {
  expect(nearestReading('zhang1', ['chang2', 'zhang3'])).toBe('zhang3');
  expect(nearestReading('ji1', ['ji3', 'ji1'])).toBe('ji1');
});
