import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { locateCorpus } from './locate';

let root, corpus, places, lines;
const locate = (wanted = corpus) => locateCorpus('lists', wanted, places, (line) => lines.push(line));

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
  lines = [];
  places = {
    localFolder: join(root, 'local'),
    cacheFolder: join(root, 'cache'),
    gitHost: pathToFileURL(join(root, 'host')).href,
  };
});
afterEach(() => rmSync(root, { recursive: true }));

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

test('skips a repository that is out of reach, with one line on how to get it', async () => {
  expect(await locate({ ...corpus, repository: 'owner/gone' })).toBeNull();
  expect(lines).toEqual([expect.stringMatching(/Skipping lists.*npm run content.*owner\/gone/)]);
});

test('leaves nothing behind when the commit is unknown', async () => {
  expect(await locate({ ...corpus, commit: 'f'.repeat(40) })).toBeNull();
  expect(readdirSync(places.cacheFolder)).toEqual([]);
});
