export type { WithDatabase } from './anki-package';
export { LIST_MAX_MB, LIST_MAX_ROWS, WORD_MAX_LENGTH, WordListError } from './limits';
export * from './read-list';
export type { ListWord, UnreadRow, WordList } from './types';
export * from './write-list';
