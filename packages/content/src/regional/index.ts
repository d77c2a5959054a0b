export * from './local-reading';
export * from './readings';
