export * from './parts';
export * from './rows';
export * from './syllable-closeness';
export * from './types';
