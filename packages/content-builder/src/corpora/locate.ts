import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { CACHE_FOLDER, PROJECT_ROOT } from '../paths';
import type { Corpus } from './catalogue';
import { checkOutCorpus } from './checkout';

interface CorpusPlaces {
  /** Holds one folder for each corpus, named as in the catalogue. */
  localFolder: string;
  cacheFolder: string;
  /** Where the cache is filled from, or null to use the local folder alone. */
  gitHost: string | null;
}

export function corpusPlaces(env: NodeJS.ProcessEnv = process.env): CorpusPlaces {
  return {
    localFolder: resolve(PROJECT_ROOT, env.CONTENT_SOURCES || '../shared/sources'),
    cacheFolder: join(CACHE_FOLDER, 'corpora'),
    gitHost: env.CONTENT_SOURCES ? null : env.CONTENT_GIT_HOST || 'https://github.com',
  };
}

/** The corpus's folder, or null when it can't be had; `log` then gets one line that says how to get it. */
export async function locateCorpus(
  name: string,
  corpus: Corpus,
  { localFolder, cacheFolder, gitHost }: CorpusPlaces,
  log: (line: string) => void,
): Promise<string | null> {
  const local = join(localFolder, name);
  if (existsSync(local)) return local;

  const skip = (reason: string) => {
    const origin = `${corpus.repository} at ${corpus.commit.slice(0, 8)}`;
    log(`Skipping ${name} (${corpus.what}): ${reason}, or put ${origin} in ${local}`);
    return null;
  };
  if (gitHost === null) return skip('not in CONTENT_SOURCES. Unset that');

  const cached = join(cacheFolder, `${name}-${corpus.commit.slice(0, 12)}`);
  if (existsSync(cached)) return cached;
  try {
    await checkOutCorpus(corpus, gitHost, cached);
    log(`Fetched ${name}`);
    return cached;
  } catch {
    return skip(`git could not fetch it. Run "npm run content" with ${gitHost} in reach`);
  }
}
