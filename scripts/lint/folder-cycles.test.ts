import { readdirSync, readFileSync } from 'node:fs';
import { posix, sep } from 'node:path';
import { expect, test } from 'vitest';

/** Types count too. An import ties the two files or folders, side by side in one folder, that hold its ends. */
function cyclesIn(sources: Record<string, string>): string[] {
  const imports = new Map<string, Set<string>>();
  for (const [file, text] of Object.entries(sources)) {
    const from = file.replace(/\.ts$/, '').split('/');
    for (const [, path] of text.matchAll(/(?:from |import[ (])'(\.[^']*)'/g)) {
      const to = posix.join(file, '..', path, 'index').split('/');
      const depth = from.findIndex((name, at) => name !== to[at]) + 1;
      const [importer, imported] = [from, to].map((names) => names.slice(0, depth).join('/'));
      imports.set(importer, (imports.get(importer) ?? new Set<string>()).add(imported));
    }
  }
  return [...imports.keys()].flatMap((start) => {
    const chains = new Map([[start, start]]);
    for (const [last, chain] of chains) {
      for (const next of imports.get(last) ?? []) {
        if (next === start) return `${chain} → ${start}`;
        if (!chains.has(next)) chains.set(next, `${chain} → ${next}`);
      }
    }
    return [];
  });
}

test('finds a cycle of folders whose files make none', () => {
  const sources = {
    'a/b/one.ts': "import type { Two } from '../c';",
    'a/c/three.ts': "export * from '../b/four';",
    'd/five.ts': "import '../a/b/one';",
  };
  expect(cyclesIn(sources)).toEqual(['a/b → a/c → a/b', 'a/c → a/b → a/c']);
});

const ROOT = new URL('../../', import.meta.url);
const WORKSPACES = ['apps/api', 'packages/content', 'packages/content-builder', 'packages/study'];

test.each(WORKSPACES)('no chain of imports in %s leads back to its folder', (workspace) => {
  const folder = new URL(`${workspace}/src/`, ROOT);
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.ts$/.test(path))
    .map((path) => [path.replaceAll(sep, '/'), readFileSync(new URL(path, folder), 'utf8')]);
  expect(cyclesIn(Object.fromEntries(sources))).toEqual([]);
});
