import { changePasswordSchema } from '@mandarin/study/sync';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { showNotice } from '@/common/notices';
import { changePassword } from '../actions';
import { describeFailure } from '../describe-failure';
import { useCheckedForm } from '../use-checked-form';
import { PasswordField } from './fields';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const newField = useRef<TextInput>(null);
  const form = useCheckedForm({ currentPassword: '', password: '' }, changePasswordSchema, async (change) => {
    await changePassword(change);
    showNotice({ text: t('account.password.changed') });
    onClose();
  });
  return (
    <Sheet title={t('account.password.change')} onClose={() => form.isBusy || onClose()}>
      <PasswordField
        isNew={false}
        label={t('account.password.current')}
        {...form.field('currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newField.current?.focus()}
      />
      <PasswordField
        isNew
        ref={newField}
        label={t('account.password.new')}
        {...form.field('password')}
        onSubmitEditing={form.submit}
      />
      {form.failure && <ErrorText>{describeFailure(t, form.failure)}</ErrorText>}
      <RaisedButton label={t('account.password.save')} busy={form.isBusy} onPress={form.submit} />
    </Sheet>
  );
}
