import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createContentPack, parseManifest, partPath, type ContentPack, type PartInfo } from '@mandarin/content/pack';
import { CONTENT_FOLDER } from './paths';
import { readDatabase } from './sqlite';

/** Opens the built pack in Node, downloadable parts included: for the query tool, tests and benchmarks. */
export async function openBuiltPack(folder = CONTENT_FOLDER): Promise<ContentPack> {
  const manifest = parseManifest(JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8')));
  const readBytes = (_name: string, part: PartInfo) => readFile(join(folder, partPath(part)));
  return createContentPack(manifest, {
    readBytes,
    openDatabase: async (name, part) => readDatabase(await readBytes(name, part)),
  });
}
