export * from './merge';
export * from './schemas';
export * from './snapshot';
