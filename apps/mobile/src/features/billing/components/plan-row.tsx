import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { LinkRow } from '@/components/link-row';
import { routes } from '@/common/routes';
import { usePlanSummary } from '../use-plan-summary';

/** Settings' way to the Paywall, where a subscriber also manages the plan. */
export function PlanRow() {
  const { t } = useTranslation();
  return (
    <LinkRow
      leading={<Icon name="star-outline" color="softText" />}
      title={t('billing.subscription')}
      detail={usePlanSummary()}
      onPress={() => router.push(routes.paywall)}
    />
  );
}
