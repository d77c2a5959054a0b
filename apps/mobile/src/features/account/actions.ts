import type { Credentials, PasswordChange, PasswordReset, SyncState, WayIn } from '@mandarin/study/sync';
import { saveExport } from '@/lib/save-export';
import { getSyncClient } from './client';

/** Resolves with how things stand afterwards. */
export async function syncAndWait(): Promise<SyncState> {
  const client = await getSyncClient();
  await client.sync();
  return client.state();
}

/** Returns at once. What comes of it shows in `useSyncState`. */
export function syncNow(): void {
  // Storage that can't be read has its own screen, and the next trigger tries again.
  syncAndWait().catch(() => undefined);
}

export const enterAccount = async (way: WayIn, proof: Credentials | PasswordReset) =>
  (await getSyncClient()).enter(way, proof);

export const askForResetCode = async (email: string) => (await getSyncClient()).askForResetCode(email);

export const changePassword = async (change: PasswordChange) => (await getSyncClient()).changePassword(change);

export const signOut = async () => (await getSyncClient()).signOut();

export const lastSync = async () => (await getSyncClient()).lastSync();

/** Through the client, so that no sync under way can refill the device. */
export const eraseDevice = async () => (await getSyncClient()).erase();

export const deleteAccount = async () => (await getSyncClient()).deleteAccount();

export async function exportAccount(): Promise<void> {
  const text = await (await getSyncClient()).exportAccount();
  await saveExport('mandarin-reading-study-account', text);
}
