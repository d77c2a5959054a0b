import {
  EMPTY_SNAPSHOT,
  mergeRecords,
  snapshotWith,
  studyRecordSchema,
  type AnyRecord,
  type ReviewLog,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { beginReset } from './format';
import { importInto } from './import-records';
import { correcting, fromServer, type RemoteOptions } from './intake';
import type { KeyValue } from './key-value';
import { Ledger } from './ledger';
import { revertible } from './revertible';

/** The learner's records on one device. Calls run in the order in which they were made; a write is durable once it resolves. */
export interface StudyStore {
  snapshot(): Snapshot;
  /** Calls `listener` after each change of the snapshot. Returns a function that stops it. */
  subscribe(listener: () => void): () => void;
  /** Stores the records that `change` makes from the latest snapshot. If it rejects, the snapshot is as it was. */
  update(change: (snapshot: Snapshot) => readonly StudyRecord[]): Promise<void>;
  /** From `from` up to but not including `until`, undone ones too. Reads only those days. */
  reviewLogsBetween(from: number, until: number): Promise<ReviewLog[]>;
  allRecords(): Promise<AnyRecord[]>;
  /** Merges valid records as local changes. Resolves with how many were new or newer. A failure is taken back. */
  importRecords(records: readonly AnyRecord[]): Promise<number>;
  /** Empties the whole key-value store. */
  reset(): Promise<void>;
  /** How many stored values were found damaged and set aside since the store was opened. */
  damagedValues(): number;

  /** Records changed on this device that the server has not acknowledged. */
  unsent(limit: number): Promise<AnyRecord[]>;
  /**
   * Takes what `unsent` gave, and the server's versions of those that it didn't keep as they were. A record that has been
   * edited since stays unsent.
   */
  acknowledge(sent: readonly AnyRecord[], corrections?: readonly AnyRecord[]): Promise<void>;
  /** Merges valid records from the server. */
  mergeRemote(records: readonly AnyRecord[], options?: RemoteOptions): Promise<void>;
  markAllUnsent(): Promise<void>;
}

/** Rejects with `NewerStorageError` if a later version of the app wrote the records. */
export async function openStudyStore(storage: KeyValue): Promise<StudyStore> {
  const { keyValue, allOrNothing } = revertible(storage);
  const listeners = new Set<() => void>();
  let snapshot = EMPTY_SNAPSHOT;
  /** Null while it has to be read again from storage. */
  let ledger: Ledger | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();

  function publish(next: Snapshot): void {
    snapshot = next;
    for (const listener of [...listeners]) listener();
  }

  function publishChanged(changed: readonly AnyRecord[]): void {
    if (changed.length > 0) publish(snapshotWith(snapshot, changed));
  }

  async function load(): Promise<Ledger> {
    const opened = await Ledger.open(keyValue);
    const empty = { ...EMPTY_SNAPSHOT, reviewLogVersion: snapshot.reviewLogVersion + 1 };
    publish(snapshotWith(empty, await opened.records({ withReviewLogs: false })));
    return (ledger = opened);
  }

  function inTurn<Result>(task: (ledger: Ledger) => Promise<Result>): Promise<Result> {
    const result = lastTask.then(async () => task(ledger ?? (await load())));
    // The caller hears of a failed task. Failed upkeep loses nothing, and is tried again after the next task.
    lastTask = result.then(() => ledger?.tidy()).catch(() => undefined);
    return result;
  }

  /** Runs a task that changes the ledger before it writes, and publishes only what came to be stored. */
  async function absorbing(task: (changed: AnyRecord[]) => Promise<void>): Promise<number> {
    const changed: AnyRecord[] = [];
    try {
      await task(changed);
    } catch (error) {
      ledger = null;
      const reopened = await Ledger.open(keyValue);
      publishChanged(await reopened.holding(changed.filter(({ type }) => type !== 'reviewLog')));
      ledger = reopened;
      throw error;
    }
    publishChanged(changed);
    return changed.length;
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
        const changes = change(snapshot);
        for (const record of changes) studyRecordSchema.parse(record);
        publishChanged(await records.commit(mergeRecords(changes)));
      }),
    reviewLogsBetween: (from, until) => inTurn((records) => records.reviewLogsBetween(from, until)),
    allRecords: () => inTurn((records) => records.records({ withReviewLogs: true })),
    importRecords: (imported) =>
      inTurn(async (records) => {
        await records.fold();
        return absorbing((changed) => allOrNothing(() => importInto(records, imported, changed)));
      }),
    reset: () =>
      inTurn(async () => {
        await beginReset(keyValue);
        ledger = null;
        await load();
      }),
    damagedValues: () => ledger?.damagedValues ?? 0,
    unsent: (limit) => inTurn((records) => records.unsent(limit)),
    acknowledge: (sent, corrections = []) =>
      inTurn(async (records) => {
        await absorbing(async (changed) => {
          changed.push(...(await records.absorb(corrections, correcting(sent))));
          await records.acknowledge(sent);
        });
      }),
    mergeRemote: (remote, options = {}) =>
      inTurn(async (records) => {
        await absorbing(async (changed) => {
          changed.push(...(await records.absorb(remote, fromServer(options))));
          await records.fold();
        });
      }),
    markAllUnsent: () => inTurn((records) => records.markAllUnsent()),
  };
}
