import { join } from 'node:path';
import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { sha256 } from '@mandarin/content-builder/pipeline/fingerprint';
import { partPath } from '@mandarin/content/pack';
import { generateSW } from 'workbox-build';
import { log } from './shell';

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
  const bundledParts = Object.values(manifest.parts)
    .filter((part) => part.bundled)
    .map((part) => ({
      url: `content/${partPath(part)}`,
      revision: null,
      integrity: `sha256-${Buffer.from(part.sha256, 'hex').toString('base64')}`,
    }));
  const { warnings } = await generateSW({
    swDest: join(outputFolder, 'service-worker.js'),
    globDirectory: webFolder,
    globPatterns: ['**/*'],
    // Expo files fonts and the SQLite binary under assets/**/node_modules, which Workbox ignores by default.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20e6,
    additionalManifestEntries: [
      { url: 'content/manifest.json', revision: sha256(JSON.stringify(manifest)) },
      ...bundledParts,
    ],
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  warnings.forEach(log);
}
