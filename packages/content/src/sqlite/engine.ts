import * as SQLite from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';
import type { ContentDatabase, SqlValue } from '../pack';
import { ReadOnlyFiles, type DatabaseFile } from './read-only-files';

export interface ClosableDatabase extends ContentDatabase {
  close(): Promise<void>;
}

export interface SqliteEngine {
  open(file: DatabaseFile): Promise<ClosableDatabase>;
}

/** Where wa-sqlite.wasm is to be fetched, or its bytes. */
type Binary = { locateFile: () => string } | { wasmBinary: Uint8Array };

async function prepare(sqlite: SQLiteAPI, database: number, sql: string): Promise<number> {
  for await (const statement of sqlite.statements(database, sql, { unscoped: true })) return statement;
  throw new Error('The SQL holds no statement');
}

async function rowsOf<Row>(sqlite: SQLiteAPI, statement: number, params: readonly SqlValue[]): Promise<Row[]> {
  const columns = sqlite.column_names(statement);
  const rows: Row[] = [];
  try {
    sqlite.bind_collection(statement, [...params]);
    while ((await sqlite.step(statement)) === SQLite.SQLITE_ROW) {
      const row: Record<string, unknown> = {};
      sqlite.row(statement).forEach((value, index) => (row[columns[index]] = value));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    // After a failed step, this only repeats its error.
    await sqlite.reset(statement).catch(() => undefined);
  }
}

/** SQLite for browsers and Node. It reads a file's pages as they are needed, and keeps `cacheKilobytes` of each file. */
export async function startSqlite(binary: Binary, cacheKilobytes: number): Promise<SqliteEngine> {
  const module: object = await loadModule(binary);
  const [sqlite, files] = [SQLite.Factory(module), new ReadOnlyFiles('read-only', module)];
  sqlite.vfs_register(files, true);
  let lastCall: Promise<unknown> = Promise.resolve();

  /** The library's calls share their scratch memory, so none may begin while another waits. */
  function inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = lastCall.then(call);
    lastCall = result.catch(() => undefined);
    return result;
  }

  async function open(file: DatabaseFile): Promise<ClosableDatabase> {
    files.byName.set('opening', file);
    const database = await sqlite.open_v2('opening', SQLite.SQLITE_OPEN_READONLY).finally(() => files.byName.clear());
    const statements = new Map<string, number>();
    async function close() {
      for (const statement of statements.values()) await sqlite.finalize(statement);
      await sqlite.close(database);
    }
    try {
      await sqlite.exec(database, `PRAGMA cache_size = -${cacheKilobytes}; PRAGMA temp_store = MEMORY`);
    } catch (error) {
      await close();
      throw error;
    }
    return {
      all: (sql, params = []) =>
        inTurn(async () => {
          const statement = statements.get(sql) ?? (await prepare(sqlite, database, sql));
          statements.set(sql, statement);
          return rowsOf(sqlite, statement, params);
        }),
      close: () => inTurn(close),
    };
  }
  return { open: (file) => inTurn(() => open(file)) };
}
