import { mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Linter } from 'eslint';
import { expect, onTestFinished, test } from 'vitest';
import { noCycle } from './no-cycle.js';

const CYCLE = ['Import cycle: b.ts → c.ts → a.js'];

test.each([
  ["import { a } from './a';", CYCLE],
  ["import { a, type A } from '@/a';", CYCLE],
  ["import './a';", CYCLE],
  ["export * from './a';", CYCLE],
  ["const load = () => import('./a');", CYCLE],
  ["import type { A } from './a';", []],
  ["import { type A } from './a';", []],
  ["export type { A } from './a';", []],
  ["import './b';", []],
])('a imports b, b imports c, and c has %s', (last, messages) => {
  const cwd = realpathSync(mkdtempSync(join(tmpdir(), 'no-cycle-')));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const files = {
    'tsconfig.json': JSON.stringify({ compilerOptions: { paths: { '@/*': ['./*'] } } }),
    'a.js': "import './b';",
    'b.ts': "import './c';",
    'c.ts': last,
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
  const config = { plugins: { own: { rules: { 'no-cycle': noCycle } } }, rules: { 'own/no-cycle': 'error' } };
  const faults = new Linter({ cwd }).verify(files['a.js'], config, join(cwd, 'a.js'));
  expect(faults.map(({ message }) => message)).toEqual(messages);
});
