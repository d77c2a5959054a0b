import type { SqlValue } from '@mandarin/content/pack';
import type { ClosableDatabase } from '@mandarin/content/sqlite';
import { wrap, type Remote } from 'comlink';
import type { SqliteWorker } from './worker';

export type BlobDatabase = Required<ClosableDatabase>;

let running: Promise<Remote<SqliteWorker>> | undefined;

async function startWorker(): Promise<Remote<SqliteWorker>> {
  const worker = new Worker(new URL('./worker', window.location.href));
  const sqlite = wrap<SqliteWorker>(worker);
  try {
    await new Promise((resolve, reject) => {
      worker.addEventListener('error', () => reject(new Error('The SQLite worker did not start')));
      sqlite.ready().then(resolve, reject);
    });
    return sqlite;
  } catch (error) {
    worker.terminate();
    running = undefined;
    throw error;
  }
}

/** Opens a SQLite file in the browser. A worker reads its pages as they are needed, and a query is one message. */
export async function openBlob(file: Blob | Promise<Blob>): Promise<BlobDatabase> {
  const [sqlite, blob] = await Promise.all([(running ??= startWorker()), file]);
  const database = await sqlite.open(blob);
  return {
    all: <Row>(sql: string, params: readonly SqlValue[] = []) => sqlite.all(database, sql, params) as Promise<Row[]>,
    readAhead: () => sqlite.readAhead(database),
    close: () => sqlite.close(database),
  };
}
