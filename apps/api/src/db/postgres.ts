import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { logFailure } from '../system/log';
import type { OpenDatabase } from './database';

const CONNECT_TIMEOUT_MS = 8000;
/** A process that hangs in a sync holds its account's lock, so the server ends its transaction after this long. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Processes that start together take turns, since Drizzle's migrator has no lock of its own. */
async function migrateAlone(pool: pg.Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('mandarin-reading-study migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Connects to a PostgreSQL server and brings its tables up to date. */
export async function openPostgres(url: string, migrationsFolder: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A connection that breaks emits an error, on the pool too if it was idle, and an unheard one would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
  pool.on('error', () => undefined);
  try {
    await migrateAlone(pool, migrationsFolder);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db: drizzle(pool), check: async () => void (await pool.query('select 1')), close: () => pool.end() };
}
