import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const PROJECT_ROOT = fromHere('../../../');
export const CONTENT_FOLDER = fromHere('../../../build/content');
export const CACHE_FOLDER = fromHere('../../../.cache');
/** The passages and notes that are written for this app. */
export const WRITTEN_FOLDER = fromHere('../written');
