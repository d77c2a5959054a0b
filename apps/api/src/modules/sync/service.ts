import { admit, mergeRecord, mergeRecords, recordKey, type AnyRecord, type Clocks } from '@mandarin/study/records';
import { ACCOUNT_FULL, firstPage, PAGE_LIMIT, type SyncRequest } from '@mandarin/study/sync';
import { RECORD_FORMAT } from '@mandarin/study/upgrade';
import { and, eq, gt, lte } from 'drizzle-orm';
import { HttpError, notSignedIn } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Database } from '../../db/database';
import { records } from '../../db/schema';
import { checkMark, unknownCursor } from './marks';
import { bytesOf, standingWithHeld, store } from './stored-records';
import { lockUpgraded } from './upgrade';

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

interface Exchange extends Changes {
  mark: string;
  corrections: AnyRecord[];
}

/** The versions to store, how many bytes that adds, and those that their sender has to be told of. */
function findWinners(held: ReadonlyMap<string, AnyRecord>, incoming: AnyRecord[], clocks: Clocks) {
  const winners: AnyRecord[] = [];
  const corrections: AnyRecord[] = [];
  let growth = 0;
  for (const sent of incoming) {
    const rival = held.get(recordKey(sent));
    const kept = admit(rival, sent, clocks);
    if (kept !== rival) winners.push(kept);
    if (kept !== rival) growth += bytesOf(kept) - bytesOf(rival);
    // A held version that simply outranks the sent one reaches the device with the other changes.
    if (kept !== sent && (kept !== rival || mergeRecord(kept, sent) === sent)) corrections.push(kept);
  }
  return { winners, growth, corrections };
}

async function changesBetween(db: Database, accountId: string, cursor: number, last: number): Promise<Changes> {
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

/** Null, with nothing stored, if the account has to be locked first: to upgrade it, or because another write came between. */
async function tryExchange(
  db: Database,
  accountId: string,
  request: SyncRequest,
  now: number,
): Promise<Exchange | null> {
  const incoming = mergeRecords(request.records);
  const account = await standingWithHeld(db, accountId, incoming);
  if (!account) throw notSignedIn();
  if (account.recordFormat < RECORD_FORMAT) return null;
  await checkMark(db, accountId, account.mark, request.mark);
  const { winners, growth, corrections } = findWinners(account.held, incoming, { server: now, device: request.sentAt });
  const storedBytes = account.storedBytes + growth;
  if (growth > 0 && storedBytes > ACCOUNT_LIMIT_BYTES) {
    throw new HttpError(403, ACCOUNT_FULL, `This account is full: it can hold ${ACCOUNT_LIMIT_BYTES / 1e6} MB.`);
  }
  if (request.cursor > account.revision) throw unknownCursor();
  const head = winners.length > 0 ? await store(db, accountId, winners, account, storedBytes) : account;
  if (!head) return null;
  // Read after the write, which leaves out what that replaced. What a later write replaces lies beyond the new cursor.
  const changes = await changesBetween(db, accountId, request.cursor, account.revision);
  if (changes.more) return { ...changes, corrections, mark: head.mark };
  // So after such a write the page may lack a record in any version, and the device has not caught up.
  const isLater = and(eq(records.accountId, accountId), gt(records.revision, head.revision));
  const more = request.cursor < account.revision && (await db.$count(records, isLater)) > 0;
  // It steps over what it just sent.
  return { records: changes.records, more, corrections, mark: head.mark, cursor: head.revision };
}

/** Merges a device's records into the account, and returns a page of what others changed since its cursor. */
export async function sync({ db, now }: Services, accountId: string, request: SyncRequest): Promise<Exchange> {
  const receivedAt = now().getTime();
  // Two devices of one account seldom write at once, and a transaction costs three more trips to the database.
  const exchange =
    (await tryExchange(db, accountId, request, receivedAt)) ??
    (await db.transaction(async (transaction) => {
      await lockUpgraded(transaction, accountId, receivedAt);
      return tryExchange(transaction, accountId, request, receivedAt);
    }));
  if (!exchange) throw new Error(`Account ${accountId} changed while it was locked`);
  return exchange;
}
