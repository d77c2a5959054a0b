import { fileURLToPath } from 'node:url';

/** Where the migrations are in a checkout. */
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
