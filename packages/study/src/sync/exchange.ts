import { editProfile } from '../profile';
import type { AnyRecord } from '../records';
import type { StudyStore } from '../store';
import { parseReply, RefusedError } from './api-call';
import type { Link, SyncProgress } from './link';
import { firstPage, PAGE_LIMIT, SYNC_VERSION, syncReplySchema, UNKNOWN_CURSOR, type SyncRequest } from './protocol';
import type { ApiSession } from './session';

interface Exchange {
  store: StudyStore;
  session: ApiSession;
  link: Link;
  keepProgress: (change: Partial<SyncProgress>) => Promise<void>;
  now: () => number;
  signal: AbortSignal;
}

export const setProfileAccount = (store: StudyStore, accountId: string | null, now: number): Promise<void> =>
  store.update((snapshot) => (snapshot.profile ? editProfile(snapshot, { accountId }, now) : []));

const nextPage = async (store: StudyStore) =>
  firstPage(await store.unsent(PAGE_LIMIT.records), (record) => JSON.stringify(record));

/**
 * Trades pages with the server until neither side has more. Every step can be repeated, and the cursor moves only once
 * its page is stored, so stopping at any point loses nothing.
 */
export async function exchangeRecords(exchange: Exchange): Promise<void> {
  const { store, session, keepProgress, now, signal } = exchange;
  let { link } = exchange;
  const isPullingFirst = () => link.isJoining || link.isCatchingUp === true;

  async function advance(change: Partial<SyncProgress>): Promise<void> {
    await keepProgress(change);
    link = { ...link, ...change };
  }

  /** Resolves with whether the server has more. */
  async function tradePage(records: AnyRecord[]): Promise<boolean> {
    const body: SyncRequest = { version: SYNC_VERSION, cursor: link.cursor, mark: link.mark, sentAt: now(), records };
    const reply = parseReply(syncReplySchema, await session.call({ method: 'POST', path: '/sync', body, signal }));
    // First, or a restore could undo a write that this device counts as sent and has no mark of.
    if (reply.mark !== link.mark) await advance({ mark: reply.mark });
    if (records.length > 0) await store.acknowledge(records, reply.corrections);
    const joining = { replaceProfile: link.isJoining, keepsHigherStage: isPullingFirst() };
    if (reply.records.length > 0) await store.mergeRemote(reply.records, joining);
    await advance({ cursor: reply.cursor });
    return reply.more;
  }

  async function tradeAll(): Promise<void> {
    // Nothing goes up before the account's records have come down, or a guest's newer settings and cards would win.
    while (isPullingFirst()) if (!(await tradePage([]))) await advance({ isJoining: false, isCatchingUp: false });
    await setProfileAccount(store, link.accountId, now());

    let page = await nextPage(store);
    let serverHasMore: boolean;
    do {
      serverHasMore = await tradePage(page);
      page = await nextPage(store);
    } while (serverHasMore || page.length > 0);
  }

  try {
    await tradeAll();
  } catch (error) {
    if (!(error instanceof RefusedError && error.code === UNKNOWN_CURSOR)) throw error;
    // The server has lost some of its history, and this device has it.
    await store.markAllUnsent();
    await advance({ cursor: 0, mark: undefined });
    await tradeAll();
  }
  await advance({ lastSyncedAt: now() });
}
