import type { Manifest } from '@mandarin/content/pack';
import { CORPORA, creditFor, type CorpusName } from './corpora/catalogue';
import { describeGaps, writeGaps, type Gap } from './corpora/gaps';
import { corpusPlaces, locateCorpus } from './corpora/locate';
import { CONTENT_FOLDER } from './paths';
import { assemblePack, megabytes, sizeOf } from './pipeline/assemble';
import { runSteps } from './pipeline/run-steps';
import type { Step, StepContext } from './pipeline/step';
import { dropUnusedResults, readData } from './pipeline/step-cache';
import { STEPS } from './steps';

const corporaOf = (steps: readonly Step[]): CorpusName[] => [
  ...new Set(steps.flatMap((step) => [...(step.corpora ?? []), ...corporaOf(step.needs ?? [])])),
];

async function locateCorpora(names: readonly CorpusName[]) {
  const located = await Promise.all(names.map((name) => locateCorpus(name, CORPORA[name], corpusPlaces())));
  const folders = new Map<CorpusName, string>();
  const absent: Gap[] = [];
  located.forEach((found, index) => {
    if (typeof found === 'string') folders.set(names[index], found);
    else absent.push({ name: names[index], ...found });
  });
  return { folders, absent };
}

/** Runs some steps and those that they need, for a tool that wants their data and no pack. */
export async function buildSteps(steps: readonly Step[], log: (line: string) => void): Promise<StepContext['dataOf']> {
  const { folders } = await locateCorpora(corporaOf(steps));
  const { results } = await runSteps(steps, folders, log);
  return (step) => readData(results[steps.indexOf(step)].folder);
}

/** Builds the content pack from the npm packages and whichever corpora can be had. */
export async function buildPack(log: (line: string) => void): Promise<Manifest> {
  const names = [...new Set(STEPS.flatMap((step) => step.corpora ?? []))];
  log(`Building the content pack: finding ${names.length} corpora, then ${STEPS.length} steps`);
  const { folders, absent } = await locateCorpora(names);
  const { results, malformed } = await runSteps(STEPS, folders, log);
  const gaps = [...absent, ...malformed];
  const used = names.filter((name) => !gaps.some((gap) => gap.name === name));
  const manifest = assemblePack(
    results,
    used.map((name) => creditFor(CORPORA[name])),
    CONTENT_FOLDER,
  );
  writeGaps(gaps);
  dropUnusedResults();

  const [bundled, downloads] = [true, false].map((isBundled) => megabytes(sizeOf(manifest, isBundled)));
  log(`Content pack ${manifest.hash}: ${bundled} bundled, ${downloads} to download`);
  if (gaps.length > 0) log(describeGaps(gaps));
  return manifest;
}
