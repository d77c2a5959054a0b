import type { SyncState } from '@mandarin/study/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { LinkRow } from '@/components/link-row';
import { RaisedButton } from '@/components/raised-button';
import { Sheet } from '@/components/sheet';
import { API_ADDRESS } from '@/lib/api-address';
import { syncNow } from '../actions';
import { useSyncState } from '../client';
import { SignInForm } from './sign-in-form';
import { SignOutButton } from './sign-out-button';
import { SyncTriggers } from './sync-triggers';

function FirstSync({ state: { isSyncing, email, fault } }: { state: SyncState }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="strong" role="status">
        {t(isSyncing ? 'account.fetchingProgress' : 'account.signedInAs', { email })}
      </AppText>
      {fault && (
        <>
          <ErrorText>
            {fault === 'unreachable' ? t('account.firstSyncFailed') : t(`account.syncFault.${fault}`)}
          </ErrorText>
          <RaisedButton icon="sync" label={t('common.retry')} busy={isSyncing} onPress={syncNow} />
        </>
      )}
      <SignOutButton label={t('account.signOut')} />
    </>
  );
}

function SignInRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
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

/** For Onboarding, which ends by itself once the account's Profile has come down. */
export function ReturningLearnerRow() {
  const { state } = useSyncState();
  if (API_ADDRESS === null) return null;
  return (
    <>
      <SyncTriggers />
      {state?.status === 'signed-in' ? <FirstSync state={state} /> : <SignInRow />}
    </>
  );
}
