export * from './reading-writer';
