export * from './calendar';
export * from './streak';
