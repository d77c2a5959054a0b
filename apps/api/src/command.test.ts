import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readOptions } from './server/options';
import { idsOf, newCredentials, post, pullAll, reviewLogs, signUp, syncPage } from './test-support/api-user';
import { HAS_POSTGRES, onServer } from './test-support/databases';
import { runToEnd, type ServerProcess } from './test-support/server-process';
import { serversOfTest } from './test-support/servers-of-test';

const { newFolder, newDatabase, start } = serversOfTest();

/** Kills the server while four devices are sending, and checks what a new one has. */
async function expectToSurviveKill(launch: () => Promise<ServerProcess>): Promise<void> {
  const server = await launch();
  const user = await signUp(server.send);
  const acknowledged: string[] = [];
  async function sendUntilKilled() {
    for (let cursor = 0; ;) {
      const logs = reviewLogs(50);
      ({ cursor } = await syncPage(server.send, user, cursor, logs));
      if (acknowledged.push(...idsOf(logs)) >= 1000) void server.stop('SIGKILL');
    }
  }
  await Promise.allSettled([1, 2, 3, 4].map(sendUntilKilled));
  await server.stop('SIGKILL');

  // The token from before the kill still works, so the signing key was kept too.
  const kept = new Set(idsOf(await pullAll((await launch()).send, user)));
  expect(acknowledged.length).toBeGreaterThanOrEqual(1000);
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  expect(kept.size % 50, 'a page is stored whole or not at all').toBe(0);
}

describe('options', () => {
  it('listens on loopback unless told otherwise, and has no secret of its own', () => {
    const options = readOptions([], { DATABASE_URL: '' }, '/data');
    expect(options).toEqual({
      help: false,
      host: '127.0.0.1',
      port: 8080,
      dataFolder: '/data',
      behindProxy: false,
      endSessions: false,
    });
  });

  it.each([
    [['--prot', '80'], {}, /Unknown option '--prot'[^]*--help/],
    [['serve'], {}, /Unexpected argument 'serve'/],
    [['--port'], {}, /argument missing/],
    [['--port', 'eighty'], {}, /--port takes a number from 0 to 65535, not "eighty"/],
    [['--port', '65536'], {}, /--port takes/],
    [['--port='], {}, /--port takes/],
    [['--host='], {}, /--host needs/],
    [['--data='], {}, /--data needs/],
    [[], { DATABASE_URL: 'mysql://127.0.0.1' }, /must begin with postgres/],
    [['--reset-code', 'anna'], {}, /--reset-code takes the email/],
    [[], { SMTP_URL: 'mail.example.com' }, /SMTP_URL must look like/],
    [[], { SMTP_URL: 'smtp://127.0.0.1' }, /set MAIL_FROM/],
    [[], { TOKEN_SECRET: 'secret' }, /32 characters or more/],
  ])('refuses %j %j', (args, env, message) => {
    expect(() => readOptions(args, env, '/data')).toThrow(message);
  });
});

describe('with the embedded database', () => {
  it('explains itself, and starts nothing', async () => {
    expect(await runToEnd(['--help'])).toEqual({ code: 0, output: expect.stringContaining('--port <number>') });
  });

  it('serves files while it opens the database unasked, holds its port and folder, and lets go when stopped', async () => {
    const folder = newFolder();
    const server = await start(['--data', folder]);
    const { status, headers } = await server.send('/serve.js');
    expect(status).toBe(200);
    expect(headers.get('Content-Security-Policy')).toContain("default-src 'self'");

    const { port } = new URL(server.address);
    const samePort = await runToEnd(['--port', port, '--data', newFolder()]);
    expect(samePort).toEqual({ code: 1, output: expect.stringContaining(`Port ${port} is in use`) });
    const sameFolder = await runToEnd(['--port', '0', '--data', folder]);
    expect(sameFolder).toEqual({ code: 1, output: expect.stringContaining(`${folder} is in use by process`) });

    await server.send('/health');
    expect(await server.stop('SIGINT')).toBe(0);
    expect(readdirSync(folder)).toEqual(['database']);
  });

  it.each(['PG_VERSION', 'postgresql.conf'])(
    'stops at a database with only a damaged %s, and leaves it be',
    async (file) => {
      const folder = newFolder();
      mkdirSync(join(folder, 'database'));
      writeFileSync(join(folder, 'database', file), 'damaged');
      expect(await runToEnd(['--port', '0', '--data', folder])).toEqual({
        code: 1,
        output: expect.stringContaining(`The database in ${folder} can't be opened`),
      });
      expect(readdirSync(folder)).toEqual(['database']);
      expect(readFileSync(join(folder, 'database', file), 'utf8')).toBe('damaged');
    },
  );

  it('says so when the data folder is a file', async () => {
    const file = join(newFolder(), 'file');
    writeFileSync(file, '');
    expect(await runToEnd(['--port', '0', '--data', file])).toEqual({
      code: 1,
      output: expect.stringContaining("can't be made"),
    });
  });

  it('recovers from a killed first start, and keeps all that it acknowledged when killed mid-sync', async () => {
    const folder = newFolder();
    mkdirSync(join(folder, 'database'));
    writeFileSync(join(folder, 'database', 'PG_VERSION'), '');
    writeFileSync(join(folder, 'database.unfinished'), '');
    await expectToSurviveKill(() => start(['--data', folder]));
  });
});

