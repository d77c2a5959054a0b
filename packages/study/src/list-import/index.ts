export * from './list-import';
