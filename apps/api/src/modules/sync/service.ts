import { mergeRecord, mergeRecords, recordKey, type StudyRecord } from '@mandarin/study/records';
import { ACCOUNT_FULL, firstPage, PAGE_LIMIT, UNKNOWN_CURSOR, type SyncRequest } from '@mandarin/study/sync';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import type { Database } from '../../db/database';
import { accounts, records } from '../../db/schema';

/** Over a million review logs. Anyone can sign up, so there has to be some limit. */
export const ACCOUNT_LIMIT_BYTES = 200_000_000;

/** Bounds the work of one page whatever plan the database picks. Replaced versions leave gaps, so it is several pages wide. */
const REVISIONS_PER_PAGE = 5 * PAGE_LIMIT.records;

interface Changes {
  /** Each record as JSON. */
  records: string[];
  cursor: number;
  more: boolean;
}

/** One parameter however long the list is, which keeps the query quick to build and to plan. */
const textArray = (values: string[]) => sql`${sql.param(values)}::text[]`;

const standingOf = (db: Database, accountId: string) =>
  db
    .select({ revision: accounts.revision, storedBytes: accounts.storedBytes })
    .from(accounts)
    .where(eq(accounts.id, accountId));

const bytesOf = (record?: StudyRecord) => (record ? Buffer.byteLength(JSON.stringify(record)) : 0);

/** One index look-up a key. Given `key = any(...)`, the planner takes a large account for a small one and scans it all. */
async function heldVersions(db: Database, accountId: string, keys: string[]): Promise<Map<string, StudyRecord>> {
  const rows = await db.select({ key: sql<string>`sent.key`, json: sql<string>`held.json` }).from(
    sql`unnest(${textArray(keys)}) as sent (key),
        lateral (select json from ${records} where account_id = ${accountId} and key = sent.key limit 1) as held`,
  );
  return new Map(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

/** The records that beat the versions held, and how many bytes storing them would add. */
async function findWinners(db: Database, accountId: string, incoming: StudyRecord[]) {
  const held = await heldVersions(db, accountId, incoming.map(recordKey));
  const rivalOf = (record: StudyRecord) => held.get(recordKey(record));
  const winners = incoming.filter((record) => mergeRecord(rivalOf(record), record) === record);
  return { winners, growth: winners.reduce((sum, record) => sum + bytesOf(record) - bytesOf(rivalOf(record)), 0) };
}

/** Stores records under the revisions that follow `after`. One statement, since every sync of new work runs it. */
async function store(db: Database, accountId: string, winners: StudyRecord[], after: number, storedBytes: number) {
  const keys = textArray(winners.map(recordKey));
  const texts = textArray(winners.map((record) => JSON.stringify(record)));
  await db.execute(sql`
    with counted as (
      update ${accounts} set revision = ${after + winners.length}, stored_bytes = ${storedBytes} where id = ${accountId}
    )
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
  if (incoming.length === 0) {
    const [account] = await standingOf(db, accountId);
    if (!account) throw notSignedIn();
    return changesBetween(db, accountId, request.cursor, account.revision);
  }

  return db.transaction(async (transaction) => {
    // Under this lock an account's revisions commit in order, so a cursor can never pass one that is still to appear.
    const [account] = await standingOf(transaction, accountId).for('no key update');
    if (!account) throw notSignedIn();
    const { winners, growth } = await findWinners(transaction, accountId, incoming);
    const storedBytes = account.storedBytes + growth;
    if (growth > 0 && storedBytes > ACCOUNT_LIMIT_BYTES) {
      throw new HttpError(403, ACCOUNT_FULL, `This account is full: it can hold ${ACCOUNT_LIMIT_BYTES / 1e6} MB.`);
    }
    if (winners.length > 0) await store(transaction, accountId, winners, account.revision, storedBytes);
    const changes = await changesBetween(transaction, accountId, request.cursor, account.revision);
    // A device that has caught up steps over what it just sent.
    return changes.more ? changes : { ...changes, cursor: account.revision + winners.length };
  });
}
