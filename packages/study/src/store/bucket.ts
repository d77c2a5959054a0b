import type { AnyRecord } from '../records';
import { recordsPerPage } from './layout';
import { Page } from './page';

/** A record never leaves the page that it was first put on, so each page can be written without the others. */
export class Bucket {
  private readonly pageById = new Map<string, Page>();

  constructor(
    readonly name: string,
    readonly pages: Page[],
  ) {
    for (const page of pages) for (const id of page.records.keys()) this.pageById.set(id, page);
  }

  get(id: string): AnyRecord | undefined {
    return this.pageById.get(id)?.records.get(id);
  }

  isUnsent(id: string): boolean {
    return this.pageById.get(id)?.unsent.has(id) ?? false;
  }

  records(): AnyRecord[] {
    return this.pages.flatMap((page) => [...page.records.values()]);
  }

  unsent(limit: number): AnyRecord[] {
    const found: AnyRecord[] = [];
    for (const { records, unsent } of this.pages) {
      if (found.length >= limit) break;
      found.push(...[...unsent].flatMap((id) => records.get(id) ?? []));
    }
    return found.slice(0, limit);
  }

  put(record: AnyRecord, isUnsent: boolean): void {
    const page = this.pageById.get(record.id) ?? this.pageWithRoom(recordsPerPage(record));
    this.pageById.set(record.id, page);
    page.put(record, isUnsent);
  }

  mark(id: string, isUnsent: boolean): void {
    this.pageById.get(id)?.mark(id, isUnsent);
  }

  private pageWithRoom(capacity: number): Page {
    const roomy = this.pages.findLast((page) => page.records.size < capacity);
    if (roomy) return roomy;
    let number = 0;
    while (this.pages.some((page) => page.name === `${this.name}/${number}`)) number += 1;
    const page = new Page(`${this.name}/${number}`);
    this.pages.push(page);
    return page;
  }
}
