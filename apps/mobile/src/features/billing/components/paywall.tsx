import { givesAccess, type Entitlement, type BillingPlan } from '@mandarin/study/entitlement';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ErrorText } from '@/components/error-text';
import { Loading } from '@/components/query-view';
import { RaisedButton } from '@/components/raised-button';
import { useSyncState } from '@/features/account';
import { useEntitlement } from '@/study/queries';
import { onReconnect } from '@/lib/network';
import { showNotice } from '@/common/notices';
import { buyPlan, restorePlan, useLastCheck } from '../actions';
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
  const [chosen, setChosen] = useState<BillingPlan>(held.plan ?? 'yearly');
  const asking = useMutation({ mutationFn: (plan: BillingPlan | null) => (plan ? buyPlan(plan) : restorePlan()) });
  const [answeredAtCheck, setAnsweredAtCheck] = useState<number | null>(null);
  const { state: account } = useSyncState();
  const checkedAt = useLastCheck(({ at }) => at);
  useEffect(() => onReconnect(() => void refetch()), [refetch]);

  // A check follows each change of circumstances (the network, the trial options, a plan that came by sync).
  const isCurrent = checkedAt === answeredAtCheck;

  function whyNoPlan(): string {
    if (account?.status !== 'signed-in') return t('billing.nothingToRestore');
    return t(account.fault ? 'billing.accountNotAsked' : 'billing.nothingInAccount');
  }

  /** One line at most: that of the last try, or else why there are no plans to show. */
  function trouble(): string | null {
    if (isCurrent && asking.error) return describeFailure(t, asking.error);
    if (isCurrent && asking.data && !subscribed) return whyNoPlan();
    return !offers && offersError ? describeFailure(t, offersError) : null;
  }

  /** Buys a plan, or with null restores one. */
  function ask(plan: BillingPlan | null) {
    const onSuccess = ({ status }: Entitlement) => {
      if (!givesAccess(status)) return;
      showNotice({ text: t(subscribed ? 'billing.upToDate' : 'billing.unlocked') });
      if (!subscribed) onUnlocked();
    };
    asking.mutate(plan, { onSuccess, onSettled: () => setAnsweredAtCheck(useLastCheck.getState().at) });
  }

  function retry() {
    asking.reset();
    void refetch();
  }

  function choose(plan: BillingPlan) {
    if (!asking.isPending) asking.reset();
    setChosen(plan);
  }

  const problem = trouble();
  const isHeld = subscribed && held.plan === chosen;
  const buyLabel = subscribed ? t(isHeld ? 'billing.resume' : `billing.switchTo.${chosen}`) : t('billing.subscribe');
  const isRestoring = asking.isPending && asking.variables === null;
  return (
    <>
      {held.status !== 'none' && <CurrentPlan />}
      <PaidBenefits />
      {offers && <PlanOffers offers={offers} chosen={chosen} onChoose={choose} />}
      {!offers && !offersError && <Loading />}
      {problem && <ErrorText>{problem}</ErrorText>}
      {!offers && offersError && <RaisedButton label={t('common.retry')} onPress={retry} />}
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
