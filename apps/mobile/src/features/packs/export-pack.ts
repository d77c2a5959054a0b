import type { ContentPack } from '@mandarin/content/pack';
import type { Script } from '@mandarin/content/text';
import { writeWordList, type ListFormat } from '@mandarin/content/word-lists';
import type { SavedPack } from './types';
import { getStudyStore } from '@/study/store';
import { saveTextFile } from '@/lib/user-files';

export async function exportPack(
  content: ContentPack,
  { name, subjectIds }: SavedPack,
  script: Script,
  format: ListFormat,
): Promise<void> {
  const { ownEntries } = getStudyStore().snapshot();
  const subjects = subjectIds.map((subjectId) => ({ subjectId, own: ownEntries.get(subjectId) }));
  const text = await writeWordList(content, { name, subjects, script }, format);
  // A pack's name may hold a slash, or anything else that a path can't.
  await saveTextFile(`${name.replace(/[^\p{L}\p{N}]+/gu, '-')}-${format}.txt`, text, 'text/plain');
}
