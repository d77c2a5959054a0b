import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/badge';

/** Marks what a tap would find locked. */
export function LockBadge() {
  const { t } = useTranslation();
  return <Badge icon="lock" accent="sound" label={t('billing.paid')} />;
}
