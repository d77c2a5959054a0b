export * from './entry';
export * from './look-up';
export * from './open-dictionary';
export * from './schema';
export * from './spellings';
