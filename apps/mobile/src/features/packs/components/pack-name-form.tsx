import { PackNameError } from '@mandarin/study/packs';
import { PACK_NAME_MAX_LENGTH } from '@mandarin/study/records';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RaisedButton } from '@/components/raised-button';
import { TextField } from '@/components/text-field';

interface PackNameFormProps {
  initialName?: string;
  submitLabel: string;
  /** Its rejection is shown beside the field. */
  onSubmit: (name: string) => Promise<void>;
}

export function PackNameForm({ initialName = '', submitLabel, onSubmit }: PackNameFormProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: onSubmit });
  const message =
    error instanceof PackNameError
      ? t(`packs.nameFault.${error.fault}`, { max: PACK_NAME_MAX_LENGTH })
      : error && t('common.saveFailed');
  return (
    <>
      <TextField
        label={t('packs.name')}
        value={name}
        error={message}
        autoFocus
        returnKeyType="done"
        onChangeText={(typed) => {
          setName(typed);
          if (error) reset();
        }}
        onSubmitEditing={() => mutate(name)}
      />
      <RaisedButton label={submitLabel} busy={isPending} onPress={() => mutate(name)} />
    </>
  );
}
