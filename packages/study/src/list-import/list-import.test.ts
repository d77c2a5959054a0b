import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../days';
import { addToPack, ownPacks, savedByPack } from '../packs';
import { newCard } from '../records';
import { gradeCard } from '../review';
import { memoryKeyValue, openStudyStore, type StudyStore } from '../store';
import { nthGlyph } from '../test-support';
import { planListImport, undoListImport, type ImportedWord } from './list-import';
import { nearestStage } from './progress';

const NOW = 1_800_000_000_000;
let ids = 0;

async function bring(store: StudyStore, words: ImportedWord[], now = NOW) {
  const choices = { name: 'List', makesPacksOfGroups: true, takesProgress: true };
  const reserved = { names: ['HSK 1'], suffix: ' (imported)' };
  const plan = await planListImport(store.snapshot(), words, choices, { now, newId: () => `p${ids++}`, reserved });
  await store.importRecords(plan.records);
  return plan;
}

const word = (subjectId: string, days?: number, groups: string[] = []): ImportedWord => ({
  subjectId,
  groups,
  progress: days === undefined ? undefined : { interval: days * DAY_MS, dueAt: NOW - DAY_MS },
});
const cardOf = (store: StudyStore, subjectId: string) =>
  store.snapshot().cards.get(`${subjectId}:recognise`) ?? newCard(subjectId, 'recognise');
const grade = (store: StudyStore, subjectId: string, given: 'again' | 'easy', now: number) =>
  store.update(() => gradeCard(cardOf(store, subjectId), given, `log${ids++}`, now));

function seen(store: StudyStore) {
  const snapshot = store.snapshot();
  const byPack = savedByPack(snapshot);
  return {
    packs: Object.fromEntries(ownPacks(snapshot.packs).map(({ id, name }) => [name, byPack.get(id)])),
    stages: Object.fromEntries(
      [...snapshot.cards.values()].filter(({ stage }) => stage > 0).map(({ id, stage, dueAt }) => [id, [stage, dueAt]]),
    ),
    meanings: [...snapshot.ownEntries.values()].flatMap(({ meaning }) => meaning ?? []),
  };
}

test('an interval starts at the nearest stage', () => {
  const intervals = [0, 5 * HOUR_MS, ...[1, 2, 4, 10, 14, 30, 40, 900].map((days) => days * DAY_MS)];
  expect(intervals.map(nearestStage)).toEqual([1, 1, 2, 3, 3, 4, 5, 5, 6, 6]);
});

test('categories become packs with names that fit, in the list’s order', async () => {
  const store = await openStudyStore(memoryKeyValue());
  const long = `${'Book '.repeat(10)}Lesson 2`;
  await bring(store, [word('好', undefined, ['Food', 'hsk 1']), word('一', undefined, ['FOOD', long]), word('三')]);
  expect(seen(store).packs).toEqual({
    Food: ['好', '一'],
    'hsk 1 (imported)': ['好'],
    [`…${long.slice(-39)}`]: ['一'],
    List: ['三'],
  });
});

test('old cards fall due a few dozen a day, and the others keep their day', async () => {
  const store = await openStudyStore(memoryKeyValue());
  const old = Array.from({ length: 2100 }, (_, index) => word(nthGlyph(index), 1 + (index % 90)));
  await bring(store, [...old, { ...word('a|a|'), progress: { interval: 30 * DAY_MS, dueAt: NOW + 100.5 * DAY_MS } }]);
  const days = [...store.snapshot().cards.values()].map(({ dueAt }) => (dueAt - NOW) / DAY_MS);
  expect([0, 1, 59, 60, 100.5].map((day) => days.filter((due) => due === day).length)).toEqual([35, 35, 35, 0, 1]);
  expect(seen(store).packs.List.slice(0, -1)).toEqual(old.map(({ subjectId }) => subjectId));
});

test('what the learner does after an import outlives its undo, and a second import', async () => {
  const store = await openStudyStore(memoryKeyValue());
  const words = [word('好', 60), word('一', 60)];
  const done = await bring(store, words);
  await grade(store, '好', 'again', NOW + 5);
  expect((await bring(store, words, NOW + 6)).records).toEqual([]);
  await store.update((snapshot) => addToPack(snapshot, done.packs[0].id, [{ subjectId: '三' }], NOW + 7));
  await store.importRecords(await undoListImport(store.snapshot(), done, NOW + 8));
  expect([cardOf(store, '好').stage, cardOf(store, '一').stage, seen(store).packs]).toEqual([1, 0, { List: ['三'] }]);
});

test('an import lowers no stage, adds nothing the second time, and can be undone and done again', async () => {
  const row = fc.record({
    subjectId: fc.constantFrom('好', '一', '三', 'a|a|', 'b|b|'),
    groups: fc.subarray(['A', 'B']),
    own: fc.option(fc.record({ pinyin: fc.constant(null), meaning: fc.constantFrom('x', 'y') }), { nil: undefined }),
    progress: fc.option(
      fc.record({ interval: fc.nat(90).map((days) => days * DAY_MS), dueAt: fc.constantFrom(0, NOW + DAY_MS) }),
      { nil: undefined },
    ),
  });
  const property = fc.asyncProperty(fc.array(row), fc.array(row), async (earlier, words) => {
    const store = await openStudyStore(memoryKeyValue());
    await bring(store, earlier, NOW - 1000);
    await grade(store, '好', 'easy', NOW - 500);
    const before = seen(store);
    const done = await bring(store, words);
    const after = seen(store);
    for (const [id, [stage]] of Object.entries(before.stages))
      expect(after.stages[id][0]).toBeGreaterThanOrEqual(stage);
    expect((await bring(store, words, NOW + 1)).records).toEqual([]);
    await store.importRecords(await undoListImport(store.snapshot(), done, NOW));
    expect(seen(store)).toEqual(before);
    await bring(store, words);
    expect(seen(store)).toEqual(after);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
