export * from './annotate';
export * from './packed-tokens';
export type { Word, WordLookup } from './word';
