import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '../collections';
import { CACHE_FOLDER } from '../paths';
import { CORPORA, type CorpusName } from './catalogue';
import { corpusPlaces, locateCorpus, type Absence } from './locate';

/** A corpus that a content pack was built without. */
export interface Gap extends Absence {
  name: CorpusName;
}

const GAPS_FILE = join(CACHE_FOLDER, 'content-gaps.json');
const MOST_NAMED = 4;

/** Those of the last build. */
export const readGaps = (): Gap[] => (existsSync(GAPS_FILE) ? JSON.parse(readFileSync(GAPS_FILE, 'utf8')) : []);

export function writeGaps(gaps: readonly Gap[]): void {
  mkdirSync(CACHE_FOLDER, { recursive: true });
  writeFileSync(GAPS_FILE, JSON.stringify(gaps));
}

/** What the pack lacks, with one line for each reason. */
export function describeGaps(gaps: readonly Gap[]): string {
  const kinds = new Set(gaps.map(({ name }) => CORPORA[name].what));
  const reasons = [...groupBy(gaps, ({ reason }) => reason)].map(([reason, alike]) => {
    const names = alike.length > MOST_NAMED ? `${alike.length} corpora` : alike.map(({ name }) => name).join(', ');
    return `  ${names}: ${reason}`;
  });
  return [
    `The content pack lacks ${gaps.length} ${gaps.length === 1 ? 'corpus' : 'corpora'}, for: ${[...kinds].join(', ')}.`,
    ...reasons,
    'The app works with what it has. "npm run content" tries again, and docs/content.md lists other ways to get them.',
  ].join('\n');
}

/** Tries once more for what the last build could not reach. Whatever arrives makes the pack stale. */
export async function retryGaps(): Promise<void> {
  const passing = readGaps().filter(({ name, mayPass }) => mayPass && name in CORPORA);
  // Without its Debian package, which can take a minute to fail.
  const fromGitAlone = (name: CorpusName) => ({ ...CORPORA[name], debianPackage: undefined });
  await Promise.all(passing.map(({ name }) => locateCorpus(name, fromGitAlone(name), corpusPlaces(), [])));
}

/** A release that lacks a corpus would ship with less than the docs describe, so it must be asked for. */
export function refuseGaps(gaps: readonly Gap[], env: NodeJS.ProcessEnv): void {
  if (gaps.length === 0 || env.CONTENT_ALLOW_GAPS === '1') return;
  throw new Error(
    `${describeGaps(gaps)}\nNo release was made. Set CONTENT_ALLOW_GAPS=1 to release this pack as it is.`,
  );
}
