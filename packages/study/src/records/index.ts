export * from './any-record';
export * from './conflicts';
export * from './merge';
export * from './schemas';
export * from './settings';
export * from './snapshot';
export * from './versions';
