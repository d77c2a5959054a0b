export * from './english-words';
export * from './excerpt';
export type { FurtherSentences, GroupKind } from './found';
export { PAGE_ROWS, type GroupLengths, type ResultGroup } from './page';
export { isTooLong, MAX_QUERY_LENGTH, parseQuery } from './query';
export { readingKey } from './reading-key';
export * from './rows';
export * from './search';
export * from './stems';
