export * from './note';
export * from './reading-writer';
