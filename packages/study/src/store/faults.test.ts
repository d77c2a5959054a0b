import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../days';
import { GRADES, type ReviewLog, type StudyRecord } from '../records';
import { answerRecords, startSession } from '../review';
import { atEveryWrite } from '../test-support/failing-storage';
import { cardAt, inKeyOrder, logAt, NOW, nthGlyph, PROFILE } from '../test-support/records';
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
      const session = { ...startSession('s', queue), answers };
      for (let attempt = 0; attempt < attemptsEach && answers.length === index; attempt++) {
        const records = answerRecords(store.snapshot(), session, grade, NOW + index * HOUR_MS + attempt);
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

const RECORDS = [PROFILE, cardAt('一', 1), cardAt('二', 2), logAt('a', NOW)];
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
    expect(inKeyOrder(await store.unsent(10))).toEqual(inKeyOrder(await store.allRecords()));
  });
});

test('a damaged record is set aside and the rest loads', async () => {
  const values = await storageWith(RECORDS);
  const damaged = values.get('records/card/all/0')!.replace('"stage":1', '"stage":"one"');
  values.set('records/card/all/0', damaged).set('journal/1', '[{"type":"car');
  const store = await opened(values);
  expect(inKeyOrder(await store.allRecords())).toEqual(inKeyOrder([PROFILE, cardAt('二', 2), logAt('a', NOW)]));
  expect(store.damagedValues()).toBe(2);
  expect([...values].filter(([key]) => key.startsWith('set-aside/'))).toEqual([
    ['set-aside/1/journal/1', '[{"type":"car'],
    ['set-aside/2/records/card/all/0', damaged],
  ]);
  expect((await opened(values)).damagedValues()).toBe(0);
});

test('a damaged value is never overwritten before its copy is stored', async () => {
  const values = (await storageWith(RECORDS)).set('records/card/all/0', '[{"ty');
  await atEveryWrite(values, { lands: false, isFatal: false }, async (failing, healthy) => {
    await (await openStudyStore(failing)).mergeRemote([cardAt('三', 3)]).catch(ignore);
    expect(await healthy.getMany(await healthy.keys())).toContain('[{"ty');
  });
});

test('records in a newer format are left untouched', async () => {
  const values = (await storageWith(RECORDS)).set('format', '2');
  const before = new Map(values);
  await expect(opened(values)).rejects.toBeInstanceOf(NewerStorageError);
  expect(values).toEqual(before);
});

test('a change that is not valid is refused whole', async () => {
  const store = await opened(new Map());
  await expect(store.update(() => [cardAt('一', 1), cardAt('二', 7)])).rejects.toThrow();
  expect(await store.allRecords()).toEqual([]);
});
