import { openSync, readSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createContentPack, parseManifest, partPath, type ContentPack, type PartInfo } from '@mandarin/content/pack';
import { startSqlite, type SqliteEngine } from '@mandarin/content/sqlite';
import { CONTENT_FOLDER } from './paths';

const SQLITE_BINARY = createRequire(import.meta.url).resolve('@journeyapps/wa-sqlite/dist/wa-sqlite.wasm');
const CACHE_KILOBYTES = 2048;

let engine: Promise<SqliteEngine> | undefined;

/** Opens the built pack in Node, downloadable parts included: for the query tool, tests and benchmarks. */
export async function openBuiltPack(folder = CONTENT_FOLDER): Promise<ContentPack> {
  const manifest = parseManifest(JSON.parse(await readFile(join(folder, 'manifest.json'), 'utf8')));
  const pathOf = (part: PartInfo) => join(folder, partPath(part));
  return createContentPack(manifest, {
    readBytes: (_name, part) => readFile(pathOf(part)),
    async openDatabase(_name, part) {
      engine ??= readFile(SQLITE_BINARY).then((wasmBinary) => startSqlite({ wasmBinary }, CACHE_KILOBYTES));
      const descriptor = openSync(pathOf(part), 'r');
      const read = (offset: number, target: Uint8Array) => readSync(descriptor, target, 0, target.length, offset);
      return (await engine).open({ size: part.bytes, read });
    },
  });
}
