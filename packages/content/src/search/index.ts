export * from './english-words';
export * from './excerpt';
export * from './query';
export * from './reading-key';
