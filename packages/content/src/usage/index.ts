export * from './schema';
export * from './spoken-tones';
export * from './word-details';
export * from './word-usage';
