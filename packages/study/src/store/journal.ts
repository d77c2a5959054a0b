import { chunksOf } from '../batches';
import type { AnyRecord } from '../records';
import { decodeRecords } from './decode';
import type { KeyValue, KeyValueEntry } from './key-value';
import { JOURNAL, namesUnder } from './layout';
import type { SetAside } from './set-aside';

// Only saving very many subjects at once needs more than one entry.
const RECORDS_PER_ENTRY = 400;

/**
 * Each local change is first stored as one small value, so a card and its log are kept together or not at all.
 * Reading an entry twice does no harm, because it holds records to merge and not steps to repeat.
 */
export class Journal {
  private entries: string[];
  private next: number;

  constructor(
    private readonly keyValue: KeyValue,
    keys: readonly string[],
  ) {
    const names = namesUnder(JOURNAL, keys);
    this.entries = names.map((name) => JOURNAL + name);
    this.next = Math.max(0, ...names.map((name) => Number(name) || 0)) + 1;
  }

  get length(): number {
    return this.entries.length;
  }

  async read(setAside: SetAside): Promise<AnyRecord[]> {
    const values = await this.keyValue.getMany(this.entries);
    return values.flatMap((value, index) => {
      if (value === null) return [];
      const { records, damaged } = decodeRecords(value);
      if (damaged) setAside.add(this.entries[index], value);
      return records;
    });
  }

  /** After a failure the next change takes the same key, and so replaces whatever the failed write left there. */
  async append(records: readonly AnyRecord[]): Promise<void> {
    const entries = chunksOf(records, RECORDS_PER_ENTRY).map((chunk, index): KeyValueEntry => [
      JOURNAL + (this.next + index),
      JSON.stringify(chunk),
    ]);
    await this.keyValue.setMany(entries);
    this.next += entries.length;
    this.entries.push(...entries.map(([key]) => key));
  }

  async clear(): Promise<void> {
    if (this.entries.length === 0) return;
    await this.keyValue.removeMany(this.entries);
    this.entries = [];
  }
}
