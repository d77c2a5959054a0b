import { givesAccess, type Entitlement, type Plan } from '@mandarin/study/entitlement';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { Loading } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { useEntitlement } from '@/features/study/queries';
import { onReconnect } from '@/lib/network';
import { showNotice } from '@/lib/notices';
import { buyPlan, restorePlan } from '../actions';
import { describeFailure } from '../describe-failure';
import { usePlanOffers } from '../queries';
import { useLocks } from '../use-locks';
import { CurrentPlan } from './current-plan';
import { PaidBenefits } from './paid-benefits';
import { PlanOffers } from './plan-offers';

/** Sells the plans to a free learner, and lets a subscriber change or cancel theirs. It needs no profile. */
export function Paywall({ onUnlocked }: { onUnlocked: () => void }) {
  const { t } = useTranslation();
  const held = useEntitlement();
  const { subscribed } = useLocks();
  const { data: offers, error: offersError, refetch } = usePlanOffers();
  const [chosen, setChosen] = useState<Plan>(held.plan ?? 'yearly');
  const asking = useMutation({ mutationFn: (plan: Plan | null) => (plan ? buyPlan(plan) : restorePlan()) });
  useEffect(() => onReconnect(() => void refetch()), [refetch]);

  /** Buys a plan, or with null restores one. */
  function ask(plan: Plan | null) {
    const onSuccess = ({ status }: Entitlement) => {
      if (!givesAccess(status)) return;
      showNotice({ text: t(subscribed ? 'billing.upToDate' : 'billing.unlocked') });
      if (!subscribed) onUnlocked();
    };
    asking.mutate(plan, { onSuccess });
  }

  const isHeld = subscribed && held.plan === chosen;
  const buyLabel = subscribed ? t(isHeld ? 'billing.resume' : `billing.switchTo.${chosen}`) : t('billing.subscribe');
  const isRestoring = asking.isPending && asking.variables === null;
  return (
    <>
      {held.status !== 'none' && <CurrentPlan />}
      <PaidBenefits />
      {offers && <PlanOffers offers={offers} chosen={chosen} onChoose={setChosen} />}
      {!offers && !offersError && <Loading />}
      {!offers && offersError && (
        <>
          <ErrorText>{describeFailure(t, offersError)}</ErrorText>
          <RaisedButton label={t('common.retry')} onPress={() => void refetch()} />
        </>
      )}
      {asking.isError && <ErrorText>{describeFailure(t, asking.error)}</ErrorText>}
      {asking.data && !givesAccess(asking.data.status) && <ErrorText>{t('billing.nothingToRestore')}</ErrorText>}
      {offers && !(isHeld && held.renews) && (
        <RaisedButton label={buyLabel} busy={asking.isPending && !isRestoring} onPress={() => ask(chosen)} />
      )}
      <RaisedButton kind="plain" label={t('billing.restore')} busy={isRestoring} onPress={() => ask(null)} />
      <AppText variant="small" color="softText" centered>
        {t('billing.noMoney')}
      </AppText>
    </>
  );
}
