export * from './glyphs';
export * from './taught';
export type * from './types';
