import type { Manifest } from '@mandarin/content/pack';
import { CORPORA, creditFor } from './corpora/catalogue';
import { corpusPlaces, locateCorpus } from './corpora/locate';
import { CONTENT_FOLDER } from './paths';
import { assemblePack, megabytes, sizeOf } from './pipeline/assemble';
import { runSteps } from './pipeline/run-steps';
import { dropUnusedResults } from './pipeline/step-cache';
import { STEPS } from './steps';

/** Builds the content pack from the npm packages and whichever corpora can be had. */
export async function buildPack(log: (line: string) => void): Promise<Manifest> {
  const places = corpusPlaces();
  const names = [...new Set(STEPS.flatMap((step) => step.corpora ?? []))];
  const folders = new Map(
    await Promise.all(names.map(async (name) => [name, await locateCorpus(name, CORPORA[name], places, log)] as const)),
  );
  const results = await runSteps(STEPS, folders, log);
  const credits = names.filter((name) => folders.get(name)).map((name) => creditFor(CORPORA[name]));
  const manifest = assemblePack(results, credits, CONTENT_FOLDER);
  dropUnusedResults();

  const [bundled, downloads] = [true, false].map((isBundled) => megabytes(sizeOf(manifest, isBundled)));
  log(`Content pack ${manifest.hash}: ${bundled} bundled, ${downloads} to download`);
  return manifest;
}
