export * from './due';
export * from './queue';
export * from './resume';
export * from './session';
export * from './stages';
