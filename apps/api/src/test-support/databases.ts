import { randomUUID } from 'node:crypto';
import type { PgliteDatabase } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import pg from 'pg';
import type { OpenDatabase } from '../db/database';
import { openInMemory } from '../db/embedded';
import { openPostgres } from '../db/postgres';
import { MIGRATIONS_FOLDER } from '../migrations-folder';

const SERVER_URL = process.env.TEST_DATABASE_URL;

/** `npm run with-postgres -- <command>` provides one. */
export const HAS_POSTGRES = Boolean(SERVER_URL);

export async function onServer(statement: string): Promise<void> {
  const client = new pg.Client(SERVER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `mandarin_test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = new URL(SERVER_URL!);
  url.pathname = name;
  return { name, url: url.href, drop: () => onServer(`drop database ${name} with (force)`) };
}

/** Making a database takes seconds, so one that a test is done with is emptied for the next. They end with the worker. */
const emptied: OpenDatabase[] = [];

export async function openPglite(): Promise<OpenDatabase> {
  const database = emptied.pop() ?? (await openInMemory(MIGRATIONS_FOLDER));
  async function close(): Promise<void> {
    for (const statement of ['discard all', 'drop schema public, drizzle cascade', 'create schema public'])
      await database.db.execute(statement);
    await migrate(database.db as PgliteDatabase, { migrationsFolder: MIGRATIONS_FOLDER });
    emptied.push(database);
  }
  return { ...database, close };
}

async function openOnServer(): Promise<OpenDatabase> {
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url, MIGRATIONS_FOLDER);
  return { ...database, close: () => database.close().then(drop) };
}

export const ENGINES = [
  { engine: 'PGlite', open: openPglite },
  ...(HAS_POSTGRES ? [{ engine: 'PostgreSQL', open: openOnServer }] : []),
];
