import { recordKey, type AnyRecord } from '@mandarin/study/records';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { accounts, pastMarks, records } from '../../db/schema';
import { markAfter, slotOf } from './marks';

/** One parameter however long the list is, which keeps the query quick to build and to plan. */
const textArray = (values: string[]) => sql`${sql.param(values)}::text[]`;

export const standingOf = (db: Database, accountId: string) =>
  db
    .select({
      revision: accounts.revision,
      storedBytes: accounts.storedBytes,
      recordFormat: accounts.recordFormat,
      mark: accounts.mark,
    })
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

/** Where an account's history ends. */
interface Head {
  revision: number;
  mark: string;
}

/** Stores records under the revisions that follow `after`. One statement, since every sync of new work runs it. */
export async function store(
  db: Database,
  accountId: string,
  winners: AnyRecord[],
  after: Head,
  storedBytes: number,
): Promise<Head> {
  const keys = textArray(winners.map(recordKey));
  const texts = textArray(winners.map((record) => JSON.stringify(record)));
  const revision = after.revision + winners.length;
  const mark = markAfter(after.mark);
  await db.execute(sql`
    with counted as (
      update ${accounts} set revision = ${revision}, mark = ${mark}, stored_bytes = ${storedBytes} where id = ${accountId}
    ), remembered as (
      insert into ${pastMarks} (account_id, slot, mark) values (${accountId}, ${slotOf(after.mark)}, ${after.mark})
      on conflict (account_id, slot) do update set mark = excluded.mark
    )
    insert into ${records} (account_id, key, revision, json)
    select ${accountId}::uuid, key, ${after.revision}::bigint + place, json
    from unnest(${keys}, ${texts}) with ordinality as sent (key, json, place)
    on conflict (account_id, key) do update set revision = excluded.revision, json = excluded.json`);
  return { revision, mark };
}
