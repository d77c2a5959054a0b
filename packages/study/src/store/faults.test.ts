import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../days';
import { GRADES, type ReviewLog, type StudyRecord } from '../records';
import { answerCard, startSession } from '../review';
import { atEveryWrite } from '../test-support/failing-storage';
import { cardAt, inKeyOrder, logAt, NOW, nthGlyph, SETTINGS } from '../test-support/records';
import { memoryKeyValue, NewerStorageError, openStudyStore, type KeyValue, type StudyStore } from '.';

const opened = (values: Map<string, string>) => openStudyStore(memoryKeyValue(values));

async function storageWith(records: StudyRecord[]): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  await (await opened(values)).mergeRemote(records);
  return values;
}

describe('a review session that is long enough to fold the journal into the pages', () => {
  const queue = Array.from({ length: 56 }, (_, index) => cardAt(nthGlyph(index), 1 + (index % 5)));
  const grades = fc.sample(fc.constantFrom(...GRADES), { seed: 8, numRuns: queue.length });

  /** Resolves with the answers that were acknowledged. They span three days, and so three pages of logs. */
  async function review(keyValue: KeyValue, attemptsEach: number): Promise<ReviewLog[]> {
    const store = await openStudyStore(keyValue);
    const answers: ReviewLog[] = [];
    for (const [index, grade] of grades.entries()) {
      const session = { ...startSession('s', queue), answers, gradesGiven: index };
      for (let attempt = 0; attempt < attemptsEach && answers.length === index; attempt++) {
        const records = answerCard(store.snapshot(), session, grade, NOW + index * HOUR_MS + attempt).records;
        await store
          .update(() => records)
          .then(
            () => answers.push(records[1]),
            () => undefined,
          );
      }
      if (answers.length === index) break;
    }
    return answers;
  }

  /** Each card has moved exactly as its one log says, or not at all, and all that moved awaits sync. */
  async function expectAppliedOnce(store: StudyStore): Promise<ReviewLog[]> {
    const records = await store.allRecords();
    const logs = records.filter((record) => record.type === 'reviewLog').sort((a, b) => a.reviewedAt - b.reviewedAt);
    expect(logs.map(({ cardId, stageBefore }) => [cardId, stageBefore])).toEqual(
      queue.slice(0, logs.length).map(({ id, stage }) => [id, stage]),
    );
    const cards = queue.map(({ id }) => store.snapshot().cards.get(id));
    expect(cards.map((card) => [card?.stage, card?.lapses])).toEqual(
      queue.map(({ stage }, index) => [logs[index]?.stageAfter ?? stage, Number(logs[index]?.grade === 'again')]),
    );
    const sessions = store.snapshot().sessionLogs.length;
    expect(sessions).toBe(Number(logs.length === queue.length));
    expect(await store.unsent(Infinity)).toHaveLength(2 * logs.length + sessions);
    return logs;
  }

  test.each([false, true])('is killed at every write in turn (the write lands: %s)', async (lands) => {
    const writes = await atEveryWrite(await storageWith(queue), { lands, isFatal: true }, async (failing, healthy) => {
      const acknowledged = await review(failing, 1);
      const found = await expectAppliedOnce(await openStudyStore(healthy));
      expect(found.slice(0, acknowledged.length)).toEqual(acknowledged);
      expect(found.length - acknowledged.length).toBeLessThanOrEqual(Number(lands));
    });
    expect(writes).toBeGreaterThan(2 * queue.length);
  });

  test.each([false, true])('retries after every write fails in turn (the write lands: %s)', async (lands) => {
    await atEveryWrite(await storageWith(queue), { lands, isFatal: false }, async (failing, healthy) => {
      const acknowledged = await review(failing, 2);
      expect(acknowledged).toHaveLength(queue.length);
      expect(await expectAppliedOnce(await openStudyStore(healthy))).toEqual(acknowledged);
    });
  });
});

const RECORDS = [...SETTINGS, cardAt('一', 1), cardAt('二', 2), logAt('a', NOW)];
const KILLED = { lands: false, isFatal: true };
const ignore = () => undefined;

