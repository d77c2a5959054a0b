export * from './entitlement';
export * from './locks';
export * from './status';
