export * from './backup-file';
export * from './skipped';
