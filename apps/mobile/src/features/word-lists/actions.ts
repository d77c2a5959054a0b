import type { ContentPack } from '@mandarin/content/pack';
import { readWordList, type ListFile, type ListWord } from '@mandarin/content/word-lists';
import { planListImport, undoListImport, type ImportChoices, type ListImport } from '@mandarin/study/list-import';
import { systemPackNames } from '@/features/packs';
import { newRecordId } from '@/study/actions';
import { getStudyStore } from '@/study/store';
import { withDatabase } from '@/lib/content/with-database';
import { i18n } from '@/common/i18n';
import { previewOf, type Preview } from './preview';

export type ListSource = string | (ListFile & { name: string });

/** Rejects with `WordListError` if the list is refused. */
export async function previewList(
  content: ContentPack,
  source: ListSource,
  onProgress: (share: number) => void,
): Promise<Preview> {
  const list = await readWordList(content, source, { withDatabase, onProgress });
  const fileName = typeof source === 'string' ? '' : source.name.replace(/\.\w+$/, '');
  return previewOf(list, getStudyStore().snapshot(), fileName || i18n.t('wordLists.defaultName'));
}

/** Stores all of it or nothing. Rejects with `PackNameError` when the name is refused. */
export async function importList(words: readonly ListWord[], choices: ImportChoices): Promise<ListImport> {
  const store = getStudyStore();
  const imported = words.map(({ subjectId, groups, progress, isOwn, pinyin, meaning }) => {
    return { subjectId, groups, progress, own: isOwn ? { pinyin, meaning } : undefined };
  });
  const reserved = { names: systemPackNames(), suffix: i18n.t('wordLists.importedSuffix') };
  const plan = await planListImport(store.snapshot(), imported, choices, {
    now: Date.now(),
    newId: newRecordId,
    reserved,
  });
  await store.importRecords(plan.records);
  return plan;
}

export async function undoImport(done: ListImport): Promise<void> {
  const store = getStudyStore();
  await store.importRecords(await undoListImport(store.snapshot(), done, Date.now()));
}
