import { readBackup, writeBackup } from '@mandarin/study/backup';
import { router } from 'expo-router';
import { forgetAccount } from '@/features/account/actions';
import { getStudyStore } from '@/features/study/store';
import { queryClient } from '@/lib/query-client';
import { routes } from '@/lib/routes';
import { saveExport } from '@/lib/save-export';
import { pickFile } from '@/lib/user-files';

export async function exportRecords(): Promise<void> {
  await saveExport('mandarin-reading-study', writeBackup(await getStudyStore().allRecords(), Date.now()));
}

/** Resolves with how many records were new, or null if no file was chosen. Rejects with `BackupError` if it is refused. */
export async function importRecords(): Promise<number | null> {
  const file = await pickFile();
  if (!file) return null;
  const records = await readBackup(file);
  const store = getStudyStore();
  // A file signs nobody in or out.
  const accountId = store.snapshot().profile?.accountId ?? null;
  return store.importRecords(records.map((record) => (record.type === 'profile' ? { ...record, accountId } : record)));
}

/** Leads to Onboarding, and from there to Home. */
export async function resetApp(): Promise<void> {
  await forgetAccount();
  await getStudyStore().reset();
  router.dismissTo(routes.home);
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'content' && queryKey[0] !== 'study-store',
  });
}
