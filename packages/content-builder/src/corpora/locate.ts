import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CACHE_FOLDER, PROJECT_ROOT } from '../paths';
import type { Corpus } from './catalogue';
import { checkOutCorpus, isGone } from './checkout';
import { installedFolder, unpackDebianPackage } from './debian';

/** The waits between tries. They are short, since a machine without a network sits through all of them. */
const RETRY_WAITS_MS = [500, 2000];

export interface CorpusPlaces {
  /** Holds one folder for each corpus, named as in the catalogue. */
  localFolder: string;
  cacheFolder: string;
  /** Where the cache is filled from, or null to fetch nothing. */
  gitHost: string | null;
}

/** Why a corpus can't be had, in the same words for each corpus that the same thing happened to. */
export interface Absence {
  reason: string;
  /** Whether a later try could succeed with nothing changed in this project. */
  mayPass: boolean;
}

export function corpusPlaces(env: NodeJS.ProcessEnv = process.env): CorpusPlaces {
  return {
    localFolder: resolve(PROJECT_ROOT, env.CONTENT_SOURCES || '../shared/sources'),
    cacheFolder: join(CACHE_FOLDER, 'corpora'),
    gitHost: env.CONTENT_SOURCES ? null : env.CONTENT_GIT_HOST || 'https://github.com',
  };
}

/** Null once `folder` is filled. */
const faultOfFilling = async (folder: string, fill: () => Promise<void>): Promise<string | null> =>
  existsSync(folder)
    ? null
    : fill().then(
        () => null,
        (error: Error) => error.message,
      );

async function fromGit(corpus: Corpus, gitHost: string, folder: string, waits: number[]): Promise<string | Absence> {
  const fault = await faultOfFilling(folder, () => checkOutCorpus(corpus, gitHost, folder));
  if (fault === null) return folder;
  const [wait, ...laterWaits] = waits;
  if (isGone(fault) || wait === undefined) {
    return { reason: fault.replaceAll(corpus.repository, '…'), mayPass: !isGone(fault) };
  }
  await sleep(wait);
  return fromGit(corpus, gitHost, folder, laterWaits);
}

async function fromDebian(name: string, places: CorpusPlaces, absence: Absence): Promise<string | Absence> {
  if (existsSync(installedFolder(name))) return installedFolder(name);
  if (places.gitHost === null) return absence;
  const folder = join(places.cacheFolder, `debian-${name}`);
  const fault = await faultOfFilling(folder, () => unpackDebianPackage(name, folder));
  return fault === null ? folder : { ...absence, reason: `${absence.reason}; ${fault}` };
}

/** The corpus's folder, fetched if need be, or why it can't be had. */
export async function locateCorpus(
  name: string,
  corpus: Corpus,
  places: CorpusPlaces,
  retryWaits = RETRY_WAITS_MS,
): Promise<string | Absence> {
  const local = join(places.localFolder, name);
  if (existsSync(local)) return local;

  const cached = join(places.cacheFolder, `${name}-${corpus.commit.slice(0, 12)}`);
  const found =
    places.gitHost === null
      ? { reason: 'not in CONTENT_SOURCES, which turns fetching off', mayPass: false }
      : await fromGit(corpus, places.gitHost, cached, retryWaits);
  return typeof found === 'string' || !corpus.debianPackage ? found : fromDebian(corpus.debianPackage, places, found);
}
