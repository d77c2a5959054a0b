import { Badge } from '@/components/badge';
import { t } from '@/common/i18n';

/** Marks what a tap would find locked. */
export function LockBadge() {
  return <Badge icon="lock" accent="sound" label={t('billing.paid')} />;
}
