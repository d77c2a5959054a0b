export * from './look-up';
export * from './phrase';
export * from './schema';
