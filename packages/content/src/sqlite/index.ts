export * from './engine';
export type { DatabaseFile } from './read-only-files';
