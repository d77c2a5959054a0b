export * from './queue';
export * from './session';
export * from './stages';
