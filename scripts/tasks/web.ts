import { join } from 'node:path';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import { ensureContent } from './content';
import { minifyScripts } from './minify';
import { fromRoot, log, runExpoUnattended } from './shell';
import { whenStale } from './when-stale';

export const WEB_FOLDER = fromRoot('build/web');
export const WORKER_FOLDER = fromRoot('build/service-worker');

const APP_SOURCES = ['app', 'src', 'assets', 'public', 'app.json', 'babel.config.js', 'metro.config.js'];
const WEB_INPUTS = [
  ...APP_SOURCES.map((path) => fromRoot('apps/mobile', path)),
  ...['packages/content/src', 'packages/study/src', 'package-lock.json'].map((path) => fromRoot(path)),
];

const ensureWebBuild = () =>
  whenStale({ name: 'web', inputs: WEB_INPUTS, output: WEB_FOLDER }, async () => {
    log('Building the web app');
    await runExpoUnattended(['export', '--platform', 'web', '--no-minify', '--output-dir', WEB_FOLDER]);
    await minifyScripts(WEB_FOLDER);
  });

/** Brings the content pack, the web build and its service worker up to date. */
export async function ensureWebApp(): Promise<void> {
  await Promise.all([ensureContent(), ensureWebBuild()]);
  const sources = ['scripts/service-worker', 'scripts/tasks/service-worker.ts'].map((path) => fromRoot(path));
  const inputs = [WEB_FOLDER, join(CONTENT_FOLDER, 'manifest.json'), ...sources];
  await whenStale({ name: 'service-worker', inputs, output: WORKER_FOLDER }, async () => {
    const { writeServiceWorker } = await import('./service-worker');
    await writeServiceWorker(WEB_FOLDER, CONTENT_FOLDER, WORKER_FOLDER);
  });
}
