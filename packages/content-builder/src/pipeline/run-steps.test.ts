import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { pairsStep } from '../sentences/pairs-step';
import { runSteps } from './run-steps';
import { readData } from './step-cache';

const root = mkdtempSync(join(tmpdir(), 'run-steps-'));
afterAll(() => rmSync(root, { recursive: true }));

function corpus(name, files) {
  mkdirSync(join(root, name));
  for (const [file, text] of Object.entries(files)) writeFileSync(join(root, name, file), text);
  return [name, join(root, name)];
}

test('a corpus that is malformed or lacks a file is named and left out, and the others are used', async () => {
  // The folder's name makes the text new, so that no earlier run's result is reused.
  const row = { domain: 'news', is_bad_source: false, source: root, target: '你好。' };
  const folders = new Map([
    corpus('jec', { 'jec.tsv': '#1\t日\tHello.\t你好。\n#2\tcut short\n' }),
    corpus('ntrex', {}),
    corpus('wmt24pp', { 'en-zh_CN.jsonl': JSON.stringify(row) }),
  ]);
  const lines = [];
  const { results, malformed } = await runSteps([pairsStep], folders, (line) => lines.push(line));
  expect(malformed).toMatchObject([
    { name: 'jec', reason: `${join(root, 'jec/jec.tsv')}:2: expected 4 fields` },
    { name: 'ntrex', reason: expect.stringContaining('newstest2019-ref.zho-CN.txt') },
  ]);
  expect(readData(results[0].folder).pairs).toMatchObject([{ corpus: 'wmt24pp', chinese: '你好。' }]);
  expect(lines.at(-1)).toMatch(/^\[1\/1, \d+:\d\d] Built sentence-corpora in [\d.]+ s$/);
  rmSync(results[0].folder, { recursive: true });
});
