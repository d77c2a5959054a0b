export * from './flashcard';
export type * from './types';
