import { taughtCharacters } from '@mandarin/content/characters';
import { levelWords } from '@mandarin/content/flashcards';
import { groupedBy } from '@mandarin/content/links';
import { levelPackId, ownPacks, savedByPack, wordPackId } from '@mandarin/study/packs';
import { READING_PACK_ID, type Snapshot } from '@mandarin/study/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/study/store';
import { useContentQuery } from '@/hooks/use-content';
import { onceEach } from '@/common/once-each';
import type { LevelPack, SavedPack } from './types';

const byName = onceEach(ownPacks);
const contentsOf = onceEach((packs: Snapshot['packs']) =>
  onceEach((memberships: Snapshot['memberships']) => savedByPack({ packs, memberships })),
);

/** "Saved from reading", then the learner's own packs by name. */
export function useSavedPacks(): SavedPack[] {
  const { t } = useTranslation();
  const packs = useSnapshot((snapshot) => snapshot.packs);
  const memberships = useSnapshot((snapshot) => snapshot.memberships);
  return useMemo(() => {
    const byPack = contentsOf(packs)(memberships);
    return [{ id: READING_PACK_ID, name: t('packs.reading') }, ...byName(packs)].map(({ id, name }) => ({
      id,
      name,
      subjectIds: byPack.get(id) ?? [],
    }));
  }, [packs, memberships, t]);
}

/** Each level's pack of characters, then each level's pack of words. They come from the content pack, and are never stored. */
export function useLevelPacks() {
  const { t } = useTranslation();
  return useContentQuery(['level-packs'], async (content): Promise<LevelPack[]> => {
    const [characters, words] = await Promise.all([taughtCharacters(content), levelWords(content)]);
    const kinds = [
      { holds: 'characters', taught: characters, idOf: levelPackId, nameKey: 'common.level' },
      { holds: 'words', taught: words, idOf: wordPackId, nameKey: 'packs.levelWords' },
    ] as const;
    return kinds.flatMap(({ holds, taught, idOf, nameKey }) =>
      groupedBy<{ id: string; level: number }>(taught, ({ level }) => level).map(({ value: level, items }) => ({
        id: idOf(level),
        name: t(nameKey, { level }),
        level,
        holds,
        subjectIds: items.map(({ id }) => id),
      })),
    );
  });
}
