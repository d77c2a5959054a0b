import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const sources = readdirSync(new URL('.', import.meta.url), { recursive: true, encoding: 'utf8' }).filter((path) =>
  /(?<!\.test)\.ts$/.test(path),
);

const importedBy = (folder: string) =>
  sources
    .filter((path) => path.startsWith(`${folder}/`))
    .flatMap((path) => [...readFileSync(new URL(path, import.meta.url), 'utf8').matchAll(/from '\.\.\/([\w-]+)/g)])
    .map(([, imported]) => imported);

test.each([...new Set(sources.map((path) => path.split('/')[0]))])('no chain of imports leads back to %s', (folder) => {
  const reached = new Set(importedBy(folder));
  for (const next of reached) for (const imported of importedBy(next)) reached.add(imported);
  expect(reached).not.toContain(folder);
});