test('a reset that is cut short leaves everything or nothing', async () => {
  await atEveryWrite(await storageWith(RECORDS), KILLED, async (failing, healthy) => {
    await (await openStudyStore(failing)).reset().catch(ignore);
    expect([0, RECORDS.length]).toContain((await (await openStudyStore(healthy)).allRecords()).length);
  });
});

test('whatever an import that is cut short has stored awaits sync', async () => {
  await atEveryWrite(await storageWith([]), KILLED, async (failing, healthy) => {
    await (await openStudyStore(failing)).importRecords(RECORDS).catch(ignore);
    const store = await openStudyStore(healthy);
    expect(inKeyOrder(await store.unsent(RECORDS.length))).toEqual(inKeyOrder(await store.allRecords()));
  });
});

test.each([false, true])(
  'an import that runs out of space is taken back and never shown (the write lands: %s)',
  async (lands) => {
    const held = [cardAt('一', 5, { updatedAt: 1, startedAt: 1 }), cardAt('三', 1)];
    await atEveryWrite(await storageWith(held), { lands, isFatal: false }, async (failing, healthy) => {
      const store = await openStudyStore(failing);
      const before = store.snapshot();
      if (await store.importRecords(RECORDS).catch(ignore)) return;
      expect(store.snapshot()).toBe(before);
      for (const view of [store, await openStudyStore(healthy)]) expect(await view.allRecords()).toEqual(held);
    });
  },
);

test('of records from the server, the snapshot shows just those that were stored', async () => {
  await atEveryWrite(await storageWith([]), KILLED, async (failing, healthy) => {
    const store = await openStudyStore(failing);
    await store.mergeRemote(RECORDS).catch(ignore);
    const { cards, profile } = (await openStudyStore(healthy)).snapshot();
    expect(store.snapshot()).toMatchObject({ cards, profile });
  });
});

test('a record stays unsent until the server’s correction of it is stored', async () => {
  const [sent, other] = [cardAt('一', 2, { updatedAt: NOW + 1e10 }), cardAt('二', 1)];
  const values = new Map<string, string>();
  await (await opened(values)).importRecords([sent, other]);
  await atEveryWrite(values, KILLED, async (failing, healthy) => {
    await (await openStudyStore(failing)).acknowledge([sent], [cardAt('一', 3)]).catch(ignore);
    const store = await openStudyStore(healthy);
    if (store.snapshot().cards.get(sent.id)?.stage === 2) expect(await store.unsent(9)).toContainEqual(sent);
    expect(await store.unsent(9)).toContainEqual(other);
  });
});

test('a damaged record is set aside and the rest loads', async () => {
  const values = await storageWith(RECORDS);
  const damaged = values.get('records/card/main/0')!.replace('"stage":1', '"stage":"one"');
  values.set('records/card/main/0', damaged).set('changes/1', '[{"type":"car');
  const store = await opened(values);
  expect(inKeyOrder(await store.allRecords())).toEqual(inKeyOrder([...SETTINGS, cardAt('二', 2), logAt('a', NOW)]));
  expect(store.damagedValues()).toBe(2);
  expect([...values].filter(([key]) => key.startsWith('set-aside/'))).toEqual([
    ['set-aside/1/changes/1', '[{"type":"car'],
    ['set-aside/2/records/card/main/0', damaged],
  ]);
  expect((await opened(values)).damagedValues()).toBe(0);
});

test('a damaged value is never overwritten before its copy is stored', async () => {
  const values = (await storageWith(RECORDS)).set('records/card/main/0', '[{"ty');
  await atEveryWrite(values, { lands: false, isFatal: false }, async (failing, healthy) => {
    await (await openStudyStore(failing)).mergeRemote([cardAt('三', 3)]).catch(ignore);
    expect(await healthy.getMany(await healthy.keys())).toContain('[{"ty');
  });
});

test('records in a newer format are left untouched', async () => {
  const values = (await storageWith(RECORDS)).set('format', '3');
  const before = new Map(values);
  await expect(opened(values)).rejects.toBeInstanceOf(NewerStorageError);
  expect(values).toEqual(before);
});

test('a change that is not valid is refused whole', async () => {
  const store = await opened(new Map());
  await expect(store.update(() => [cardAt('一', 1), cardAt('二', 7)])).rejects.toThrow();
  expect(await store.allRecords()).toEqual([]);
});
