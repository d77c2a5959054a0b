import { readGaps, refuseGaps, retryGaps } from '@mandarin/content-builder/corpora/gaps';
import { corpusPlaces } from '@mandarin/content-builder/corpora/locate';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import { fromRoot, log } from './shell';
import { whenStale } from './when-stale';

const SOURCES = [
  'package-lock.json',
  'packages/content/src',
  'packages/content-builder/src',
  'packages/content-builder/written',
];

/** Builds the content pack if anything that it is made from has changed. */
export function ensureContent(): Promise<void> {
  const { localFolder, cacheFolder } = corpusPlaces();
  const inputs = [...SOURCES.map((path) => fromRoot(path)), localFolder];
  return whenStale({ name: 'content', inputs, output: CONTENT_FOLDER, cache: cacheFolder }, async () => {
    const { buildPack } = await import('@mandarin/content-builder/build-pack');
    await buildPack(log);
  });
}

/** Builds the content pack for a release, and throws if it lacks a corpus. */
export async function ensureWholeContent(): Promise<void> {
  await retryGaps();
  await ensureContent();
  refuseGaps(readGaps(), process.env);
}
