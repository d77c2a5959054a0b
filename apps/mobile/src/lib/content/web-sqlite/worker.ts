import './worker-globals';
import wasmAddress from '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm';
import type { SqlValue } from '@mandarin/content/pack';
import { startSqlite, type ClosableDatabase } from '@mandarin/content/sqlite';
import { expose } from 'comlink';
import { blobFile, type BlobFile } from './blob-file';

export interface WorkerQuery {
  id: number;
  sql: string;
  params: readonly SqlValue[];
}

/** The files share one cache of blocks, so each needs only a little of its own. */
const CACHE_KILOBYTES = 512;

const engine = startSqlite({ locateFile: () => wasmAddress }, CACHE_KILOBYTES);
const opened: Record<number, { file: BlobFile; database: ClosableDatabase }> = {};
let lastId = 0;

const api = {
  ready: () => engine.then(() => true),

  async open(blob: Blob): Promise<number> {
    const [id, file] = [++lastId, blobFile(blob)];
    opened[id] = { file, database: await (await engine).open(file) };
    return id;
  },

  answer: (queries: readonly WorkerQuery[]) =>
    Promise.allSettled(queries.map(async ({ id, sql, params }) => opened[id].database.all(sql, params))),

  readAhead: (id: number) => opened[id].file.readAhead(),

  async close(id: number): Promise<void> {
    const { file, database } = opened[id];
    delete opened[id];
    await database.close();
    file.forget();
  },
};

export type SqliteWorker = typeof api;

expose(api);
