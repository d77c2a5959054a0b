export * from './own-text';
export * from './shelf';
