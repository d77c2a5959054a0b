import { copyFileSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { fromRoot } from './shell';

/** Makes one file of a script that runs the server, with the embedded database's own script beside it. */
export function bundleCommand(script: string, outfile: string): void {
  const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
  buildSync({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // Bundled CommonJS libraries require Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  copyFileSync(fromRoot('apps/api/src/db/pglite-process.js'), join(dirname(outfile), 'pglite-process.js'));
}
