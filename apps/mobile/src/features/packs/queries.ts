import { ownPacks, savedByPack } from '@mandarin/study/packs';
import { READING_PACK_ID } from '@mandarin/study/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/features/study/store';
import type { SavedPack } from './types';

/** "Saved from reading", then the learner's own packs by name. */
export function useSavedPacks(): SavedPack[] {
  const { t } = useTranslation();
  const packs = useSnapshot((snapshot) => snapshot.packs);
  const memberships = useSnapshot((snapshot) => snapshot.memberships);
  return useMemo(() => {
    const byPack = savedByPack({ packs, memberships });
    return [{ id: READING_PACK_ID, name: t('packs.reading') }, ...ownPacks(packs)].map(({ id, name }) => ({
      id,
      name,
      characterIds: byPack.get(id) ?? [],
    }));
  }, [packs, memberships, t]);
}
