import { addDays, utcDayOf } from '../days';
import { mergeRecord, sameRecord, type ReviewLog, type StudyRecord } from '../records';
import { Archive } from './archive';
import type { Bucket } from './bucket';
import { prepareStorage } from './format';
import { Journal } from './journal';
import type { KeyValue } from './key-value';
import { bucketOf, holdsReviewLogs, reviewLogBucket } from './layout';
import { SetAside } from './set-aside';

const JOURNAL_ENTRIES_BEFORE_FOLDING = 50;

/** A record with the bucket that it belongs in. */
type Placed = readonly [StudyRecord, Bucket];

const wins = ([record, bucket]: Placed) => {
  const held = bucket.get(record.id);
  return mergeRecord(held, record) !== held;
};

/** The journal and the archive as one set of records. Its methods must be called one at a time. */
export class Ledger {
  private readonly setAside: SetAside;
  private readonly journal: Journal;
  private readonly archive: Archive;

  private constructor(keyValue: KeyValue, keys: readonly string[]) {
    this.setAside = new SetAside(keyValue, keys);
    this.journal = new Journal(keyValue, keys);
    this.archive = new Archive(keyValue, this.setAside, keys);
  }

  static async open(keyValue: KeyValue): Promise<Ledger> {
    const ledger = new Ledger(keyValue, await prepareStorage(keyValue));
    const journaled = await ledger.place(await ledger.journal.read(ledger.setAside));
    for (const [record, bucket] of journaled) bucket.put(mergeRecord(bucket.get(record.id), record), true);
    return ledger;
  }

  get damagedValues(): number {
    return this.setAside.found;
  }

  /** Stores local changes in the journal, and only then takes them in. Resolves with those that changed anything. */
  async commit(records: readonly StudyRecord[]): Promise<StudyRecord[]> {
    const winners = (await this.place(records)).filter(wins);
    const changed = winners.map(([record]) => record);
    if (changed.length > 0) await this.journal.append(changed);
    for (const [record, bucket] of winners) bucket.put(record, true);
    return changed;
  }

  /** Takes in records from elsewhere, in memory until `fold`. Resolves with those that changed anything. */
  async absorb(
    records: readonly StudyRecord[],
    isUnsent: boolean,
    overrules: (record: StudyRecord) => boolean = () => false,
  ): Promise<StudyRecord[]> {
    const winners = (await this.place(records)).filter((placed) => overrules(placed[0]) || wins(placed));
    for (const [record, bucket] of winners) bucket.put(record, isUnsent);
    return winners.map(([record]) => record);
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

  async records({ withReviewLogs }: { withReviewLogs: boolean }): Promise<StudyRecord[]> {
    const names = this.archive.bucketNames().filter((name) => withReviewLogs || !holdsReviewLogs(name));
    return (await this.archive.openAll(names)).flatMap((bucket) => bucket.records());
  }

  async reviewLogsBetween(from: number, until: number): Promise<ReviewLog[]> {
    const names = [];
    for (let day = utcDayOf(from); day <= utcDayOf(until); day = addDays(day, 1)) names.push(reviewLogBucket(day));
    return (await this.archive.openAll(names))
      .flatMap((bucket) => bucket.records())
      .filter((record) => record.type === 'reviewLog')
      .filter(({ reviewedAt }) => reviewedAt >= from && reviewedAt < until);
  }

  async unsent(limit: number): Promise<StudyRecord[]> {
    let found: StudyRecord[] = [];
    for (const name of this.archive.markedBucketNames()) {
      if (found.length >= limit) break;
      found = found.concat((await this.archive.open(name)).unsent(limit - found.length));
    }
    return found;
  }

  async acknowledge(records: readonly StudyRecord[]): Promise<void> {
    for (const [record, bucket] of await this.place(records)) {
      const held = bucket.get(record.id);
      if (held && sameRecord(held, record)) bucket.mark(record.id, false);
    }
    await this.fold();
  }

  async markAllUnsent(): Promise<void> {
    await this.fold();
    await this.archive.markAllUnsent();
  }

  private async place(records: readonly StudyRecord[]): Promise<Placed[]> {
    const names = records.map(bucketOf);
    const buckets = await this.archive.openAll([...new Set(names)]);
    const byName = Object.fromEntries(buckets.map((bucket) => [bucket.name, bucket]));
    return records.map((record, index) => [record, byName[names[index]]]);
  }
}
