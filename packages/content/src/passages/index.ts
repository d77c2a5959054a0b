export * from './grade';
export * from './line-breaks';
export * from './look-up';
export * from './passage';
export * from './read-passages';
export * from './word-levels';
