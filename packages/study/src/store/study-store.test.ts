import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../days';
import { MAX_TAPPED_CHARACTERS, mergeRecord, recordKey, type StudyRecord } from '../records';
import { anyRecord, cardAt, inKeyOrder, logAt, NOW, LATER_RECORDS, nthGlyph, SETTINGS } from '../test-support/records';
import { gradeCard } from '../review';
import { memoryKeyValue, openStudyStore } from '.';

const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

test('any mix of edits, syncs and restarts ends with the merged records, and knows which are unsent', () => {
  const step = fc.tuple(
    fc.constantFrom('update', 'mergeRemote', 'send', 'markAllUnsent', 'restart'),
    fc.array(anyRecord, { maxLength: 4 }),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const keyValue = memoryKeyValue();
      let store = await openStudyStore(keyValue);
      const held = new Map<string, StudyRecord>();
      const unsent = new Set<string>();
      const take = (records: StudyRecord[], isLocal: boolean) => {
        for (const record of records) {
          const key = recordKey(record);
          if (mergeRecord(held.get(key), record) === held.get(key)) continue;
          held.set(key, record);
          unsent[isLocal ? 'add' : 'delete'](key);
        }
      };
      for (const [action, records] of steps) {
        if (action === 'restart') store = await openStudyStore(keyValue);
        else if (action === 'markAllUnsent') {
          await store.markAllUnsent();
          for (const key of held.keys()) unsent.add(key);
        } else if (action === 'send') {
          // The records are edits made while the request is on its way.
          const sent = await store.unsent(3);
          await store.update(() => records);
          await store.acknowledge(sent);
          for (const record of sent) unsent.delete(recordKey(record));
          take(records, true);
        } else {
          await (action === 'update' ? store.update(() => records) : store.mergeRemote(records));
          take(records, action !== 'mergeRemote');
        }
        expect(inKeyOrder(await store.allRecords())).toEqual(inKeyOrder([...held.values()]));
        expect((await store.unsent(Infinity)).map(recordKey).sort()).toEqual([...unsent].sort());
        const cards = [...held.values()].filter(({ type }) => type === 'card');
        expect(inKeyOrder([...store.snapshot().cards.values()])).toEqual(inKeyOrder(cards));
      }
    }),
    { seed: 8, numRuns: 150 },
  );
});

test('the account’s profile can replace a newer one, for good', async () => {
  const keyValue = memoryKeyValue();
  const store = await openStudyStore(keyValue);
  const ofAccount = { type: 'setting', id: 'dailyGoal', value: 50, updatedAt: 1 };
  await store.update(() => SETTINGS);
  await store.mergeRemote([ofAccount], { replaceProfile: true });
  expect((await openStudyStore(keyValue)).snapshot().profile).toMatchObject({ dailyGoal: 50 });
});

test('what a later version wrote lasts through an edit and a restart, and a setting that it widened has its default', async () => {
  const keyValue = memoryKeyValue();
  const store = await openStudyStore(keyValue);
  const script = { type: 'setting', id: 'script', value: 'both', updatedAt: NOW + 1 };
  await store.mergeRemote([...SETTINGS, script, ...LATER_RECORDS]);
  await store.update(({ cards }) => gradeCard(cards.get('学:recognise')!, 'good', 'log', NOW));
  const reopened = await openStudyStore(keyValue);
  const graded = expect.objectContaining({ stage: 3, ease: [2.5] });
  expect(await reopened.allRecords()).toEqual(expect.arrayContaining([script, LATER_RECORDS[0], graded]));
  expect([reopened.snapshot().profile?.script, reopened.damagedValues()]).toEqual(['simplified', 0]);
});

test.each([
  ['a card begun anew since', { startedAt: NOW }, 1, 6],
  ['a lapse since', { startedAt: 5, lapses: 1 }, 1, 1],
])('importing a card at stage 6 over %s', async (_name, fields, stage, expected) => {
  const store = await openStudyStore(memoryKeyValue());
  await store.update(() => [cardAt('我', stage, { ...fields, updatedAt: NOW })]);
  await store.importRecords([cardAt('我', 6, { startedAt: 5 })]);
  expect(await store.unsent(9)).toMatchObject([{ stage: expected }]);
  expect(store.snapshot().cards.get('我:recognise')?.updatedAt).toBeGreaterThanOrEqual(NOW);
});

test('changes that are made at once each see the one before', async () => {
  const store = await openStudyStore(memoryKeyValue());
  await Promise.all(times(5, () => store.update(({ cards }) => [cardAt(nthGlyph(cards.size), 1)])));
  expect(store.snapshot().cards.size).toBe(5);
});

test('opening and counting today’s reviews reads no older logs', async () => {
  const keyValue = memoryKeyValue();
  await (await openStudyStore(keyValue)).importRecords(times(400, (day) => logAt(`log-${day}`, NOW - day * DAY_MS)));
  const read: string[] = [];
  const store = await openStudyStore({ ...keyValue, getMany: (keys) => (read.push(...keys), keyValue.getMany(keys)) });
  expect(await store.reviewLogsBetween(NOW - DAY_MS + 1, NOW + 1)).toEqual([logAt('log-0', NOW)]);
  expect(read.filter((key) => key.startsWith('records/'))).toEqual([
    'records/reviewLog/2027-03-09/0',
    'records/reviewLog/2027-03-10/0',
  ]);
});

test('no value passes 1 MB, however many of the largest records share a day', async () => {
  const values = new Map<string, string>();
  const store = await openStudyStore(memoryKeyValue(values));
  const longId = (index: number) => String(index).padStart(64, '0');
  const tappedCharacterIds = times(MAX_TAPPED_CHARACTERS, (index) => String.fromCodePoint(0x20000 + index));
  const reading = { type: 'readingLog', passageId: '𠮷'.repeat(200), comprehension: 100, readAt: NOW } as const;
  const records = [
    ...times(6000, (index) => logAt(longId(index), NOW)),
    ...times(200, (index) => ({ ...reading, id: longId(index), tappedCharacterIds })),
  ];
  await store.importRecords(records);
  await store.update(() => times(6000, (index) => cardAt(nthGlyph(index), 1)));
  expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(await (await openStudyStore(memoryKeyValue(values))).allRecords()).toHaveLength(12_200);
});
