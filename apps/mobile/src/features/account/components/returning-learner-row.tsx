import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { API_ADDRESS } from '@/lib/api-address';
import { useSyncState } from '../client';
import { SignInForm } from './sign-in-form';

/** For Onboarding, which ends by itself once the account's Profile has come down. */
export function ReturningLearnerRow() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  const [isOpen, setIsOpen] = useState(false);
  if (API_ADDRESS === null) return null;
  if (state?.status === 'signed-in') {
    return (
      <AppText variant="strong" role="status">
        {t(state.isSyncing ? 'account.fetchingProgress' : 'account.signedInAs', { email: state.email })}
      </AppText>
    );
  }
  return (
    <>
      <LinkRow title={t('account.returning')} detail={t('account.returningDetail')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('account.title')} onClose={() => setIsOpen(false)}>
          <SignInForm />
        </Sheet>
      )}
    </>
  );
}
