import { mergeRecord, mergeRecords, recordKey, type StudyRecord } from '@mandarin/study/records';
import { firstPage, PAGE_LIMIT, UNKNOWN_CURSOR, type SyncRequest } from '@mandarin/study/sync';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import type { Database } from '../../db/database';
import { accounts, records } from '../../db/schema';

/** Bounds the work of one page whatever plan the database picks. Replaced versions leave gaps, so it is several pages wide. */
const REVISIONS_PER_PAGE = 5 * PAGE_LIMIT.records;

export interface Changes {
  /** Each record as JSON. */
  records: string[];
  cursor: number;
  more: boolean;
}

/** One parameter however long the list is, which keeps the query quick to build and to plan. */
const textArray = (values: string[]) => sql`${sql.param(values)}::text[]`;

/**
 * Sets `count` revisions aside and returns the last one before them. This locks the account until the transaction ends,
 * so its revisions are committed in order, and a cursor can never pass one that is still to appear.
 */
async function reserveRevisions(db: Database, accountId: string, count: number): Promise<number> {
  const [account] = await db
    .update(accounts)
    .set({ revision: sql`${accounts.revision} + ${count}` })
    .where(eq(accounts.id, accountId))
    .returning({ revision: accounts.revision });
  if (!account) throw notSignedIn();
  return account.revision - count;
}

async function lastRevision(db: Database, accountId: string): Promise<number> {
  const [account] = await db.select({ revision: accounts.revision }).from(accounts).where(eq(accounts.id, accountId));
  if (!account) throw notSignedIn();
  return account.revision;
}

/** One index look-up a key. Given `key = any(...)`, the planner takes a large account for a small one and scans it all. */
async function heldVersions(db: Database, accountId: string, keys: string[]): Promise<Map<string, StudyRecord>> {
  const rows = await db.select({ key: sql<string>`sent.key`, json: sql<string>`held.json` }).from(
    sql`unnest(${textArray(keys)}) as sent (key),
        lateral (select json from ${records} where account_id = ${accountId} and key = sent.key limit 1) as held`,
  );
  return new Map(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

/** Stores the records that beat the versions held, under the revisions that follow `after`. */
async function storeWinners(db: Database, accountId: string, incoming: StudyRecord[], after: number): Promise<void> {
  const held = await heldVersions(db, accountId, incoming.map(recordKey));
  const winners = incoming.filter((record) => mergeRecord(held.get(recordKey(record)), record) === record);
  if (winners.length === 0) return;
  const keys = textArray(winners.map(recordKey));
  const texts = textArray(winners.map((record) => JSON.stringify(record)));
  await db.execute(sql`
    insert into ${records} (account_id, key, revision, json)
    select ${accountId}::uuid, key, ${after}::bigint + place, json
    from unnest(${keys}, ${texts}) with ordinality as sent (key, json, place)
    on conflict (account_id, key) do update set revision = excluded.revision, json = excluded.json`);
}

async function changesBetween(db: Database, accountId: string, cursor: number, last: number): Promise<Changes> {
  if (cursor > last) throw new HttpError(409, UNKNOWN_CURSOR, 'This cursor was never given out. Start again from 0.');
  if (cursor === last) return { records: [], cursor, more: false };
  const until = Math.min(last, cursor + REVISIONS_PER_PAGE);
  const rows = await db
    .select({ revision: records.revision, json: records.json })
    .from(records)
    .where(and(eq(records.accountId, accountId), gt(records.revision, cursor), lte(records.revision, until)))
    .orderBy(records.revision)
    .limit(PAGE_LIMIT.records + 1);
  const page = firstPage(rows, (row) => row.json);
  const reached = page.length < rows.length ? page[page.length - 1].revision : until;
  return { records: page.map((row) => row.json), cursor: reached, more: reached < last };
}

/** Merges a device's records into the account, and returns a page of what others changed since its cursor. */
export async function sync(db: Database, accountId: string, request: SyncRequest): Promise<Changes> {
  const incoming = mergeRecords(request.records);
  if (incoming.length === 0) return changesBetween(db, accountId, request.cursor, await lastRevision(db, accountId));

  return db.transaction(async (transaction) => {
    const last = await reserveRevisions(transaction, accountId, incoming.length);
    await storeWinners(transaction, accountId, incoming, last);
    const changes = await changesBetween(transaction, accountId, request.cursor, last);
    // A device that has caught up steps over what it just sent.
    return changes.more ? changes : { ...changes, cursor: last + incoming.length };
  });
}
