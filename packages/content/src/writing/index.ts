export * from './attempt';
export * from './judge';
export * from './standard-order';
