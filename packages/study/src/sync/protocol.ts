import * as z from 'zod/mini';
import { anyRecordSchema, isRecord } from '../records';
import { RECORD_FORMAT } from '../upgrade';

/** One page of a sync, in either direction. `characters` keeps a page quick on a slow connection. */
export const PAGE_LIMIT = { records: 1000, characters: 300_000 } as const;

/** A place in the account's history of changes, which only the server gives out. A device starts from 0. */
const cursor = z.int().check(z.gte(0));

/** Names a write of the account's records. A device presents the last that it was given, so that a restore shows. */
const mark = z.string().check(z.regex(/^\d{1,9}\.[\da-f-]{36}$/));

/** It rises only for a change that the other side can't simply keep and pass on. Release 0.1 stated none. */
export const SYNC_VERSION = RECORD_FORMAT;

export const syncRequestSchema = z.object({
  version: z.literal(SYNC_VERSION),
  cursor,
  mark: z.optional(mark),
  /** By the device's clock, so that the server can tell how wrong that is. */
  sentAt: z.int(),
  records: z.array(anyRecordSchema).check(z.maxLength(PAGE_LIMIT.records)),
});

/** One record that can't be read must not stop every later sync. The server still has it. */
const readableRecords = z.pipe(
  z.array(z.unknown()),
  z.transform((values) => values.filter(isRecord)),
);

export const syncReplySchema = z.object({
  cursor,
  mark: z.string(),
  records: readableRecords,
  /** What the server holds in place of records just sent, where the device couldn't work that out. */
  corrections: readableRecords,
  more: z.boolean(),
});

export const refusalSchema = z.object({ error: z.string(), message: z.string() });

/** The refusal of a cursor or a mark that the server doesn't know, as after it was restored from a backup. */
export const UNKNOWN_CURSOR = 'unknown-cursor';

/** The refusals of a version of sync that is older, or newer, than the server's. */
export const UPDATE_APP = 'update-app';
export const UPDATE_SERVER = 'update-server';

/** The refusal of records that would take an account past its size limit. */
export const ACCOUNT_FULL = 'account-full';

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type Refusal = z.infer<typeof refusalSchema>;

/** As many of the first items as fit one page. */
export function firstPage<Item>(items: readonly Item[], asJson: (item: Item) => string): Item[] {
  const page: Item[] = [];
  let characters = 0;
  for (const item of items) {
    characters += asJson(item).length;
    if (page.length === PAGE_LIMIT.records || characters > PAGE_LIMIT.characters) break;
    page.push(item);
  }
  return page;
}
