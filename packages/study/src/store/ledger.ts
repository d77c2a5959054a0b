import { chunksOf, eachBatch } from '../batches';
import { addDays, utcDayOf } from '../days';
import { isOfType, mergeRecord, sameRecord, type AnyRecord, type ReviewLog } from '../records';
import { Archive } from './archive';
import type { Bucket } from './bucket';
import { prepareStorage } from './format';
import { Journal } from './journal';
import type { KeyValue } from './key-value';
import { bucketOf, holdsReviewLogs, reviewLogBucket } from './layout';
import type { SetAside } from './set-aside';

const JOURNAL_ENTRIES_BEFORE_FOLDING = 50;
const DAYS_OF_LOGS_PER_BATCH = 10;

/** A record with the bucket that it belongs in. */
type Placed = readonly [AnyRecord, Bucket];

const wins = ([record, bucket]: Placed) => {
  const held = bucket.get(record.id);
  return mergeRecord(held, record) !== held;
};

const isHeld = ([record, bucket]: Placed) => {
  const held = bucket.get(record.id);
  return held !== undefined && sameRecord(held, record);
};

/** What to hold of a record that arrives, and whether the server still needs it. Null leaves things as they are. */
export type Intake = (
  incoming: AnyRecord,
  held: AnyRecord | undefined,
  isHeldUnsent: boolean,
) => { record: AnyRecord; isUnsent: boolean } | null;

/** The journal and the archive as one set of records. Its methods must be called one at a time. */
export class Ledger {
  private readonly journal: Journal;
  private readonly archive: Archive;

  private constructor(
    keyValue: KeyValue,
    keys: readonly string[],
    private readonly setAside: SetAside,
  ) {
    this.journal = new Journal(keyValue, keys);
    this.archive = new Archive(keyValue, this.setAside, keys);
  }

  static async open(keyValue: KeyValue): Promise<Ledger> {
    const { keys, setAside } = await prepareStorage(keyValue);
    const ledger = new Ledger(keyValue, keys, setAside);
    const journaled = await ledger.place(await ledger.journal.read(ledger.setAside));
    for (const [record, bucket] of journaled) bucket.put(mergeRecord(bucket.get(record.id), record), true);
    return ledger;
  }

  get damagedValues(): number {
    return this.setAside.found;
  }

  /** Stores local changes in the journal, and only then takes them in. Resolves with those that changed anything. */
  async commit(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
    const winners = (await this.place(records)).filter(wins);
    const changed = winners.map(([record]) => record);
    if (changed.length > 0) await this.journal.append(changed);
    for (const [record, bucket] of winners) bucket.put(record, true);
    return changed;
  }

  /** Takes in records from elsewhere, in memory until `fold`. Resolves with those that changed anything. */
  async absorb(records: readonly AnyRecord[], intake: Intake): Promise<AnyRecord[]> {
    return (await this.place(records)).flatMap(([incoming, bucket]) => {
      const taken = intake(incoming, bucket.get(incoming.id), bucket.isUnsent(incoming.id));
      if (taken) bucket.put(taken.record, taken.isUnsent);
      return taken ? [taken.record] : [];
    });
  }

  /** Those of `records` that are held just as they are. */
  async holding(records: readonly AnyRecord[]): Promise<AnyRecord[]> {
    return (await this.place(records)).filter(isHeld).map(([record]) => record);
  }

  /** Writes the changed pages, after which the journal has nothing to add. */
  async fold(): Promise<void> {
    await this.archive.write();
    await this.journal.clear();
  }

  /** Upkeep between tasks. */
  async tidy(): Promise<void> {
    if (this.journal.length >= JOURNAL_ENTRIES_BEFORE_FOLDING || this.setAside.isWaiting) await this.fold();
    this.archive.closeIdleBuckets();
  }

  async records({ withReviewLogs }: { withReviewLogs: boolean }): Promise<AnyRecord[]> {
    const names = this.archive.bucketNames();
    const logDays = withReviewLogs ? chunksOf(names.filter(holdsReviewLogs), DAYS_OF_LOGS_PER_BATCH) : [];
    const found: AnyRecord[][] = [];
    await eachBatch([names.filter((name) => !holdsReviewLogs(name)), ...logDays], async (batch) => {
      for (const bucket of await this.archive.openAll(batch)) found.push(bucket.records());
    });
    return found.flat();
  }

  async reviewLogsBetween(from: number, until: number): Promise<ReviewLog[]> {
    const names = [];
    for (let day = utcDayOf(from); day <= utcDayOf(until); day = addDays(day, 1)) names.push(reviewLogBucket(day));
    return (await this.archive.openAll(names))
      .flatMap((bucket) => bucket.records())
      .filter((record) => isOfType(record, 'reviewLog'))
      .filter(({ reviewedAt }) => reviewedAt >= from && reviewedAt < until);
  }

  async unsent(limit: number): Promise<AnyRecord[]> {
    let found: AnyRecord[] = [];
    for (const name of this.archive.markedBucketNames()) {
      if (found.length >= limit) break;
      found = found.concat((await this.archive.open(name)).unsent(limit - found.length));
    }
    return found;
  }

  async acknowledge(records: readonly AnyRecord[]): Promise<void> {
    for (const [{ id }, bucket] of (await this.place(records)).filter(isHeld)) bucket.mark(id, false);
    await this.fold();
  }

  async markAllUnsent(): Promise<void> {
    await this.fold();
    await this.archive.markAllUnsent();
  }

  private async place(records: readonly AnyRecord[]): Promise<Placed[]> {
    const names = records.map(bucketOf);
    const buckets = await this.archive.openAll([...new Set(names)]);
    const byName = Object.fromEntries(buckets.map((bucket) => [bucket.name, bucket]));
    return records.map((record, index) => [record, byName[names[index]]]);
  }
}
