import {
  EMPTY_SNAPSHOT,
  mergeRecords,
  snapshotWith,
  studyRecordSchema,
  type ReviewLog,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { beginReset } from './format';
import type { KeyValue } from './key-value';
import { Ledger } from './ledger';

/** The learner's records on one device. Calls run in the order in which they were made; a write is durable once it resolves. */
export interface StudyStore {
  snapshot(): Snapshot;
  /** Calls `listener` after each change of the snapshot. Returns a function that stops it. */
  subscribe(listener: () => void): () => void;
  /** Stores the records that `change` makes from the latest snapshot. If it rejects, the snapshot is as it was. */
  update(change: (snapshot: Snapshot) => readonly StudyRecord[]): Promise<void>;
  /** From `from` up to but not including `until`. Reads only those days. */
  reviewLogsBetween(from: number, until: number): Promise<ReviewLog[]>;
  allRecords(): Promise<StudyRecord[]>;
  /** Merges valid records as local changes. Resolves with how many were new or newer. */
  importRecords(records: readonly StudyRecord[]): Promise<number>;
  /** Empties the whole key-value store. */
  reset(): Promise<void>;
  /** How many stored values were found damaged and set aside since the store was opened. */
  damagedValues(): number;

  /** Records changed on this device that the server has not acknowledged. */
  unsent(limit: number): Promise<StudyRecord[]>;
  /** Takes what `unsent` gave. A record that has been edited since stays unsent. */
  acknowledge(records: readonly StudyRecord[]): Promise<void>;
  /** Merges valid records from the server. With `replaceProfile`, a profile among them wins whatever its age. */
  mergeRemote(records: readonly StudyRecord[], options?: { replaceProfile?: boolean }): Promise<void>;
  markAllUnsent(): Promise<void>;
}

/** Rejects with `NewerStorageError` if a later version of the app wrote the records. */
export async function openStudyStore(keyValue: KeyValue): Promise<StudyStore> {
  const listeners = new Set<() => void>();
  let snapshot = EMPTY_SNAPSHOT;
  /** Null while a reset is unfinished. */
  let ledger: Ledger | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  function publish(next: Snapshot): void {
    snapshot = next;
    for (const listener of [...listeners]) listener();
  }

  function publishChanged(changed: readonly StudyRecord[]): void {
    if (changed.length > 0) publish(snapshotWith(snapshot, changed));
  }

  async function load(): Promise<Ledger> {
    const opened = await Ledger.open(keyValue);
    publish(snapshotWith(EMPTY_SNAPSHOT, await opened.records({ withReviewLogs: false })));
    return (ledger = opened);
  }

  function inTurn<Result>(task: (ledger: Ledger) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(async () => task(ledger ?? (await load())));
    // The caller hears of a failed task. Failed upkeep loses nothing, and is tried again after the next task.
    lastTask = result.then(() => ledger?.tidy()).catch(() => undefined);
    return result;
  }

  await inTurn(async () => undefined);

  return {
    snapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    update: (change) =>
      inTurn(async (records) => {
        const valid = change(snapshot).map((record) => studyRecordSchema.parse(record));
        publishChanged(await records.commit(mergeRecords(valid)));
      }),
    reviewLogsBetween: (from, until) => inTurn((records) => records.reviewLogsBetween(from, until)),
    allRecords: () => inTurn((records) => records.records({ withReviewLogs: true })),
    importRecords: (imported) =>
      inTurn(async (records) => {
        const changed = await records.absorb(mergeRecords(imported), true);
        await records.fold().finally(() => publishChanged(changed));
        return changed.length;
      }),
    reset: () =>
      inTurn(async () => {
        await beginReset(keyValue);
        ledger = null;
        await load();
      }),
    damagedValues: () => ledger?.damagedValues ?? 0,
    unsent: (limit) => inTurn((records) => records.unsent(limit)),
    acknowledge: (sent) => inTurn((records) => records.acknowledge(sent)),
    mergeRemote: (remote, { replaceProfile = false } = {}) =>
      inTurn(async (records) => {
        const overrules = ({ type }: StudyRecord) => replaceProfile && type === 'profile';
        const changed = await records.absorb(mergeRecords(remote), false, overrules);
        await records.fold().finally(() => publishChanged(changed));
      }),
    markAllUnsent: () => inTurn((records) => records.markAllUnsent()),
  };
}
