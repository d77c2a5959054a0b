export * from './examples';
export * from './schema';
export * from './sentence';
export * from './highlight';
