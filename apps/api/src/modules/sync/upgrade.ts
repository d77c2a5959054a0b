import { CLOCK_SLACK_MS, retimed, type AnyRecord } from '@mandarin/study/records';
import { CHANGED_TYPES, readFormat1, RECORD_FORMAT, upgradeRecords } from '@mandarin/study/upgrade';
import { and, eq, like, or } from 'drizzle-orm';
import { notSignedIn } from '../../common/http-error';
import type { Database } from '../../db/database';
import { accounts, records } from '../../db/schema';
import { bytesOf, STANDING, store } from './stored-records';

/** Format 1 let a wrong clock date a record in the future, where it would outrank every edit until then. */
const notAfter = (now: number) => (record: AnyRecord) =>
  (record.updatedAt ?? 0) > now + CLOCK_SLACK_MS ? retimed(record, now) : record;

/**
 * Locks an account for the rest of `transaction`, and brings its records to the present format. The upgraded records
 * take new revisions, so every device receives them.
 */
export async function lockUpgraded(transaction: Database, accountId: string, now: number): Promise<void> {
  const [account] = await transaction
    .select(STANDING)
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw notSignedIn();
  if (account.recordFormat >= RECORD_FORMAT) return;

  const ofChangedType = or(...CHANGED_TYPES.map((type) => like(records.key, `${type}/%`)));
  const rows = await transaction
    .delete(records)
    .where(and(eq(records.accountId, accountId), ofChangedType))
    .returning({ json: records.json });
  const outdated = rows.map(({ json }) => {
    const record = readFormat1(JSON.parse(json));
    // Format 1 checked all that it stored. Failing keeps the row for the operator to look at.
    if (!record) throw new Error(`Account ${accountId} holds a record that is not of format 1`);
    return record;
  });
  const upgraded = upgradeRecords(outdated).map(notAfter(now));
  const storedBytes =
    account.storedBytes -
    rows.reduce((sum, { json }) => sum + Buffer.byteLength(json), 0) +
    upgraded.reduce((sum, record) => sum + bytesOf(record), 0);
  await store(transaction, accountId, upgraded, account, storedBytes);
  await transaction.update(accounts).set({ recordFormat: RECORD_FORMAT }).where(eq(accounts.id, accountId));
}
