import type { AnyRecord } from '../records';
import { decodeList } from './decode';

/** The mark of a page of which the server has nothing. A guest's pages all carry it. */
export const ALL_UNSENT = 'all';

/** The records of one stored value, and which of them the server has not acknowledged. */
export class Page {
  readonly records = new Map<string, AnyRecord>();
  readonly unsent: Set<string>;
  recordsChanged = false;
  /** Whether records have been marked as unsent, or as sent, since it was written. */
  markGrew = false;
  markShrank = false;

  /** `mark` is what `encodeMark` gave. One that can't be read counts as all unsent, since sending twice is harmless. */
  constructor(
    readonly name: string,
    records: readonly AnyRecord[] = [],
    mark: string | null = null,
  ) {
    for (const record of records) this.records.set(record.id, record);
    const marked = mark === ALL_UNSENT ? null : decodeList(mark ?? '[]');
    const ids = records.map(({ id }) => id);
    const listed = marked && new Set(marked);
    this.unsent = new Set(listed ? ids.filter((id) => listed.has(id)) : ids);
  }

  get changed(): boolean {
    return this.recordsChanged || this.markGrew || this.markShrank;
  }

  put(record: AnyRecord, isUnsent: boolean): void {
    this.records.set(record.id, record);
    this.recordsChanged = true;
    this.mark(record.id, isUnsent);
  }

  mark(id: string, isUnsent: boolean): void {
    if (isUnsent) this.unsent.add(id);
    else this.unsent.delete(id);
    this.markShrank ||= !isUnsent;
    this.markGrew ||= isUnsent;
  }

  encodeRecords(): string {
    return JSON.stringify([...this.records.values()]);
  }

  encodeMark(): string {
    return this.unsent.size === this.records.size ? ALL_UNSENT : JSON.stringify([...this.unsent]);
  }
}
