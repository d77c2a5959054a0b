import { CHECK_INTERVAL_MS, statusAt, type EntitlementStatus } from '@mandarin/study/entitlement';
import { useQuery } from '@tanstack/react-query';
import { useEntitlement } from '@/features/study/queries';
import { useClock } from '@/hooks/use-clock';
import { useLastCheck } from './actions';
import { billing, localBehaviour } from './service';

export function useEntitlementStatus(): EntitlementStatus {
  const entitlement = useEntitlement();
  return useClock((now) => statusAt(entitlement, now));
}

/** True from launch, and again each day, until that check has finished. */
export function useCheckIsDue(): boolean {
  const { at } = useLastCheck();
  return useClock((now) => at === null || Math.abs(now - at) >= CHECK_INTERVAL_MS);
}

export const usePlanOffers = () =>
  useQuery({ queryKey: ['billing', 'plans'], queryFn: () => billing.getPlans(), gcTime: 0 });

export const useLocalBehaviour = () =>
  useQuery({ queryKey: ['billing', 'behaviour'], queryFn: localBehaviour.read, gcTime: 0 });
