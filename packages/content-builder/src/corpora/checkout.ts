import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Corpus } from './catalogue';
import { fillFolder } from './fill-folder';
import { runProgram } from './run-program';

const REACH_TIMEOUT_MS = 6000;
// A transfer that stays under 1 kB/s for 20 s has stalled. Line ends are left alone, for the same bytes everywhere.
const GIT_SETTINGS = ['http.lowSpeedLimit=1000', 'http.lowSpeedTime=20', 'core.autocrlf=false'];

/** What git says of a repository or a commit that is gone. GitHub asks for a user name where it has no repository. */
const GONE = /not found|does not appear to be a git repository|could not read Username|not our ref/;

export const isGone = (fault: string): boolean => GONE.test(fault);

const git = (args: string[], options: { cwd?: string; timeout?: number }) =>
  runProgram('git', [...GIT_SETTINGS.flatMap((setting) => ['-c', setting]), ...args], options);

/** Puts the corpus's paths, and nothing else, in `folder`. */
export async function checkOutCorpus(corpus: Corpus, gitHost: string, folder: string): Promise<void> {
  const remote = `${gitHost}/${corpus.repository}`;
  await git(['ls-remote', remote, 'HEAD'], { timeout: REACH_TIMEOUT_MS });
  await fillFolder(folder, async (cwd) => {
    await git(['init', '--quiet'], { cwd });
    await git(['remote', 'add', 'origin', remote], { cwd });
    await git(['sparse-checkout', 'set', '--no-cone', ...corpus.paths.map((path) => `/${path}`)], { cwd });
    await git(['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', corpus.commit], { cwd });
    await git(['checkout', '--quiet', corpus.commit], { cwd });
    await rm(join(cwd, '.git'), { recursive: true });
    return cwd;
  });
}
