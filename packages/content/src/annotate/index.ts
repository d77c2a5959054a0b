export * from './annotate';
export * from './packed-tokens';
export type { Word } from './word';
