import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { filesUnder, sha256 as hashOf } from '@mandarin/content-builder/pipeline/fingerprint';
import { partPath } from '@mandarin/content/pack';
import { build } from 'esbuild';
import { fromRoot } from './shell';

const integrityOf = (sha256: string) => `sha256-${Buffer.from(sha256, 'hex').toString('base64')}`;
const hashed = (url: string, file: string) => ({ url, sha256: hashOf(readFileSync(file)) });

/**
 * The worker precaches the app with the manifest and the bundled parts. It installs only once it has all of them, so
 * an update can never leave an app beside the wrong content pack.
 */
export async function writeServiceWorker(
  webFolder: string,
  contentFolder: string,
  outputFolder: string,
): Promise<void> {
  const { manifest } = await openBuiltPack(contentFolder);
  const parts = Object.values(manifest.parts)
    .filter((part) => part.bundled)
    .map((part) => ({ url: `content/${partPath(part)}`, sha256: part.sha256 }));
  const appFiles = filesUnder(webFolder)
    .map((file) => hashed(relative(webFolder, file).replaceAll(sep, '/'), file))
    .filter(({ url }) => !['metadata.json', 'service-worker.js'].includes(url))
    .concat(hashed('content/manifest.json', join(contentFolder, 'manifest.json')));
  const entries = [
    // Without an integrity, or a worker whose cache was cleared would refuse the pages of a newer release.
    ...appFiles.map(({ url, sha256 }) => ({ url, revision: sha256 })),
    ...parts.map(({ url, sha256 }) => ({ url, revision: null, integrity: integrityOf(sha256) })),
  ];
  const integrityByUrl = Object.fromEntries(
    [...appFiles, ...parts].map(({ url, sha256 }) => [url, integrityOf(sha256)]),
  );
  await build({
    entryPoints: [fromRoot('scripts/service-worker/worker.js')],
    outfile: join(outputFolder, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { ENTRIES: JSON.stringify(entries), INTEGRITY_BY_URL: JSON.stringify(integrityByUrl) },
  });
}
