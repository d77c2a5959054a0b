import { useEffect } from 'react';
import { onReconnect } from '@/lib/network';
import { checkPlan } from '../actions';
import { useCheckIsDue } from '../queries';

/** Checks the entitlement at launch, once a day, and when the network comes back. It draws nothing. */
export function PlanChecker() {
  const isDue = useCheckIsDue();
  useEffect(() => {
    if (isDue) void checkPlan();
  }, [isDue]);
  useEffect(() => onReconnect(() => void checkPlan()), []);
  return null;
}
