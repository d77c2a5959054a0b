import { chunksOf } from '../batches';
import { Bucket } from './bucket';
import { decodeRecords } from './decode';
import type { KeyValue, KeyValueEntry } from './key-value';
import { bucketOfPage, holdsReviewLogs, namesUnder, RECORDS, UNSENT } from './layout';
import { ALL_UNSENT, Page } from './page';
import type { SetAside } from './set-aside';

const DAYS_OF_LOGS_KEPT_OPEN = 8;
// Bounds what crosses to the native side in one call.
const PAGES_PER_WRITE = 40;

/** The stored pages. A bucket is read when it is first needed, changed in memory and written by `write`. */
export class Archive {
  private readonly pagesByBucket = new Map<string, Set<string>>();
  private readonly markedPages: Set<string>;
  /** The least recently used first. */
  private readonly opened = new Map<string, Bucket>();

  constructor(
    private readonly keyValue: KeyValue,
    private readonly setAside: SetAside,
    keys: readonly string[],
  ) {
    this.markedPages = new Set(namesUnder(UNSENT, keys));
    for (const page of [...namesUnder(RECORDS, keys), ...this.markedPages]) this.notePage(page);
  }

  bucketNames(): string[] {
    return [...new Set([...this.pagesByBucket.keys(), ...this.opened.keys()])].sort();
  }

  /** The buckets that may hold unsent records, review logs last. */
  markedBucketNames(): string[] {
    const marked = new Set([...[...this.markedPages].map(bucketOfPage), ...this.opened.keys()]);
    return [...marked].sort((a, b) => Number(holdsReviewLogs(a)) - Number(holdsReviewLogs(b)));
  }

  async open(name: string): Promise<Bucket> {
    const bucket = this.opened.get(name) ?? (await this.read([name]))[0];
    this.opened.delete(name);
    this.opened.set(name, bucket);
    return bucket;
  }

  /** Opens several buckets with one read. */
  async openAll(names: readonly string[]): Promise<Bucket[]> {
    const closed = names.filter((name) => !this.opened.has(name));
    for (const bucket of await this.read(closed)) this.opened.set(bucket.name, bucket);
    return Promise.all(names.map((name) => this.open(name)));
  }

  /** Marks grow before their pages are written and shrink after, so a crash can only make a record go twice. */
  async write(): Promise<void> {
    await this.setAside.write();
    const changed = [...this.opened.values()].flatMap(({ pages }) => pages.filter((page) => page.changed));
    for (const pages of chunksOf(changed, PAGES_PER_WRITE)) {
      const marked = pages.filter((page) => page.markGrew && page.unsent.size > 0);
      const shrunk = pages.filter((page) => page.markShrank && page.unsent.size > 0);
      const cleared = pages.filter((page) => page.unsent.size === 0 && this.markedPages.has(page.name));
      const rewritten = pages.filter((page) => page.recordsChanged);
      for (const { name } of marked) this.markedPages.add(name);
      await this.setMany(marked.map((page) => [UNSENT + page.name, page.markShrank ? ALL_UNSENT : page.encodeMark()]));
      await this.setMany(rewritten.map((page) => [RECORDS + page.name, page.encodeRecords()]));
      await this.setMany(shrunk.map((page) => [UNSENT + page.name, page.encodeMark()]));
      if (cleared.length > 0) await this.keyValue.removeMany(cleared.map(({ name }) => UNSENT + name));
      for (const { name } of cleared) this.markedPages.delete(name);
      for (const page of pages) {
        this.notePage(page.name);
        page.recordsChanged = page.markGrew = page.markShrank = false;
      }
    }
  }

  /** Marks every written page, without reading any. */
  async markAllUnsent(): Promise<void> {
    const names = [...this.pagesByBucket.values()].flatMap((pages) => [...pages]);
    for (const name of names) this.markedPages.add(name);
    await this.setMany(names.map((name) => [UNSENT + name, ALL_UNSENT]));
    for (const page of [...this.opened.values()].flatMap(({ pages }) => pages)) {
      for (const id of page.records.keys()) page.unsent.add(id);
    }
  }

  closeIdleBuckets(): void {
    const idle = [...this.opened.values()].filter(
      ({ name, pages }) => holdsReviewLogs(name) && !pages.some((page) => page.changed),
    );
    for (const { name } of idle.slice(0, -DAYS_OF_LOGS_KEPT_OPEN)) this.opened.delete(name);
  }

  private async read(bucketNames: readonly string[]): Promise<Bucket[]> {
    const pagesOf = (bucket: string) => [...(this.pagesByBucket.get(bucket) ?? [])];
    const keys = bucketNames.flatMap(pagesOf).flatMap((page) => [RECORDS + page, UNSENT + page]);
    const values = keys.length > 0 ? await this.keyValue.getMany(keys) : [];
    const stored = new Map(keys.map((key, index) => [key, values[index]]));
    const decode = (name: string) =>
      this.decodePage(name, stored.get(RECORDS + name) ?? '[]', stored.get(UNSENT + name) ?? null);
    return bucketNames.map((bucket) => new Bucket(bucket, pagesOf(bucket).map(decode)));
  }

  private decodePage(name: string, text: string, mark: string | null): Page {
    const { records, damaged } = decodeRecords(text);
    const page = new Page(name, records, mark);
    if (damaged) {
      this.setAside.add(RECORDS + name, text);
      page.recordsChanged = true;
    }
    return page;
  }

  private notePage(page: string): void {
    const bucket = bucketOfPage(page);
    this.pagesByBucket.set(bucket, (this.pagesByBucket.get(bucket) ?? new Set<string>()).add(page));
  }

  private async setMany(entries: readonly KeyValueEntry[]): Promise<void> {
    if (entries.length > 0) await this.keyValue.setMany(entries);
  }
}
