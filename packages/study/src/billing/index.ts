export * from './billing-service';
export * from './check';
export * from './local-billing';
