import { TEXT_TITLE_MAX_LENGTH, tidyTitle, type TextSummary } from '@mandarin/study/texts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { deleteText, renameText } from '../actions';

/** Renames or deletes a text. */
export function EditTextSheet({ text, onClose }: { text: TextSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(text.title);
  const [isDeleting, setIsDeleting] = useState(false);
  const renaming = useMutation({ mutationFn: () => renameText(text.id, title), onSuccess: onClose });
  const deleting = useMutation({ mutationFn: () => deleteText(text.id), onSuccess: onClose });
  if (isDeleting) {
    return (
      <ConfirmSheet
        title={t('ownTexts.deleteTitle', { title: text.title })}
        consequence={t('ownTexts.deleteConsequence')}
        confirmLabel={t('ownTexts.delete')}
        busy={deleting.isPending}
        error={deleting.error && t('common.saveFailed')}
        onConfirm={() => deleting.mutate()}
        onClose={onClose}
      />
    );
  }
  const isBlank = tidyTitle(title) === '';
  return (
    <Sheet title={t('ownTexts.editTitle')} onClose={onClose}>
      <TextField
        label={t('ownTexts.title')}
        value={title}
        maxLength={TEXT_TITLE_MAX_LENGTH}
        error={isBlank ? t('ownTexts.noTitle') : renaming.error && t('common.saveFailed')}
        onChangeText={setTitle}
      />
      <RaisedButton
        label={t('ownTexts.rename')}
        disabled={isBlank}
        busy={renaming.isPending}
        onPress={() => renaming.mutate()}
      />
      <RaisedButton
        kind="plain"
        icon="trash-can-outline"
        label={t('ownTexts.delete')}
        onPress={() => setIsDeleting(true)}
      />
    </Sheet>
  );
}
