import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { routes } from '@/common/routes';
import { useSyncState } from '../client';
import { useLastSync } from '../use-last-sync';

/** The account's line in Settings. */
export function AccountRow() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  const lastSync = useLastSync(state?.lastSyncedAt ?? null);
  const status = state?.status ?? 'guest';
  const words = {
    guest: { title: t('account.signInOrCreate'), detail: t('account.benefit') },
    'signed-in': { title: t('account.title'), detail: `${state?.email}\n${lastSync}` },
    'sign-in-again': { title: t('account.signInAgain'), detail: t('account.syncPaused') },
    'account-gone': { title: t('account.goneTitle'), detail: t('account.syncStopped') },
  };
  const icon =
    status === 'sign-in-again' || status === 'account-gone' ? (
      <Icon name="alert-circle-outline" color="danger" />
    ) : (
      <Icon name="account-outline" color="softText" />
    );
  return <LinkRow {...words[status]} leading={icon} onPress={() => router.push(routes.account)} />;
}
