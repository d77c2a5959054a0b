import type { KeyValue, KeyValueEntry } from './key-value';
import { namesUnder, SET_ASIDE } from './layout';

/** Keeps a copy of each value that could not be read in full, so that repairing it destroys nothing. */
export class SetAside {
  /** How many were found since the store was opened. */
  found = 0;
  private readonly storedBefore: number;
  private waiting: KeyValueEntry[] = [];

  constructor(
    private readonly keyValue: KeyValue,
    keys: readonly string[],
  ) {
    this.storedBefore = Math.max(0, ...namesUnder(SET_ASIDE, keys).map((name) => parseInt(name, 10) || 0));
  }

  get isWaiting(): boolean {
    return this.waiting.length > 0;
  }

  add(key: string, value: string): void {
    this.found += 1;
    this.waiting.push([`${SET_ASIDE}${this.storedBefore + this.found}/${key}`, value]);
  }

  /** Must succeed before any of the damaged values is replaced or removed. */
  async write(): Promise<void> {
    if (!this.isWaiting) return;
    await this.keyValue.setMany(this.waiting);
    this.waiting = [];
  }
}
