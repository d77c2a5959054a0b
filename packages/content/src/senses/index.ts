export * from './first-senses';
export * from './fit';
export * from './glossary';
export * from './glosses';
export * from './labels';
export * from './look-up';
export * from './phrases';
export * from './wording';
export { isName } from './neighbours';
