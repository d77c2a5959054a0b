export { NewerStorageError } from './format';
export * from './key-value';
export * from './study-store';
