export * from './flashcard';
export * from './level-words';
export { describeSubject, type SubjectRow } from './subject';
export { characterSubject, subjectOfWord, subjectsOfGlyphs } from './subject-id';
export type * from './types';
