import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Corpus } from './catalogue';

const REACH_TIMEOUT_MS = 6000;
// A transfer that stays under 1 kB/s for 20 s has stalled. Line ends are left alone, for the same bytes everywhere.
const GIT_SETTINGS = ['http.lowSpeedLimit=1000', 'http.lowSpeedTime=20', 'core.autocrlf=false'];

const git = (args: string[], options: { cwd?: string; timeout?: number }) =>
  promisify(execFile)('git', [...GIT_SETTINGS.flatMap((setting) => ['-c', setting]), ...args], {
    ...options,
    env: { ...process.env, GIT_TERMINAL_PROMPT: '0' },
  });

/** Puts the corpus's paths, and nothing else, in `folder`. The folder appears whole or not at all. */
export async function checkOutCorpus(corpus: Corpus, gitHost: string, folder: string): Promise<void> {
  const remote = `${gitHost}/${corpus.repository}`;
  await git(['ls-remote', remote, 'HEAD'], { timeout: REACH_TIMEOUT_MS });
  await mkdir(dirname(folder), { recursive: true });
  const cwd = await mkdtemp(`${folder}.partial-`);
  try {
    await git(['init', '--quiet'], { cwd });
    await git(['remote', 'add', 'origin', remote], { cwd });
    await git(['sparse-checkout', 'set', '--no-cone', ...corpus.paths.map((path) => `/${path}`)], { cwd });
    await git(['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', corpus.commit], { cwd });
    await git(['checkout', '--quiet', corpus.commit], { cwd });
    await rm(join(cwd, '.git'), { recursive: true });
    await rename(cwd, folder);
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}
