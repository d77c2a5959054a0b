export * from './merge';
export * from './schemas';
