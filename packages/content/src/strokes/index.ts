export * from './codec';
export * from './geometry';
export * from './read-strokes';
export * from './types';
