import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { createPostgresDatabase } from './databases';
import { startServer } from './server-process';

/** Servers, folders and databases that last no longer than the tests of the calling file. */
export function serversOfTest() {
  const scratch = mkdtempSync(join(tmpdir(), 'mandarin-command-'));
  const cleanUps: (() => Promise<unknown>)[] = [];
  afterEach(async () => {
    for (const cleanUp of cleanUps.splice(0)) await cleanUp();
  });
  afterAll(() => rmSync(scratch, { recursive: true }));

  return {
    newFolder: () => mkdtempSync(join(scratch, 'data-')),
    async start(...launch: Parameters<typeof startServer>) {
      const server = await startServer(...launch);
      cleanUps.unshift(server.stop);
      return server;
    },
    async newDatabase() {
      const database = await createPostgresDatabase();
      cleanUps.unshift(database.drop);
      return database;
    },
  };
}
