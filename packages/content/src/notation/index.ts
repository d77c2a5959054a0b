export * from './note';
export * from './reading-writer';
export { SIGN_JOINER } from './zhuyin';
