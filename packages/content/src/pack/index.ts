export * from './blobs';
export * from './content-pack';
export * from './manifest';
