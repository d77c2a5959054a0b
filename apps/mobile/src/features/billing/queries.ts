import { CHECK_INTERVAL_MS, statusAt, type EntitlementStatus } from '@mandarin/study/entitlement';
import { useQuery } from '@tanstack/react-query';
import { useEntitlement } from '@/study/queries';
import { useClock } from '@/hooks/use-clock';
import { useLastCheck } from './actions';
import { billing, localBehaviour } from './service';

export function useEntitlementStatus(): EntitlementStatus {
  const entitlement = useEntitlement();
  return useClock((now) => statusAt(entitlement, now));
}

/** True until a check has finished: from launch, each day, and when a sync or an import brings another plan. */
export function useCheckIsDue(): boolean {
  const { at, of } = useLastCheck();
  const { updatedAt } = useEntitlement();
  return useClock((now) => at === null || of !== updatedAt || Math.abs(now - at) >= CHECK_INTERVAL_MS);
}

export const usePlanOffers = () =>
  useQuery({ queryKey: ['billing', 'plans'], queryFn: () => billing.getPlans(), gcTime: 0 });

export const useLocalBehaviour = () =>
  useQuery({ queryKey: ['billing', 'behaviour'], queryFn: localBehaviour.read, gcTime: 0 });
