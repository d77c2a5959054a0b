export * from './belongings';
export * from './leading-reading';
