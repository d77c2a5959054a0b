import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newCard } from '../review';
import { anyRecord, cardAt, inKeyOrder, NOW, PROFILE } from '../test-support/records';
import { editedAt, mergeRecord, mergeRecords, studyRecordSchema, type StudyRecord } from '.';

const merged = (...lists: StudyRecord[][]) => inKeyOrder(mergeRecords(lists.flat()));

test('merging is commutative, associative and idempotent', () => {
  const records = fc.array(anyRecord, { maxLength: 12 });
  fc.assert(
    fc.property(records, records, records, (a, b, c) => {
      expect(merged(a, b)).toEqual(merged(b, a));
      expect(merged(merged(a, b), c)).toEqual(merged(a, merged(b, c)));
      expect(merged(a, a)).toEqual(merged(a));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test.each([
  ['the later edit', cardAt('好', 5, { updatedAt: NOW }), cardAt('好', 1, { updatedAt: NOW + 1 })],
  ['a reviewed card over a newer one that never was', newCard('好', 'recognise', NOW + 5000), cardAt('好', 4)],
  ['a deletion at the same instant', cardAt('好', 2), cardAt('好', 2, { deleted: true })],
])('%s wins', (_name, loser, winner) => {
  expect(mergeRecord(loser, winner)).toBe(winner);
  expect(mergeRecord(winner, loser)).toBe(winner);
});

test('the order of fields decides nothing', () => {
  const reordered = Object.fromEntries(Object.entries(PROFILE).reverse()) as typeof PROFILE;
  expect(mergeRecord(PROFILE, reordered)).toBe(PROFILE);
  expect(mergeRecord(reordered, PROFILE)).toBe(reordered);
});

test('an edit beats its predecessor when the clock has gone back', () => {
  expect(editedAt({ updatedAt: NOW }, NOW - 5000)).toBe(NOW + 1);
  expect(editedAt({ updatedAt: NOW }, NOW + 5000)).toBe(NOW + 5000);
});

const pack = { type: 'pack', id: 'p', name: 'Food', updatedAt: NOW, deleted: false };

test.each([
  ['an unknown type', { ...pack, type: 'note' }],
  ['a card whose id is another card’s', { ...cardAt('好', 1), id: '坏:recognise' }],
  ['stage 7', cardAt('好', 7)],
  ['a word for a character', cardAt('你好', 1)],
  ['a goal of 9', { ...PROFILE, dailyGoal: 9 }],
  ['a time that no date can hold', { ...pack, updatedAt: 9e15 }],
  ['a NUL in a name', { ...pack, name: 'a\0b' }],
  ['half a surrogate pair', { ...pack, name: '\ud840' }],
])('a record with %s is not valid', (_name, record) => {
  expect(studyRecordSchema.safeParse(record).success).toBe(false);
});

test('a character outside the basic plane is one character', () => {
  expect(studyRecordSchema.safeParse(cardAt('𠮷', 1)).success).toBe(true);
});
