import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { API_ADDRESS } from '@/lib/api-address';
import { useSyncState } from '../client';
import { SignInForm } from './sign-in-form';

/** For Onboarding, which ends by itself once the account's Profile has come down. */
export function ReturningLearnerButton() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  const [isOpen, setIsOpen] = useState(false);
  if (API_ADDRESS === null) return null;
  if (state?.status === 'signed-in') {
    return (
      <AppText variant="small" color="softText" centered role="status">
        {t(state.isSyncing ? 'account.fetchingProgress' : 'account.signedInAs', { email: state.email })}
      </AppText>
    );
  }
  return (
    <>
      <RaisedButton kind="plain" label={t('account.returning')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('account.title')} onClose={() => setIsOpen(false)}>
          <SignInForm />
        </Sheet>
      )}
    </>
  );
}
