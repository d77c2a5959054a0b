import { taughtCharacters } from '@mandarin/content/characters';
import type { ContentPack } from '@mandarin/content/pack';
import {
  addToPack,
  deletePack,
  namePack,
  removeFromPack,
  type IsTaught,
  type SavedCharacter,
} from '@mandarin/study/packs';
import { LEVELS } from '@mandarin/study/records';
import { newRecordId } from '@/features/study/actions';
import { getStudyStore } from '@/features/study/store';
import { i18n } from '@/lib/i18n';

const systemPackNames = () => [i18n.t('packs.reading'), ...LEVELS.map((level) => i18n.t('common.level', { level }))];

async function taughtIn(content: ContentPack): Promise<IsTaught> {
  const ids = new Set((await taughtCharacters(content)).map(({ id }) => id));
  return (characterId) => ids.has(characterId);
}

/** Resolves with the new pack's id. Rejects with `PackNameError` when the name is refused. */
export async function createPack(name: string, characters: readonly SavedCharacter[] = []): Promise<string> {
  const id = newRecordId();
  await getStudyStore().update((snapshot) => {
    const now = Date.now();
    return [namePack(snapshot, { id, name }, systemPackNames(), now), ...addToPack(snapshot, id, characters, now)];
  });
  return id;
}

export const renamePack = (id: string, name: string): Promise<void> =>
  getStudyStore().update((snapshot) => [namePack(snapshot, { id, name }, systemPackNames(), Date.now())]);

export async function removeCharacters(content: ContentPack, packId: string, ids: readonly string[]): Promise<void> {
  const isTaught = await taughtIn(content);
  await getStudyStore().update((snapshot) => removeFromPack(snapshot, packId, ids, isTaught, Date.now()));
}

export async function discardPack(content: ContentPack, packId: string): Promise<void> {
  const isTaught = await taughtIn(content);
  await getStudyStore().update((snapshot) => deletePack(snapshot, packId, isTaught, Date.now()));
}
