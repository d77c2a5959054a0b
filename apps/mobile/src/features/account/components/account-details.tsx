import type { SyncState } from '@mandarin/study/sync';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ErrorText } from '@/components/error-text';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { showNotice } from '@/common/notices';
import { deleteAccount, exportAccount, syncNow } from '../actions';
import { describeFailure } from '../describe-failure';
import { useLastSync } from '../use-last-sync';
import { ChangePasswordSheet } from './change-password-sheet';
import { SignOutButton } from './sign-out-button';

function SyncCard({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const lastSync = useLastSync(state.lastSyncedAt);
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <RaisedCard title={t('account.signedIn')}>
      <AppText variant="strong">{state.email}</AppText>
      <AppText variant="small" color="softText" aria-live="polite">
        {state.isSyncing ? t('account.syncing') : lastSync}
      </AppText>
      {state.fault && <ErrorText>{t(`account.syncFault.${state.fault}`)}</ErrorText>}
      <RaisedButton icon="sync" label={t('account.syncNow')} busy={state.isSyncing} onPress={syncNow} />
      <RaisedButton kind="plain" label={t('account.password.change')} onPress={() => setIsChangingPassword(true)} />
      <SignOutButton label={t('account.signOut')} />
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </RaisedCard>
  );
}

function ServerCopyCard({ state }: { state: SyncState }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const exporting = useMutation({ mutationFn: exportAccount });
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showNotice({ text: t('account.copy.deleted') }),
  });

  function confirmDeletion() {
    deleting.reset();
    setIsConfirming(true);
  }

  return (
    <RaisedCard title={t('account.copy.title')}>
      <AppText variant="small" color="softText">
        {t('account.copy.about')}
      </AppText>
      <RaisedButton
        kind="plain"
        icon="tray-arrow-up"
        label={t('account.copy.export')}
        busy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exporting.error && <ErrorText>{describeFailure(t, exporting.error)}</ErrorText>}
      <RaisedButton kind="plain" icon="trash-can-outline" label={t('account.copy.delete')} onPress={confirmDeletion} />
      {!isConfirming && state.standing === 'deleting' && <ErrorText>{t('account.copy.inDoubt')}</ErrorText>}
      {!isConfirming && state.wasNotDeleted && <ErrorText>{t('account.copy.notDeleted')}</ErrorText>}
      {isConfirming && (
        <ConfirmSheet
          title={t('account.copy.deleteTitle')}
          consequence={t('account.copy.deleteConsequence')}
          confirmLabel={t('account.copy.deleteConfirm')}
          busy={deleting.isPending}
          error={
            state.wasNotDeleted ? t('account.copy.notDeleted') : deleting.error && describeFailure(t, deleting.error)
          }
          onConfirm={() => deleting.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RaisedCard>
  );
}

export function AccountDetails({ state }: { state: SyncState }) {
  return (
    <>
      <SyncCard state={state} />
      <ServerCopyCard state={state} />
    </>
  );
}
