import { EXPORT_CLOSING, EXPORT_SEPARATOR, exportOpening } from '@mandarin/study/backup';
import { and, eq, gt } from 'drizzle-orm';
import { notSignedIn } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Database } from '../../db/database';
import { accounts, records } from '../../db/schema';
import { lockUpgraded } from '../sync/upgrade';

const RECORDS_PER_READ = 5000;

/** Pages by key, which never changes, so a sync meanwhile can't make a record appear twice or go missing. */
async function* recordsAsJson(db: Database, accountId: string): AsyncGenerator<string> {
  for (let after = ''; ;) {
    const rows = await db
      .select({ key: records.key, json: records.json })
      .from(records)
      .where(and(eq(records.accountId, accountId), gt(records.key, after)))
      .orderBy(records.key)
      .limit(RECORDS_PER_READ);
    if (rows.length === 0) return;
    yield (after ? EXPORT_SEPARATOR : '') + rows.map((row) => row.json).join(EXPORT_SEPARATOR);
    after = rows[rows.length - 1].key;
  }
}

/** All that the server holds on an account, as pieces of the same file that the app exports and imports. */
export async function exportAccount({ db, now }: Services, accountId: string): Promise<AsyncGenerator<string>> {
  const [account] = await db
    .select({ id: accounts.id, email: accounts.email, createdAt: accounts.createdAt })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  if (!account) throw notSignedIn();
  await db.transaction((transaction) => lockUpgraded(transaction, accountId, now().getTime()));

  return (async function* () {
    yield exportOpening(now().getTime(), { account });
    yield* recordsAsJson(db, accountId);
    yield EXPORT_CLOSING;
  })();
}

/** Its sessions and records go with it. */
export async function deleteAccount({ db }: Services, accountId: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
}
