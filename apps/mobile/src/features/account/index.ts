export { syncAndWait, syncNow } from './actions';
export { useSyncState } from './client';
export { AccountPanel } from './components/account-panel';
export { AccountRow } from './components/account-row';
export { ResetSheet } from './components/reset-sheet';
export { ReturningLearnerRow } from './components/returning-learner-row';
export { SyncTriggers } from './components/sync-triggers';
