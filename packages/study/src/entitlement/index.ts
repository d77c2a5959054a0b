export * from '../records/entitlement';
export * from './locks';
export * from './status';
