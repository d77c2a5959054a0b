export * from './contents';
export * from './edits';
export * from './names';
