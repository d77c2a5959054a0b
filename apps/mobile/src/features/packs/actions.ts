import { addToPack, deletePack, namePack, removeFromPack, type SavedSubject } from '@mandarin/study/packs';
import { LEVELS } from '@mandarin/study/records';
import { newRecordId } from '@/study/actions';
import { getStudyStore } from '@/study/store';
import { i18n } from '@/common/i18n';

export const systemPackNames = (): string[] => [
  i18n.t('packs.reading'),
  ...LEVELS.flatMap((level) => [i18n.t('common.level', { level }), i18n.t('packs.levelWords', { level })]),
];

/** Resolves with the new pack's id. Rejects with `PackNameError` when the name is refused. */
export async function createPack(name: string, subjects: readonly SavedSubject[] = []): Promise<string> {
  const id = newRecordId();
  await getStudyStore().update((snapshot) => {
    const now = Date.now();
    return [namePack(snapshot, { id, name }, systemPackNames(), now), ...addToPack(snapshot, id, subjects, now)];
  });
  return id;
}

export const renamePack = (id: string, name: string): Promise<void> =>
  getStudyStore().update((snapshot) => [namePack(snapshot, { id, name }, systemPackNames(), Date.now())]);

export const removeSubjects = (packId: string, ids: readonly string[]): Promise<void> =>
  getStudyStore().update((snapshot) => removeFromPack(snapshot, packId, ids, Date.now()));

export const discardPack = (packId: string): Promise<void> =>
  getStudyStore().update((snapshot) => deletePack(snapshot, packId, Date.now()));
