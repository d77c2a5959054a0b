export * from './flashcard';
export * from './studied-form';
export type * from './types';
