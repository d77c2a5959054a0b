export * from './display';
export * from './letters';
export * from './numbered';
export * from './syllables';
export * from './zhuyin';
export * from './running';
