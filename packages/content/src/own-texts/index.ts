export * from './prepare';
export * from './readable';
export * from './sections';
