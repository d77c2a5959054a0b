export * from './entry';
export * from './entry-record';
export * from './look-up';
export * from './open-dictionary';
export * from './ranks';
export * from './read-text';
export * from './schema';
export * from './spellings';
