export * from './flashcard';
export * from './level-words';
export { describeSubject, readSubject, type SubjectRow } from './subject';
export { entrySubject, subjectOfWord, subjectsOfGlyphs } from './subject-id';
export type * from './types';
