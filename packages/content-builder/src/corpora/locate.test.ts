import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { locateCorpus } from './locate';
import { runProgram } from './run-program';

let root, corpus, places;
const locate = (wanted = corpus) => locateCorpus('lists', wanted, places, [0, 0]);

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'corpus-'));
  const cwd = join(root, 'host/owner/lists');
  mkdirSync(join(cwd, 'Lists (2025)'), { recursive: true });
  const git = (...args) =>
    execFileSync('git', ['-c', 'user.name=test', '-c', 'user.email=test@example.com', ...args], { cwd }).toString();
  const commit = (text) => {
    writeFileSync(join(cwd, 'Lists (2025)/词汇_1.txt'), text);
    git('add', '.');
    git('commit', '-qm', text);
    return git('rev-parse', 'HEAD').trim();
  };
  git('init', '-q');
  git('config', 'uploadpack.allowFilter', 'true');
  writeFileSync(join(cwd, 'unwanted.bin'), 'large');
  corpus = { what: 'Levels', repository: 'owner/lists', commit: commit('pinned'), paths: ['Lists (2025)/词汇_*.txt'] };
  commit('later');
  places = {
    localFolder: join(root, 'local'),
    cacheFolder: join(root, 'cache'),
    gitHost: pathToFileURL(join(root, 'host')).href,
  };
});
afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(root, { recursive: true });
});

/** Puts a shell script ahead of the real program, and returns a way to read the arguments of its calls. */
function standIn(program, script) {
  const [bin, calls] = [join(root, 'bin'), join(root, `${program}-calls`)];
  mkdirSync(bin, { recursive: true });
  const lines = [
    '#!/bin/sh',
    `PATH='${process.env.PATH}'`,
    `echo "$*" >> ${calls}`,
    `calls=$(wc -l < ${calls})`,
    script,
  ];
  writeFileSync(join(bin, program), lines.join('\n'), { mode: 0o755 });
  vi.stubEnv('PATH', `${bin}:${process.env.PATH}`);
  return () => readFileSync(calls, 'utf8').trim().split('\n');
}

const failsFor = (calls) =>
  `[ $calls -gt ${calls} ] && exec git "$@"; echo "fatal: unable to access 'owner/lists': reset by peer" >&2; exit 128`;

test('checks out only the listed paths at the pinned commit, once', async () => {
  const folder = await locate();
  expect(readdirSync(folder)).toEqual(['Lists (2025)']);
  expect(readFileSync(join(folder, 'Lists (2025)/词汇_1.txt'), 'utf8')).toBe('pinned');
  rmSync(join(root, 'host'), { recursive: true });
  expect(await locate()).toBe(folder);
});

test('prefers a local folder', async () => {
  mkdirSync(join(root, 'local/lists'), { recursive: true });
  expect(await locate()).toBe(join(root, 'local/lists'));
  expect(existsSync(places.cacheFolder)).toBe(false);
});

test('gives git’s own words for a repository that is gone, without trying again', async () => {
  const calls = standIn('git', 'exec git "$@"');
  expect(await locate({ ...corpus, repository: 'owner/gone' })).toEqual({
    reason: expect.stringMatching(/^git: fatal: .* does not appear to be a git repository$/),
    mayPass: false,
  });
  expect(calls()).toHaveLength(1);
});

test('leaves nothing behind when the commit is unknown', async () => {
  expect(await locate({ ...corpus, commit: 'f'.repeat(40) })).toMatchObject({ mayPass: false });
  expect(readdirSync(places.cacheFolder)).toEqual([]);
});

test('says so when there is no git', async () => {
  vi.stubEnv('PATH', root);
  expect(await locate()).toEqual({ reason: 'git is not installed', mayPass: true });
});

test('tries again after a passing fault', async () => {
  standIn('git', failsFor(2));
  expect(readdirSync(await locate())).toEqual(['Lists (2025)']);
});

test('gives up on a fault that stays, in words that are the same for every repository', async () => {
  standIn('git', failsFor(3));
  expect(await locate()).toEqual({ reason: "git: fatal: unable to access '…': reset by peer", mayPass: true });
});

test('a program that gives no answer is ended, and that is said', async () => {
  await expect(runProgram('sleep', ['5'], { timeout: 50 })).rejects.toThrow('sleep timed out after 0.05 s');
});

test('takes a Debian package in place of its repository, with lists of its own where the machine has none', async () => {
  const calls = standIn('apt-get', 'case "$*" in *lists=*download*) touch a.deb;; *) exit 100;; esac');
  standIn('dpkg-deb', '[ -f "$2" ] && mkdir -p "$3/usr/share/some-voice/ogg"');
  const wanted = { ...corpus, repository: 'owner/gone', debianPackage: 'some-voice' };
  expect(readdirSync(await locate(wanted))).toEqual(['ogg']);
  expect(await locate(wanted)).toBe(join(places.cacheFolder, 'debian-some-voice'));
  expect(calls().map((call) => call.split('-qq ')[1])).toEqual([
    'download some-voice',
    'update',
    'download some-voice',
  ]);
});

test('fetches nothing when the sources are named', async () => {
  places.gitHost = null;
  expect(await locate({ ...corpus, debianPackage: 'some-voice' })).toMatchObject({ mayPass: false });
  expect(existsSync(places.cacheFolder)).toBe(false);
});
