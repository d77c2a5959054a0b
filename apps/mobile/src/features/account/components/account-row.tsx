import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { routes } from '@/lib/routes';
import { useSyncState } from '../client';
import { useLastSync } from '../use-last-sync';

/** The account's line in Settings. */
export function AccountRow() {
  const { t } = useTranslation();
  const { state } = useSyncState();
  const lastSync = useLastSync(state?.lastSyncedAt ?? null);
  const open = () => router.push(routes.account);

  if (state?.status === 'signed-in') {
    const detail = `${state.email}\n${lastSync}`;
    return <LinkRow title={t('account.title')} detail={detail} onPress={open} />;
  }
  if (state?.status === 'sign-in-again') {
    const warning = <Icon name="alert-circle-outline" color="danger" />;
    return (
      <LinkRow title={t('account.signInAgain')} detail={t('account.syncPaused')} leading={warning} onPress={open} />
    );
  }
  return <LinkRow title={t('account.signInOrCreate')} detail={t('account.benefit')} onPress={open} />;
}
