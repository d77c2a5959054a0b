export * from './english-words';
export * from './excerpt';
export type { GroupKind } from './found';
export { isTooLong, MAX_QUERY_LENGTH, parseQuery } from './query';
export { readingKey } from './reading-key';
export * from './search';
