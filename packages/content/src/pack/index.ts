export * from './content-pack';
export * from './manifest';
