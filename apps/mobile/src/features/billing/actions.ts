import { checkEntitlement, type LocalBehaviour } from '@mandarin/study/billing';
import { afterAnswer, type Entitlement, type BillingPlan } from '@mandarin/study/entitlement';
import { create } from 'zustand';
import { syncAndWait, syncNow } from '@/features/account';
import { saveEntitlement } from '@/study/actions';
import { queryClient } from '@/common/query-client';
import { billing, localBehaviour, storedEntitlement } from './service';

interface LastCheck {
  /** When this run of the app last finished a check, answered or not. */
  at: number | null;
  /** The `updatedAt` of the record that was checked. */
  of: number | null;
}

export const useLastCheck = create<LastCheck>(() => ({ at: null, of: null }));

/** A learner who never had a plan needs no record. */
async function keep(entitlement: Entitlement): Promise<Entitlement> {
  if (entitlement.status !== 'none' || storedEntitlement().status !== 'none') await saveEntitlement(entitlement);
  return entitlement;
}

const keepAnswer = (answer: Entitlement) => keep(afterAnswer(storedEntitlement(), answer, Date.now()));

/** Goes up at once, so that the learner's other devices can restore it. */
export const buyPlan = (plan: BillingPlan): Promise<Entitlement> =>
  billing.purchase(plan).then(keepAnswer).finally(syncNow);

/** A plan that was bought on another device is in the account, so that is asked first. */
export const restorePlan = (): Promise<Entitlement> =>
  syncAndWait()
    .then(() => billing.restore())
    .then(keepAnswer);

export const cancelPlan = (): Promise<Entitlement> => billing.cancel().then(keepAnswer);

export async function checkPlan(): Promise<void> {
  const held = storedEntitlement();
  const checked = await checkEntitlement(billing, held, () => Date.now());
  // A result that can't be stored counts as no answer: the grace of the stored record runs on.
  await keep(checked).catch(() => undefined);
  useLastCheck.setState({ at: Date.now(), of: held.updatedAt });
}

export async function setLocalBehaviour(behaviour: LocalBehaviour): Promise<void> {
  await localBehaviour.write(behaviour);
  await Promise.all([checkPlan(), queryClient.resetQueries({ queryKey: ['billing'] })]);
}
