import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readBackup } from '../backup';
import { recordKey } from '../records';
import { inKeyOrder } from '../test-support/records';
import { memoryKeyValue, openStudyStore } from '.';

// Learners' devices hold data like these two samples. They are never edited or made again.
const sample = (name: string) => readFileSync(new URL(`../test-support/fixtures/${name}`, import.meta.url), 'utf8');

const openSample = () =>
  openStudyStore(memoryKeyValue(new Map(Object.entries<string>(JSON.parse(sample('storage-format-1.json'))))));

test('storage of format 1 opens, with its journal and what awaits sync', async () => {
  const store = await openSample();
  const { profile, cards, readingLogs, sessionLogs } = store.snapshot();
  expect(profile).toMatchObject({ script: 'traditional', startLevel: 2, dailyGoal: 30, timezone: 'Asia/Taipei' });
  expect(cards.get('面:recognise')).toMatchObject({ form: '麵', stage: 3, dueAt: Date.parse('2027-01-09T09:00:00Z') });
  expect(cards.get('𠮷:recognise')).toMatchObject({ deleted: true });
  expect([readingLogs.length, sessionLogs.length]).toEqual([1, 2]);
  expect((await store.unsent(100)).map(recordKey).sort()).toEqual([
    'card/猫:recognise',
    'card/面:recognise',
    'membership/reading:猫',
    'readingLog/8c03f5a1e97b6d20',
    'reviewLog/a7e94b2c60d1f835.1',
    'sessionLog/a7e94b2c60d1f835',
  ]);
  expect(store.damagedValues()).toBe(0);
});

test('an export of version 1 imports, and holds the same records', async () => {
  const text = sample('export-version-1.json');
  const records = await readBackup({ bytes: text.length, text: async () => text });
  expect(records).toHaveLength(15);
  expect(inKeyOrder(await (await openSample()).allRecords())).toEqual(inKeyOrder(records));
});
