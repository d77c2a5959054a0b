import { forgotPasswordSchema, RESET_CODE, resetPasswordSchema, type CodeDelivery } from '@mandarin/study/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { TextField } from '@/components/text-field';
import { showNotice } from '@/lib/notices';
import { askForResetCode, enterAccount } from '../actions';
import { describeFailure } from '../describe-failure';
import { useCheckedForm } from '../use-checked-form';
import { EmailField, PasswordField } from './fields';
import { OtherProgressSheet } from './other-progress-sheet';

interface Asked {
  email: string;
  /** Absent if the learner came with a code. */
  delivery?: CodeDelivery['delivery'];
}

function AskForCode({ knownEmail, onAsked }: { knownEmail: string; onAsked: (asked: Asked) => void }) {
  const { t } = useTranslation();
  const form = useCheckedForm({ email: knownEmail }, forgotPasswordSchema, async ({ email }) =>
    onAsked({ email, ...(await askForResetCode(email)) }),
  );
  return (
    <>
      <AppText color="softText">{t('account.forgot.about')}</AppText>
      <EmailField
        value={form.typed.email}
        isRefused={form.isRefused('email')}
        enterKeyHint="go"
        onChangeText={(email) => form.type({ email })}
        onSubmitEditing={form.submit}
      />
      {form.failure && <ErrorText>{describeFailure(t, form.failure)}</ErrorText>}
      <RaisedButton label={t('account.forgot.ask')} busy={form.isBusy} onPress={form.submit} />
      <RaisedButton kind="plain" label={t('account.forgot.haveCode')} onPress={() => onAsked(form.typed)} />
    </>
  );
}

function UseCode({ email, delivery }: Asked) {
  const { t } = useTranslation();
  const form = useCheckedForm({ email, code: '', password: '' }, resetPasswordSchema, async (reset) => {
    const held = await enterAccount('reset-password', reset);
    showNotice({ text: t('account.password.changed') });
    return held;
  });
  return (
    <>
      {delivery && (
        <AppText role="status">{t(`account.forgot.delivery.${delivery}`, { email, ...RESET_CODE })}</AppText>
      )}
      <EmailField
        value={form.typed.email}
        isRefused={form.isRefused('email')}
        onChangeText={(typed) => form.type({ email: typed })}
      />
      <TextField
        label={t('account.forgot.code')}
        value={form.typed.code}
        error={form.isRefused('code') ? t('account.forgot.badCode', RESET_CODE) : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={(code) => form.type({ code })}
      />
      <PasswordField
        isNew
        label={t('account.password.new')}
        value={form.typed.password}
        isRefused={form.isRefused('password')}
        onChangeText={(password) => form.type({ password })}
        onSubmitEditing={form.submit}
      />
      {form.failure && <ErrorText>{describeFailure(t, form.failure)}</ErrorText>}
      <RaisedButton label={t('account.forgot.submit')} busy={form.isBusy} onPress={form.submit} />
      {form.result && <OtherProgressSheet held={form.result} onClose={form.startOver} />}
    </>
  );
}

export function ForgotPassword({ knownEmail }: { knownEmail: string }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked | null>(null);
  return (
    <>
      <AppText variant="heading" role="heading" aria-level={2}>
        {t('account.forgot.title')}
      </AppText>
      {asked ? <UseCode {...asked} /> : <AskForCode knownEmail={knownEmail} onAsked={setAsked} />}
    </>
  );
}
