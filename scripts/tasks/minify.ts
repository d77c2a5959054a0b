import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { filesUnder } from '@mandarin/content-builder/pipeline/fingerprint';
import { transform } from 'esbuild';

/** Minifies a web export's scripts in place. Metro's own minifying takes two fifths of a cold export. */
export async function minifyScripts(exportFolder: string): Promise<void> {
  for (const file of filesUnder(join(exportFolder, '_expo/static/js'))) {
    const { code } = await transform(readFileSync(file), { minify: true, target: 'es2022' });
    writeFileSync(file, code);
  }
}
