import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_SNAPSHOT, snapshotWith, type Snapshot, type StudyRecord } from '../records';
import { cardAt, NOW, snapshotOf } from '../test-support/records';
import {
  addToPack,
  deletePack,
  namePack,
  ownPacks,
  PackNameError,
  removeFromPack,
  savedByPack,
  sentenceOf,
  unsavedSubjects,
} from '.';

type Edit = (snapshot: Snapshot) => StudyRecord[];

const edited = (start: Snapshot, ...edits: Edit[]) => edits.reduce((now, edit) => snapshotWith(now, edit(now)), start);
const create =
  (id: string, name = id): Edit =>
  (now) => [namePack(now, { id, name }, ['Saved from reading'], NOW)];
const add =
  (id: string, glyphs: string): Edit =>
  (now) =>
    addToPack(
      now,
      id,
      [...glyphs].map((subjectId) => ({ subjectId })),
      NOW,
    );
const discard =
  (id: string): Edit =>
  (now) =>
    deletePack(now, id, NOW);

test('saving three characters makes three new recognise cards, and keeps their order', () => {
  const snapshot = edited(EMPTY_SNAPSHOT, add('reading', '猫狗猫鱼'));
  expect([...snapshot.cards.values()]).toMatchObject([...'猫狗鱼'].map((id) => ({ id: `${id}:recognise`, stage: 0 })));
  expect(savedByPack(snapshot).get('reading')).toEqual([...'猫狗鱼']);
});

test('saving touches no card that exists, and saving again changes nothing', () => {
  const card = cardAt('面', 4);
  const snapshot = edited(snapshotOf(card), add('reading', '面'));
  expect(snapshot.cards.get(card.id)).toBe(card);
  expect(add('reading', '面')(snapshot)).toEqual([]);
});

test('deleting a pack leaves unsaved only what no other pack holds, until it is saved again', () => {
  const snapshot = edited(EMPTY_SNAPSHOT, create('a'), create('b'), add('a', '龘鱻'), add('b', '鱻'), discard('a'));
  expect([...unsavedSubjects(snapshot)]).toEqual(['龘']);
  expect([...savedByPack(snapshot)]).toEqual([['b', ['鱻']]]);
  expect(unsavedSubjects(edited(snapshot, add('b', '龘'))).size).toBe(0);
});

test('a phrase keeps its sentence and its own meaning through a removal, and a sentence too long is left out', () => {
  const subjectId = '多少钱|多少錢|duo1 shao5 qian2';
  const sentence = { simplified: '这个多少钱？', traditional: '這個多少錢？' };
  const own = { pinyin: null, meaning: 'How much is it?' };
  const snapshot = edited(
    EMPTY_SNAPSHOT,
    (now) => addToPack(now, 'reading', [{ subjectId, sentence, own }], NOW),
    (now) => removeFromPack(now, 'reading', [subjectId], NOW),
    (now) => addToPack(now, 'reading', [{ subjectId, sentence: { ...sentence, simplified: '钱'.repeat(151) } }], NOW),
  );
  expect(sentenceOf(snapshot, subjectId)).toEqual(sentence);
  expect(snapshot.ownEntries.get(subjectId)).toMatchObject(own);
});

test('what another device added to a deleted pack is not listed', () => {
  expect(savedByPack(edited(EMPTY_SNAPSHOT, create('a'), discard('a'), add('a', '好'))).size).toBe(0);
});

const withFood = edited(EMPTY_SNAPSHOT, create('food', 'Café Straße'), create('old', 'Old'), discard('old'));

test.each([
  ['', 'empty'],
  [' \u3000 ', 'empty'],
  ['\u200b', 'empty'],
  ['x'.repeat(41), 'tooLong'],
  ['a\0b', 'unprintable'],
  [' CAFE\u0301  STRASSE ', 'taken'],
  ['saved from reading', 'taken'],
] as const)('the name %j is refused as %s', (name, fault) => {
  expect(() => create('new', name)(withFood)).toThrow(new PackNameError(fault));
});

test.each([
  ['new', '  Old ', 'Old'],
  ['new', '𠮷'.repeat(40), '𠮷'.repeat(40)],
  ['food', 'café straße', 'café straße'],
])('the pack %s can be named %j', (id, typed, name) => {
  expect(create(id, typed)(withFood)).toMatchObject([{ id, name }]);
});

const syncedPacks = (names: string[]) =>
  names.map((name, at): StudyRecord => ({ type: 'pack', id: `p${at}`, name, updatedAt: NOW, deleted: false }));
const namesOf = (records: StudyRecord[]) => ownPacks(snapshotOf(...records).packs).map(({ name }) => name);

test('packs that got one name on two devices are told apart, and the shown name is taken', () => {
  const records = syncedPacks(['Food', 'food', 'Food (2)']);
  expect(namesOf(records)).toEqual(['Food', 'Food (2)', 'food (3)']);
  expect(() => create('new', 'Food (3)')(snapshotOf(...records))).toThrow(PackNameError);
});

test('whatever packs arrive in whatever order, they get the same names, each of which could be typed', () => {
  const name = fc.constantFrom('a', 'A', 'a (2)', 'a (3)', '𠀀'.repeat(40), `${'𠀀'.repeat(36)} (2)`);
  const holds = fc.property(fc.array(name), (names) => {
    const records = syncedPacks(names);
    expect(namesOf([...records].reverse())).toEqual(namesOf(records));
    const retyped = edited(EMPTY_SNAPSHOT, ...namesOf(records).map((shown, at) => create(`p${at}`, shown)));
    expect(retyped.packs.size).toBe(names.length);
  });
  fc.assert(holds, { seed: 7 });
});
