import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { saveSubjects } from '@/study/actions';
import { showNotice } from '@/common/notices';
import { removeSubjects } from './actions';
import type { SavedPack } from './types';

/** Takes a subject out of a pack without asking, and offers to put it back. */
export function useRemoval({ id, name }: SavedPack) {
  const { t } = useTranslation();
  return useCallback(
    (subjectId: string, text: string) => {
      const sayFailed = () => showNotice({ text: t('common.saveFailed') });
      const undo = { label: t('packs.undo'), onPress: () => void saveSubjects(id, [{ subjectId }]).catch(sayFailed) };
      removeSubjects(id, [subjectId]).then(
        () => showNotice({ text: t('packs.removed', { text, pack: name }), action: undo, passes: true }),
        sayFailed,
      );
    },
    [t, id, name],
  );
}