describe.runIf(HAS_POSTGRES)('with a PostgreSQL server', () => {
  it('refuses to start on a database that it cannot use, without printing the password', async () => {
    const url = new URL(process.env.TEST_DATABASE_URL!);
    url.pathname = 'absent';
    expect(await runToEnd(['--port', '0'], { DATABASE_URL: url.href })).toEqual({
      code: 1,
      output: `The PostgreSQL server at DATABASE_URL can't be used: database "absent" does not exist\n`,
    });
  });

  it('keeps all that it acknowledged when killed mid-sync', async () => {
    const { url } = await newDatabase();
    await expectToSurviveKill(() => start([], { DATABASE_URL: url }));
  });

  it('lets no cursor skip a record while two processes take syncs of one account at once', async () => {
    const { url } = await newDatabase();
    const servers = await Promise.all([1, 2].map(() => start([], { DATABASE_URL: url })));
    const user = await signUp(servers[0].send);
    const everything: string[] = [];

    async function study(device: number) {
      const held = new Set<string>();
      let cursor = 0;
      for (let round = 0; round < 40; round++) {
        // Some devices only read, and pages differ in size so that transactions overtake each other.
        const logs = reviewLogs(device < 2 ? 0 : 1 + ((device * 37 + round * 53) % 60));
        const reply = await syncPage(servers[(device + round) % 2].send, user, cursor, logs);
        everything.push(...idsOf(logs));
        for (const { id } of [...logs, ...reply.records]) held.add(id);
        cursor = reply.cursor;
      }
      return { held, cursor };
    }

    for (const { held, cursor } of await Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(study))) {
      for (const { id } of await pullAll(servers[1].send, user, cursor)) held.add(id);
      expect([...held].sort()).toEqual(everything.sort());
    }
  });

  it('signs every device out when told to, and keeps the accounts', async () => {
    const env = { DATABASE_URL: (await newDatabase()).url };
    const credentials = newCredentials();
    const user = await signUp((await start([], env)).send, credentials);
    const { send } = await start(['--end-sessions'], env);
    await expect(pullAll(send, user)).rejects.toThrow('401');
    expect((await post(send, '/auth/sign-in', credentials)).status).toBe(200);
  });

  it('answers 503 while its database is away, and outlives it', async () => {
    const { url, name } = await newDatabase();
    const server = await start([], { DATABASE_URL: url });
    await onServer(`alter database ${name} allow_connections false`);
    await onServer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    expect((await server.send('/health')).status).toBe(503);
    expect((await post(server.send, '/auth/sign-in', newCredentials())).status).toBe(503);
    await onServer(`alter database ${name} allow_connections true`);
    await expect.poll(async () => (await server.send('/health')).status).toBe(200);
  });

  it.each([
    [[], 429],
    [['--behind-proxy'], 401],
  ])('with %j, answers an eleventh guess forwarded from elsewhere with %i', async (args, status) => {
    const server = await start(args, { DATABASE_URL: (await newDatabase()).url });
    const credentials = newCredentials();
    const guess = (forwardedFor: string) =>
      post(server.send, '/auth/sign-in', credentials, { 'X-Forwarded-For': forwardedFor });
    await Promise.all(Array.from({ length: 10 }, (_, index) => guess(`claimed-${index}, first`)));
    expect((await guess('claimed, first')).status).toBe(429);
    expect((await guess('second')).status).toBe(status);
    expect(server.output()).not.toContain(credentials.password);
  });
});
