import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { RaisedButton } from '@/components/raised-button';
import { RaisedCard } from '@/components/raised-card';
import { useEntitlement } from '@/study/queries';
import { cancelPlan } from '../actions';
import { describeFailure } from '../describe-failure';
import { useLocks } from '../use-locks';
import { usePlanSummary } from '../use-plan-summary';

/** Where the learner's plan stands, and the way to cancel it. */
export function CurrentPlan() {
  const { t } = useTranslation();
  const { renews } = useEntitlement();
  const { subscribed } = useLocks();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancelling = useMutation({ mutationFn: cancelPlan, onSuccess: () => setIsConfirming(false) });
  const askToCancel = () => {
    cancelling.reset();
    setIsConfirming(true);
  };
  return (
    <RaisedCard title={t('billing.yourPlan')}>
      <AppText aria-live="polite">{usePlanSummary()}</AppText>
      {subscribed && renews && <RaisedButton kind="plain" label={t('billing.cancel.ask')} onPress={askToCancel} />}
      {isConfirming && (
        <ConfirmSheet
          title={t('billing.cancel.title')}
          consequence={t('billing.cancel.consequence')}
          confirmLabel={t('billing.cancel.confirm')}
          busy={cancelling.isPending}
          error={cancelling.isError ? describeFailure(t, cancelling.error) : null}
          onConfirm={() => cancelling.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </RaisedCard>
  );
}
