import { accessEndsAt } from '@mandarin/study/entitlement';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '@/study/queries';
import { useClock } from '@/hooks/use-clock';
import { useEntitlementStatus } from './queries';

/** Where the learner's plan stands, in a line or two. */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const status = useEntitlementStatus();
  const { plan, expiresAt, renews } = entitlement;
  const hasTimeLeft = useClock((now) => expiresAt !== null && now < expiresAt);
  const dateOf = (instant: number) => format(instant, 'd MMM yyyy');

  if (status === 'none' || plan === null || expiresAt === null) return t('billing.standing.none');
  if (status === 'expired' && !renews && hasTimeLeft)
    return t('billing.standing.unconfirmedUntil', { date: dateOf(expiresAt) });
  if (status === 'expired') return t(renews ? 'billing.standing.unconfirmed' : 'billing.standing.ended');
  if (status === 'grace') return t('billing.standing.grace', { date: dateOf(accessEndsAt(entitlement)) });
  const terms = { plan: t(`billing.plan.${plan}`), date: dateOf(expiresAt) };
  return t(renews ? 'billing.standing.renews' : 'billing.standing.ends', terms);
}
