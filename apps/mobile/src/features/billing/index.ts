export { LockBadge } from './components/lock-badge';
export { LockGate } from './components/lock-gate';
export { Paywall } from './components/paywall';
export { PlanChecker } from './components/plan-checker';
export { PlanRow } from './components/plan-row';
export { TrialOptions } from './components/trial-options';
export { useLocks } from './use-locks';
