import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyRecord, cardAt, inKeyOrder, LATER_RECORDS, logAt, NOW } from '../test-support/records';
import { editedAt, mergeRecord, anyRecordSchema, mergeRecords, newCard, type StudyRecord } from '.';

const pack = { type: 'pack', id: 'p', name: 'Food', updatedAt: NOW, deleted: false };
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
  ['a reviewed card over one that was only saved', newCard('好', 'recognise'), cardAt('好', 4)],
  ['a deletion at the same instant', pack, { ...pack, deleted: true }],
  ['an undone log', logAt('a', NOW), { ...logAt('a', NOW), undone: true }],
])('%s wins', (_name, loser, winner) => {
  expect(mergeRecord(loser, winner)).toBe(winner);
  expect(mergeRecord(winner, loser)).toBe(winner);
});

test('the order of fields decides nothing', () => {
  const reordered = Object.fromEntries(Object.entries(pack).reverse()) as typeof pack;
  expect(mergeRecord(pack, reordered)).toBe(pack);
  expect(mergeRecord(reordered, pack)).toBe(reordered);
});

test('an edit beats its predecessor when the clock has gone back', () => {
  expect(editedAt({ updatedAt: NOW }, NOW - 5000)).toBe(NOW + 1);
  expect(editedAt({ updatedAt: NOW }, NOW + 5000)).toBe(NOW + 5000);
});

test.each([
  ['a type that is no name', { ...pack, type: '../note' }],
  ['a card whose id is another card’s', { ...cardAt('好', 1), id: '坏:recognise' }],
  ['stage 7', cardAt('好', 7)],
  ['a subject of 401 characters', cardAt('好'.repeat(401), 1)],
  ['20,000 characters', { ...pack, more: 'x'.repeat(20_000) }],
  ['a time that no date can hold', { ...pack, updatedAt: 9e15 }],
  ['a NUL in a name', { ...pack, name: 'a\0b' }],
  ['half a surrogate pair', { ...pack, name: '\ud840' }],
])('a record with %s is not valid', (_name, record) => {
  expect(anyRecordSchema.safeParse(record).success).toBe(false);
});

test('a type or field of a later version is valid, and stays as it is', () => {
  for (const record of LATER_RECORDS) expect(anyRecordSchema.parse(record)).toBe(record);
});
