import { recordKey, type AnyRecord } from '@mandarin/study/records';
import { and, eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../db/built-once';
import type { Database } from '../../db/database';
import { accounts, pastMarks, records } from '../../db/schema';
import { markAfter, slotOf } from './marks';

const given = (name: string) => sql`${sql.placeholder(name)}`;

export const STANDING = {
  revision: accounts.revision,
  storedBytes: accounts.storedBytes,
  recordFormat: accounts.recordFormat,
  mark: accounts.mark,
};

export const bytesOf = (record?: AnyRecord) => (record ? Buffer.byteLength(JSON.stringify(record)) : 0);

/** One index look-up a key. Given `key = any(...)`, the planner takes a large account for a small one and scans it all. */
const HELD_AS_JSON = sql<string | null>`(
  select string_agg(held.json, ',')
  from unnest(${given('keys')}::text[]) as sent (key),
    lateral (select json from ${records} where account_id = ${given('accountId')} and key = sent.key limit 1) as held
)`;

const standingQuery = builtOnce((db) =>
  db
    .select({ ...STANDING, held: HELD_AS_JSON })
    .from(accounts)
    .where(eq(accounts.id, given('accountId'))),
);

/** An account's standing and the versions that it holds of `sent`, both as they were at one moment. */
export async function standingWithHeld(db: Database, accountId: string, sent: AnyRecord[]) {
  const [account] = await standingQuery(db).execute({ accountId, keys: sent.map(recordKey) });
  if (!account) return undefined;
  const held: AnyRecord[] = JSON.parse(`[${account.held ?? ''}]`);
  return { ...account, held: new Map(held.map((record) => [recordKey(record), record])) };
}

/** Where an account's history ends. */
interface Head {
  revision: number;
  mark: string;
}

/**
 * Nothing is inserted until the update has the account's row lock, which lasts until the commit. So an account's
 * revisions commit in order, and a cursor can never pass one that is still to appear.
 */
const storeQuery = builtOnce((db) => {
  const isUnmoved = and(eq(accounts.revision, given('oldRevision')), eq(accounts.mark, given('oldMark')));
  const moved = db.$with('moved').as(
    db
      .update(accounts)
      .set({ revision: given('revision'), mark: given('mark'), storedBytes: given('storedBytes') })
      .where(and(eq(accounts.id, given('accountId')), isUnmoved))
      .returning({ id: accounts.id }),
  );
  const remembered = db.$with('remembered', {}).as(sql`
    insert into ${pastMarks} (account_id, slot, mark)
    select id, ${given('oldSlot')}::integer, ${given('oldMark')}::text from moved
    on conflict (account_id, slot) do update set mark = excluded.mark`);
  const stored = db.$with('stored', {}).as(sql`
    insert into ${records} (account_id, key, revision, json)
    select id, key, ${given('oldRevision')}::bigint + place, json
    from moved, unnest(${given('keys')}::text[], ${given('texts')}::text[]) with ordinality as sent (key, json, place)
    on conflict (account_id, key) do update set revision = excluded.revision, json = excluded.json`);
  return db.with(moved, remembered, stored).select().from(moved);
});

/** Stores records under the revisions that follow `after`. Null, with nothing stored, if the history no longer ends there. */
export async function store(
  db: Database,
  accountId: string,
  winners: AnyRecord[],
  after: Head,
  storedBytes: number,
): Promise<Head | null> {
  const head = { revision: after.revision + winners.length, mark: markAfter(after.mark) };
  const moved = await storeQuery(db).execute({
    ...head,
    accountId,
    storedBytes,
    oldRevision: after.revision,
    oldMark: after.mark,
    oldSlot: slotOf(after.mark),
    keys: winners.map(recordKey),
    texts: winners.map((record) => JSON.stringify(record)),
  });
  return moved.length > 0 ? head : null;
}
