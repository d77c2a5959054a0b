import { useEffect } from 'react';
import { onReconnect } from '@/lib/network';
import { checkPlan, useLastCheck } from '../actions';
import { useCheckIsDue } from '../queries';

/** Checks the entitlement whenever that is due, and when the network comes back. It draws nothing. */
export function PlanChecker() {
  const isDue = useCheckIsDue();
  // A plan that arrives during a check leaves the next one due at once.
  const lastCheck = useLastCheck();
  useEffect(() => {
    if (isDue) void checkPlan();
  }, [isDue, lastCheck]);
  useEffect(() => onReconnect(() => void checkPlan()), []);
  return null;
}
