import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { PartInfo } from '@mandarin/content/pack';
import { CACHE_FOLDER } from '../paths';
import { sha256 } from './fingerprint';
import type { ManifestShare, StepOutput } from './step';

const STEPS_FOLDER = join(CACHE_FOLDER, 'steps');
const KEEP_UNUSED_MS = 3 * 24 * 3_600_000;

export interface StepResult extends ManifestShare {
  folder: string;
  dataHash: string;
  parts: PartInfo[];
}

export const resultFolder = (name: string, fingerprint: string): string =>
  join(STEPS_FOLDER, `${name}-${fingerprint.slice(0, 20)}`);

export function readResult(folder: string): StepResult {
  const now = new Date();
  utimesSync(folder, now, now);
  return { ...JSON.parse(readFileSync(join(folder, 'result.json'), 'utf8')), folder };
}

export const readData = <Data>(folder: string): Data => deserialize(readFileSync(join(folder, 'data.v8')));

/** The folder appears whole or not at all, so an interrupted build leaves nothing to trust. */
export function writeResult(folder: string, { data, parts = [], ...share }: StepOutput<unknown>): void {
  mkdirSync(STEPS_FOLDER, { recursive: true });
  const draft = mkdtempSync(`${folder}.partial-`);
  const serialized = serialize(data);
  writeFileSync(join(draft, 'data.v8'), serialized);
  const partInfos = parts.map(({ file, bytes, bundled }): PartInfo => {
    writeFileSync(join(draft, file), bytes);
    return { file, bytes: bytes.length, sha256: sha256(bytes), bundled };
  });
  writeFileSync(
    join(draft, 'result.json'),
    JSON.stringify({ ...share, parts: partInfos, dataHash: sha256(serialized) }),
  );
  // Another build may have made the same result meanwhile.
  if (existsSync(folder)) rmSync(draft, { recursive: true });
  else renameSync(draft, folder);
}

export function dropUnusedResults(): void {
  for (const name of existsSync(STEPS_FOLDER) ? readdirSync(STEPS_FOLDER) : []) {
    const folder = join(STEPS_FOLDER, name);
    const usedAt = statSync(folder, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - usedAt > KEEP_UNUSED_MS) rmSync(folder, { recursive: true });
  }
}
