import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { MIGRATIONS_FOLDER } from '../migrations-folder';
import { idsOf, pullAll, reviewLogs, signUp, syncPage } from '../test-support/api-user';
import type { ServerProcess } from '../test-support/server-process';
import { serversOfTest } from '../test-support/servers-of-test';
import { openEmbedded } from './embedded';

const { newFolder, start } = serversOfTest();
const works = (program: string, ...args: string[]) => spawnSync(program, args).status === 0;

const template = newFolder();
beforeAll(async () => (await openEmbedded(join(template, 'database'), MIGRATIONS_FOLDER)).close());

function newData(): string {
  const folder = newFolder();
  cpSync(template, folder, { recursive: true });
  return folder;
}

const health = async ({ send }: ServerProcess) => (await send('/health')).status;

function databasePid({ pid }: ServerProcess): number | undefined {
  const { stdout } = spawnSync('pgrep', ['-P', String(pid), '-f', 'pglite-process'], { encoding: 'utf8' });
  return Number(stdout) || undefined;
}

it.runIf(works('strace', '-e', 'trace=none', 'true'))('syncs its log to the disk before it answers', async () => {
  const [data, trace] = [newData(), join(newFolder(), 'trace')];
  // With -D the server stays this process's child, and so gets the signal that stops it.
  const strace = ['strace', '-D', '-f', '--seccomp-bpf', '-y', '-e', 'trace=fsync,pwrite64,write,writev', '-o', trace];
  const server = await start(['--data', data], {}, strace);
  await syncPage(server.send, await signUp(server.send), 0, reviewLogs(5));
  await server.stop();

  const calls = readFileSync(trace, 'utf8');
  const ofTheSync = calls.slice(calls.indexOf('HTTP/1.1 201'), calls.indexOf('HTTP/1.1 200'));
  const onTheLog = [...ofTheSync.matchAll(/(\w+)\(\d+<[^>]*\/pg_wal\//g)].map(([, name]) => name);
  expect(onTheLog.slice(-2)).toEqual(['pwrite64', 'fsync']);
});

const ON_SMALL_DISK = 'mount -t tmpfs -o size=100m small "$0" && cp -r "$1"/. "$0" && shift && exec "$@"';

it.runIf(works('unshare', '-rm', 'true'))('answers 503 on a full disk, and recovers once there is room', async () => {
  const data = newFolder();
  // The mount is the server's own, and goes with it.
  const server = await start(['--data', data], {}, ['unshare', '-rm', 'sh', '-c', ON_SMALL_DISK, data, template]);
  const user = await signUp(server.send);
  const ballast = `/proc/${server.pid}/root${data}/ballast`;
  writeFileSync(ballast, Buffer.alloc(45_000_000));
  const acknowledged: string[] = [];
  let cursor = 0;
  async function sendPage() {
    const logs = reviewLogs(1000);
    ({ cursor } = await syncPage(server.send, user, cursor, logs));
    acknowledged.push(...idsOf(logs));
  }
  async function fill() {
    for (;;) await sendPage();
  }

  await expect(fill()).rejects.toThrow(/^503 .*no-database/);
  expect(server.output()).toMatch(/POST \/sync failed: .*No space left on device/);
  rmSync(ballast);
  await expect.poll(() => health(server), { timeout: 60_000 }).toBe(200);
  await sendPage();
  expect(idsOf(await pullAll(server.send, user))).toEqual(acknowledged.sort());
  expect(await server.stop()).toBe(0);
});

describe.runIf(works('pgrep', '-V'))('its process', () => {
  it('rests while only guests and monitors come, and wakes for an account', async () => {
    const server = await start(['--data', newData()]);
    expect(await health(server)).toBe(200);
    await expect.poll(() => health(server).then(() => databasePid(server))).toBeUndefined();
    expect([await health(server), databasePid(server)]).toEqual([200, undefined]);
    await signUp(server.send);
    expect(databasePid(server)).toBeDefined();
  });

  it('is started again if it dies, and cannot keep the server from stopping if it hangs', async () => {
    const server = await start(['--data', newData()]);
    const user = await signUp(server.send);
    const logs = reviewLogs(5);
    await syncPage(server.send, user, 0, logs);
    process.kill(databasePid(server)!, 'SIGKILL');
    await expect.poll(async () => idsOf(await pullAll(server.send, user)), { timeout: 60_000 }).toEqual(idsOf(logs));

    const hung = databasePid(server)!;
    process.kill(hung, 'SIGSTOP');
    expect(await server.stop()).toBe(1);
    expect(server.output()).toContain('Stopping failed: No answer in 8 s');
    const stateOfHung = () => spawnSync('ps', ['-o', 'stat=', '-p', String(hung)], { encoding: 'utf8' }).stdout;
    await expect.poll(stateOfHung).toMatch(/^(Z|$)/);
  });
});
