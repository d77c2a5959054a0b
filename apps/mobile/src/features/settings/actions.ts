import { readBackup, skippedByImport, writeBackup, type Skipped } from '@mandarin/study/backup';
import type { AnyRecord } from '@mandarin/study/records';
import type { OwnText } from '@mandarin/study/texts';
import { importWithTexts, shelf } from '@/features/own-texts';
import { getStudyStore } from '@/study/store';
import { saveExport } from '@/lib/save-export';
import { pickFile } from '@/lib/user-files';

export async function exportRecords(): Promise<void> {
  const [records, texts] = await Promise.all([getStudyStore().allRecords(), shelf.readAll()]);
  await saveExport('mandarin-reading-study', await writeBackup(records, Date.now(), texts));
}

/** Resolves with null if no file was chosen. Rejects with `BackupError` if it is refused. */
export async function importRecords() {
  const file = await pickFile();
  if (!file) return null;
  let texts: OwnText[] = [];
  const records = await readBackup(file, (found) => (texts = found));
  const store = getStudyStore();
  const newCount = await importWithTexts(texts, () => store.importRecords(records));
  return { records, newCount, skipped: skippedByImport(store.snapshot(), records, Date.now()) };
}

export const bringBack = (imported: readonly AnyRecord[], kinds: readonly (keyof Skipped)[]): Promise<void> =>
  getStudyStore().update((snapshot) => {
    const skipped = skippedByImport(snapshot, imported, Date.now());
    return kinds.map((kind) => skipped[kind]).flat();
  });
