import { RefusedError, UnreachableError } from './api-call';
import type { Link, AccountStanding } from './link';
import { ACCOUNT_FULL, UPDATE_APP, UPDATE_SERVER } from './protocol';

export type SyncFault = 'unreachable' | 'refused' | 'full' | 'update-app' | 'update-server' | 'storage';

export interface Activity {
  isSyncing: boolean;
  /** Why the last sync failed. */
  fault: SyncFault | null;
  /** True from when a sync shows that a deletion in doubt never happened, until the next sync. */
  wasNotDeleted: boolean;
}

export const NO_ACTIVITY: Activity = { isSyncing: false, fault: null, wasNotDeleted: false };

export interface SyncState extends Activity {
  status: 'guest' | 'signed-in' | 'sign-in-again' | 'account-gone';
  /** Null if the records here have never been an account's. */
  standing: AccountStanding | null;
  /** Whose records this device holds, after a sign-out or a deletion too. Empty if they are a guest's. */
  email: string;
  lastSyncedAt: number | null;
}

const STATUSES: Record<AccountStanding, SyncState['status']> = {
  'signed-in': 'signed-in',
  deleting: 'signed-in',
  lapsed: 'sign-in-again',
  'signed-out': 'guest',
  gone: 'account-gone',
  orphaned: 'guest',
};

export const stateOf = (link: Link | null, activity: Activity): SyncState => ({
  ...activity,
  status: link ? STATUSES[link.standing] : 'guest',
  standing: link?.standing ?? null,
  email: link?.email ?? '',
  lastSyncedAt: link?.lastSyncedAt ?? null,
});

const FAULTS: Partial<Record<string, SyncFault>> = {
  [ACCOUNT_FULL]: 'full',
  [UPDATE_APP]: 'update-app',
  [UPDATE_SERVER]: 'update-server',
};

export function faultOf(error: unknown): SyncFault {
  if (error instanceof UnreachableError) return 'unreachable';
  return error instanceof RefusedError ? (FAULTS[error.code] ?? 'refused') : 'storage';
}
