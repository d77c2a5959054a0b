import { cpSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { CONTENT_FORMAT, partPath, type Counts, type Credit, type Manifest } from '@mandarin/content/pack';
import { sum } from '../collections';
import { sha256 } from './fingerprint';
import type { StepResult } from './step-cache';

const BUNDLED_LIMIT_BYTES = 90e6;
const NO_COUNTS: Counts = {
  characters: 0,
  entries: 0,
  sentences: 0,
  passages: 0,
  passagesByTier: [0, 0, 0, 0, 0],
  topics: 0,
  voices: 0,
};

export const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

export const sizeOf = (manifest: Manifest, bundled: boolean): number =>
  sum(Object.values(manifest.parts).map((part) => (part.bundled === bundled ? part.bytes : 0)));

function describePack(results: readonly StepResult[], corpusCredits: readonly Credit[]): Manifest {
  const credits = [...results.flatMap((result) => result.credits ?? []), ...corpusCredits];
  const contents = {
    format: CONTENT_FORMAT,
    parts: Object.fromEntries(results.flatMap(({ parts }) => parts.map((part) => [parse(part.file).name, part]))),
    counts: results.reduce((counts, result) => ({ ...counts, ...result.counts }), NO_COUNTS),
    credits: [...new Map(credits.map((credit) => [`${credit.what} ${credit.credit}`, credit])).values()],
    levelsEstimated: results.some((result) => result.levelsEstimated),
  };
  return { hash: sha256(JSON.stringify(contents.parts)).slice(0, 16), ...contents };
}

/** Writes the parts and then their manifest to `folder`, and removes the build that was there. */
export function assemblePack(
  results: readonly StepResult[],
  corpusCredits: readonly Credit[],
  folder: string,
): Manifest {
  const manifest = describePack(results, corpusCredits);
  const bundledBytes = sizeOf(manifest, true);
  if (bundledBytes > BUNDLED_LIMIT_BYTES) {
    throw new Error(
      `The bundled content is ${megabytes(bundledBytes)}; the limit is ${megabytes(BUNDLED_LIMIT_BYTES)}`,
    );
  }

  const kept = new Set(['manifest.json']);
  for (const result of results) {
    for (const part of result.parts) {
      cpSync(join(result.folder, part.file), join(folder, partPath(part)));
      kept.add(part.sha256);
    }
  }
  writeFileSync(join(folder, 'manifest.partial'), JSON.stringify(manifest));
  renameSync(join(folder, 'manifest.partial'), join(folder, 'manifest.json'));
  for (const name of readdirSync(folder)) {
    if (!kept.has(name)) rmSync(join(folder, name), { recursive: true });
  }
  return manifest;
}
