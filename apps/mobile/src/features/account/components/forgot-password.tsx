import { forgotPasswordSchema, RESET_CODE, resetPasswordSchema, type CodeDelivery } from '@mandarin/study/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { showNotice } from '@/common/notices';
import { askForResetCode, enterAccount } from '../actions';
import { describeFailure } from '../describe-failure';
import { useCheckedForm } from '../use-checked-form';
import { CodeField, EmailField, PasswordField } from './fields';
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
      <EmailField {...form.field('email')} enterKeyHint="go" onSubmitEditing={form.submit} />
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
      <EmailField {...form.field('email')} />
      <CodeField {...form.field('code')} />
      <PasswordField
        isNew
        label={t('account.password.new')}
        {...form.field('password')}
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
