export * from './types';
export * from './han';
