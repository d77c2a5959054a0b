export { RefusedError, UnreachableError, type Connection } from './api-call';
export * from './auth-protocol';
export * from './link';
export * from './protocol';
export { heldTokensSchema, SessionEndedError, type HeldTokens } from './session';
export * from './sync-client';
