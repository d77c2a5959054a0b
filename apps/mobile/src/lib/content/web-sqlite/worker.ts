import * as SQLite from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';
import wasmAddress from '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm';
import type { SqlValue } from '@mandarin/content/pack';
import { expose } from 'comlink';
import { BlobFiles } from './blob-files';

// The files share one cache of blocks, so each needs only a little of its own, in kilobytes.
const SETTINGS = 'PRAGMA cache_size = -512; PRAGMA temp_store = MEMORY';

async function start() {
  // Babel turns `import.meta` into this, which Expo defines only on the page.
  Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
  const module: object = await loadModule({ locateFile: () => wasmAddress });
  const [sqlite, files] = [SQLite.Factory(module), new BlobFiles('blobs', module)];
  sqlite.vfs_register(files, true);
  return { sqlite, files };
}

const started = start();
/** The prepared statements of each open database, by their SQL. */
const prepared = new Map<number, Map<string, number>>();
let openings = 0;

async function open(blob: Blob): Promise<number> {
  const { sqlite, files } = await started;
  const name = String(++openings);
  files.byName.set(name, blob);
  const database = await sqlite.open_v2(name, SQLite.SQLITE_OPEN_READONLY).finally(() => files.byName.delete(name));
  prepared.set(database, new Map());
  try {
    await sqlite.exec(database, SETTINGS);
    return database;
  } catch (error) {
    await close(database);
    throw error;
  }
}

async function statementFor(database: number, sql: string): Promise<number> {
  const { sqlite } = await started;
  for await (const statement of sqlite.statements(database, sql, { unscoped: true })) {
    prepared.get(database)?.set(sql, statement);
    return statement;
  }
  throw new Error('The SQL holds no statement');
}

async function all(database: number, sql: string, params: readonly SqlValue[]): Promise<unknown[]> {
  const { sqlite } = await started;
  const statement = prepared.get(database)?.get(sql) ?? (await statementFor(database, sql));
  const columns = sqlite.column_names(statement);
  const rows: unknown[] = [];
  try {
    sqlite.bind_collection(statement, [...params]);
    while ((await sqlite.step(statement)) === SQLite.SQLITE_ROW) {
      const row: Record<string, unknown> = {};
      sqlite.row(statement).forEach((value, index) => (row[columns[index]] = value));
      rows.push(row);
    }
    return rows;
  } finally {
    // After a failed step, this only repeats its error.
    await sqlite.reset(statement).catch(() => undefined);
  }
}

async function close(database: number): Promise<void> {
  const { sqlite } = await started;
  for (const statement of prepared.get(database)?.values() ?? []) await sqlite.finalize(statement);
  prepared.delete(database);
  await sqlite.close(database);
}

let lastCall: Promise<unknown> = Promise.resolve();

/** The library's calls share their scratch memory, so none may begin while another waits. */
const inTurn =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  (...args: Args): Promise<Result> => {
    const result = lastCall.then(() => call(...args));
    lastCall = result.catch(() => undefined);
    return result;
  };

const api = { ready: () => started.then(() => true), open: inTurn(open), all: inTurn(all), close: inTurn(close) };

export type SqliteWorker = typeof api;

expose(api);
