import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** Loads a CommonJS data module of one of the builder's npm packages. */
export const requireData = createRequire(import.meta.url);

/** The path of a file in one of the builder's npm packages. */
export const packageFile = (name: string, path: string): string =>
  join(dirname(requireData.resolve(`${name}/package.json`)), path);
