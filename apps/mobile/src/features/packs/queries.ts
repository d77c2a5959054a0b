import { taughtCharacters } from '@mandarin/content/characters';
import { describeSubject } from '@mandarin/content/flashcards';
import { levelPackId, ownPacks, savedByPack, type SavedCharacter } from '@mandarin/study/packs';
import { LEVELS, READING_PACK_ID } from '@mandarin/study/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/features/study/store';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';
import type { LevelPack, SavedPack } from './types';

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

/** The nine level packs. They come from the content pack, and are never stored. */
export function useLevelPacks() {
  const { t } = useTranslation();
  return useContentQuery(['level-packs'], async (content): Promise<LevelPack[]> => {
    const characters = await taughtCharacters(content);
    return LEVELS.map((level) => ({
      id: levelPackId(level),
      name: t('common.level', { level }),
      level,
      characterIds: characters.filter((character) => character.level === level).map(({ id }) => id),
    }));
  });
}

export function useStudiedForm({ characterId, form }: SavedCharacter) {
  const subjectId = form ? `${characterId}|${form}|` : characterId;
  const script = useScript();
  return useContentQuery(['studied-form', subjectId, script], (content) => describeSubject(content, subjectId, script));
}
