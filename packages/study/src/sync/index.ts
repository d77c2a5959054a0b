export { RefusedError, UnreachableError, type Connection } from './api-call';
export * from './auth-protocol';
export { MOST_COUNTED, type AtStake, type HeldSignIn, type WayIn } from './entering';
export { isAccountGone, linkSchema, type Kept, type Link } from './link';
export * from './protocol';
export { heldTokensSchema, SessionEndedError, type HeldTokens } from './session';
export * from './sync-client';
export type { SyncState } from './sync-state';
