export * from './bank';
export * from './mp3';
export * from './plan';
export { recordingKey } from './sandhi';
export * from './voices';
