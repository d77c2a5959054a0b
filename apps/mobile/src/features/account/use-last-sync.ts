import { wallClock } from '@mandarin/study/days';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/study/queries';

/** Says when the last sync was. */
export function useLastSync(lastSyncedAt: number | null): string {
  const { t } = useTranslation();
  const { timezone } = useProfile();
  if (lastSyncedAt === null) return t('account.neverSynced');
  return t('account.lastSynced', { when: format(wallClock(lastSyncedAt, timezone), 'd MMM yyyy, HH:mm') });
}
