export * from './comprehension';
