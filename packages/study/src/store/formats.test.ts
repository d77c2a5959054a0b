import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readBackup, writeBackup } from '../backup';
import { savedByPack, sentenceOf } from '../packs';
import { editProfile } from '../profile';
import { recordKey } from '../records';
import { atEveryWrite } from '../test-support/failing-storage';
import { inKeyOrder } from '../test-support/records';
import { otherSubject } from '../upgrade/other-forms';
import { memoryKeyValue, openStudyStore } from '.';

// Learners' devices hold data like these samples. They are never edited or made again.
const sample = (name: string) => readFileSync(new URL(`../test-support/fixtures/${name}`, import.meta.url), 'utf8');

const stored = (format: number) => new Map(Object.entries<string>(JSON.parse(sample(`storage-format-${format}.json`))));
const opened = (values: Map<string, string>) => openStudyStore(memoryKeyValue(values));

test('storage of format 1 opens whole, with its journal and what awaits sync', async () => {
  const store = await opened(stored(1));
  const { profile, entitlement, cards, readingLogs, sessionLogs } = store.snapshot();
  expect(profile).toMatchObject({ script: 'traditional', startLevel: 2, dailyGoal: 30, timezone: 'Asia/Taipei' });
  expect(profile).toMatchObject({ notation: 'pinyin', region: 'mainland' });
  expect(entitlement).toMatchObject({ plan: 'yearly' });
  expect([...cards.keys()].sort()).toEqual(['猫', '面', '面|麵|mian4', '𠮷'].map((id) => `${id}:recognise`).sort());
  for (const id of ['面:recognise', '面|麵|mian4:recognise']) {
    expect(cards.get(id)).toMatchObject({ stage: 3, dueAt: Date.parse('2027-01-09T09:00:00Z') });
  }
  expect(Object.fromEntries(savedByPack(store.snapshot()))).toEqual({
    '5f1c0a9e3b7d2c44': ['面', '面|麵|mian4'],
    reading: ['猫'],
  });
  expect([readingLogs.length, sessionLogs.length]).toEqual([1, 2]);
  expect((await store.unsent(100)).map(recordKey)).toEqual(
    expect.arrayContaining([
      'card/面:recognise',
      'membership/reading:猫',
      'readingLog/8c03f5a1e97b6d20',
      'reviewLog/a7e94b2c60d1f835.1',
      'sessionLog/a7e94b2c60d1f835',
    ]),
  );
  expect(store.damagedValues()).toBe(0);
});

test.each([false, true])('an upgrade that is killed at any write runs again (the write lands: %s)', async (lands) => {
  const values = stored(1);
  const whole = await opened(values);
  const writes = await atEveryWrite(stored(1), { lands, isFatal: true }, async (failing, healthy) => {
    await openStudyStore(failing).catch(() => undefined);
    const store = await openStudyStore(healthy);
    expect(inKeyOrder(await store.allRecords())).toEqual(inKeyOrder(await whole.allRecords()));
    expect(inKeyOrder(await store.unsent(100))).toEqual(inKeyOrder(await whole.unsent(100)));
    expect([...(await healthy.keys())].sort()).toEqual([...values.keys()].sort());
  });
  expect(writes).toBeGreaterThan(20);
});

test('an upgrade keeps a copy of a damaged value, and says so', async () => {
  const values = stored(1).set('records/card/all/1', '[{"type":"ca');
  const store = await opened(values);
  expect(values.get('set-aside/1/records/card/all/1')).toBe('[{"type":"ca');
  expect([store.snapshot().cards.size, store.damagedValues()]).toEqual([4, 1]);
});

test.each([
  ['发', '髮', '发|髮|fa4'],
  ['后', '后', '后|后|hou4'],
  ['只', '隻', '只|隻|zhi1'],
  ['发', '發', null],
  ['面', '面', null],
  ['猫', '猫', null],
  ['𠮷', null, null],
])('the card %s that remembers %s also becomes %s', (characterId, form, subjectId) => {
  expect(otherSubject(characterId, form)).toBe(subjectId);
});

test('zhuyin and Taiwan, chosen after an upgrade, are exported and outlast the import of an old export', async () => {
  const chosen = { notation: 'zhuyin', region: 'taiwan' } as const;
  const store = await opened(stored(1));
  await store.update((snapshot) => editProfile(snapshot, chosen, 1));
  const restored = await opened(new Map());
  for (const text of [await writeBackup(await store.allRecords(), 1), sample('export-version-1.json')]) {
    await restored.importRecords(await readBackup({ bytes: text.length, text: async () => text }));
    expect(restored.snapshot().profile).toMatchObject(chosen);
  }
});

test('storage of format 2 opens', async () => {
  const store = await opened(stored(2));
  const snapshot = store.snapshot();
  const word = '东西|東西|dong1 xi5';
  expect(snapshot.profile).toMatchObject({ script: 'traditional', dailyGoal: 40 });
  expect(snapshot.cards.get(`${word}:recognise`)).toMatchObject({ stage: 2 });
  expect(snapshot.cards.get('面|麵|mian4:recognise')).toMatchObject({ stage: 0 });
  expect(sentenceOf(snapshot, word)?.traditional).toBe('我去買東西。');
  expect([snapshot.ownEntries.size, snapshot.sessionLogs.length, store.damagedValues()]).toEqual([1, 0, 0]);
});

test.each([1, 2])('an export of version %i imports, and holds the same records', async (version) => {
  const text = sample(`export-version-${version}.json`);
  const records = await readBackup({ bytes: text.length, text: async () => text });
  const held = (await (await opened(stored(version))).allRecords()).filter(({ id }) => id !== 'accountId');
  expect(inKeyOrder(records)).toEqual(inKeyOrder(held));
});
