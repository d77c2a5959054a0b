import type { SqlValue } from '@mandarin/content/pack';
import type { ClosableDatabase } from '@mandarin/content/sqlite';
import { wrap, type Remote } from 'comlink';
import type { WorkerQuery, SqliteWorker } from './worker';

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

let batch: { queries: WorkerQuery[]; answers: Promise<PromiseSettledResult<unknown[]>[]> } | undefined;

/** Queries that are asked together travel in one message, and so do their answers. */
async function ask(sqlite: Remote<SqliteWorker>, query: WorkerQuery): Promise<unknown[]> {
  if (!batch) {
    const queries: WorkerQuery[] = [];
    const answers = Promise.resolve().then(() => {
      batch = undefined;
      return sqlite.answer(queries);
    });
    batch = { queries, answers };
  }
  const place = batch.queries.push(query) - 1;
  const answer = (await batch.answers)[place];
  if (answer.status === 'rejected') throw answer.reason;
  return answer.value;
}

/** Opens a SQLite file in the browser. A worker reads its pages as they are needed. */
export async function openBlob(file: Blob | Promise<Blob>): Promise<BlobDatabase> {
  const [sqlite, blob] = await Promise.all([(running ??= startWorker()), file]);
  const id = await sqlite.open(blob);
  return {
    all: <Row>(sql: string, params: readonly SqlValue[] = []) => ask(sqlite, { id, sql, params }) as Promise<Row[]>,
    readAhead: () => sqlite.readAhead(id),
    close: () => sqlite.close(id),
  };
}
