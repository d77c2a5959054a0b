import { recordKey, type AnyRecord } from '@mandarin/study/records';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts, records } from '../../db/schema';

/** One parameter however long the list is, which keeps the query quick to build and to plan. */
const textArray = (values: string[]) => sql`${sql.param(values)}::text[]`;

export const standingOf = (db: Database, accountId: string) =>
  db
    .select({ revision: accounts.revision, storedBytes: accounts.storedBytes, recordFormat: accounts.recordFormat })
    .from(accounts)
    .where(eq(accounts.id, accountId));

export const bytesOf = (record?: AnyRecord) => (record ? Buffer.byteLength(JSON.stringify(record)) : 0);

/** One index look-up a key. Given `key = any(...)`, the planner takes a large account for a small one and scans it all. */
export async function heldVersions(db: Database, accountId: string, keys: string[]): Promise<Map<string, AnyRecord>> {
  const rows = await db.select({ key: sql<string>`sent.key`, json: sql<string>`held.json` }).from(
    sql`unnest(${textArray(keys)}) as sent (key),
        lateral (select json from ${records} where account_id = ${accountId} and key = sent.key limit 1) as held`,
  );
  return new Map(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

/** Stores records under the revisions that follow `after`. One statement, since every sync of new work runs it. */
export async function store(db: Database, accountId: string, winners: AnyRecord[], after: number, storedBytes: number) {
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
