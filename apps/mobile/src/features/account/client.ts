import { linkSchema, openSyncClient, type Connection, type SyncClient, type SyncState } from '@mandarin/study/sync';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { getStudyStore } from '@/study/store';
import { API_ADDRESS } from '@/lib/api-address';
import { queryClient } from '@/common/query-client';
import { deviceValue } from '@/lib/storage/device-value';
import { tokenVault } from '@/lib/token-vault';

/** Null for the moment that the client takes to open. */
export const useSyncState = create<{ state: SyncState | null }>(() => ({ state: null }));

const connection: Connection = {
  // A build without an address offers no way to sign in.
  address: API_ADDRESS ?? '',
  fetch: (url, init) => fetch(url, init),
  schedule(task, ms) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** Recent searches, a review under way and the like. Only the content and the open store belong to nobody. */
const dropLearnerQueries = () =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'content' && queryKey[0] !== 'study-store',
  });

async function open(): Promise<SyncClient> {
  const client = await openSyncClient({
    store: getStudyStore(),
    connection,
    keptLink: deviceValue('account', z.nullable(linkSchema), null),
    keptTokens: tokenVault,
    now: Date.now,
    random: Math.random,
    onErased: dropLearnerQueries,
  });
  const mirror = () => useSyncState.setState({ state: client.state() });
  client.subscribe(mirror);
  mirror();
  return client;
}

let opening: Promise<SyncClient> | undefined;

/** Opens the one client on first use, and tries again after a failure. */
export function getSyncClient(): Promise<SyncClient> {
  return (opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  }));
}
