import type { SavedCharacter } from '@mandarin/study/packs';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { saveCharacters } from '@/features/study/actions';
import { useContentPack } from '@/hooks/use-content';
import { showNotice } from '@/lib/notices';
import { removeCharacters } from './actions';
import type { SavedPack } from './types';

/** Takes a character out of a pack without asking, and offers to put it back. */
export function useRemoval({ id, name }: SavedPack) {
  const { t } = useTranslation();
  const content = useContentPack();
  return useCallback(
    (character: SavedCharacter, glyph: string) => {
      const sayFailed = () => showNotice({ text: t('common.saveFailed') });
      const undo = { label: t('packs.undo'), onPress: () => void saveCharacters(id, [character]).catch(sayFailed) };
      removeCharacters(content, id, [character.characterId]).then(
        () => showNotice({ text: t('packs.removed', { text: glyph, pack: name }), action: undo, passes: true }),
        sayFailed,
      );
    },
    [t, content, id, name],
  );
}
