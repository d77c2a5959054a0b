import type { Credentials, HeldSignIn, WayIn } from '@mandarin/study/sync';
import { saveExport } from '@/lib/save-export';
import { getSyncClient } from './client';

/** Returns at once. What comes of it shows in `useSyncState`. */
export function syncNow(): void {
  // Storage that can't be read has its own screen, and the next trigger tries again.
  getSyncClient().then(
    (client) => client.sync(),
    () => undefined,
  );
}

export const enterAccount = async (way: WayIn, credentials: Credentials): Promise<HeldSignIn | null> =>
  (await getSyncClient()).enter(way, credentials);

export const signOut = async (): Promise<void> => (await getSyncClient()).signOut();

/** Comes before a reset, so that no sync under way can refill the device. */
export const forgetAccount = async (): Promise<void> => (await getSyncClient()).forget();

export const deleteAccount = async (): Promise<void> => (await getSyncClient()).deleteAccount();

export async function exportAccount(): Promise<void> {
  const text = await (await getSyncClient()).exportAccount();
  await saveExport('mandarin-reading-study-account', text);
}
