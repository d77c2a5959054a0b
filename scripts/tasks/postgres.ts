import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function programFolder(): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('PostgreSQL is not installed: there is no initdb on the PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Gives `work` the URL of a new PostgreSQL server on loopback, with default settings, and removes it afterwards. */
export async function withPostgres<Result>(work: (url: string) => Promise<Result>): Promise<Result> {
  const programs = programFolder();
  const user = unprivilegedUser();
  const folder = mkdtempSync(join(tmpdir(), 'mandarin-postgres-'));
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder, stdio: 'pipe' });

  function remove(): void {
    if (existsSync(join(folder, 'data/postmaster.pid'))) run('pg_ctl', '--mode=immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  }
  // The server is a process of its own, and would outlive an interrupted run.
  const exit = () => process.exit(1);
  process.once('exit', remove).once('SIGINT', exit).once('SIGTERM', exit);

  try {
    const password = randomBytes(16).toString('hex');
    const port = await freePort();
    writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
    if (user) chownSync(folder, user.uid, user.gid);
    run(
      'initdb',
      '-U',
      'postgres',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '-E',
      'UTF8',
      '--no-locale',
      '--no-sync',
    );
    run('pg_ctl', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ''`, 'start');
    return await work(`postgres://postgres:${password}@127.0.0.1:${port}/postgres`);
  } finally {
    process.off('exit', remove).off('SIGINT', exit).off('SIGTERM', exit);
    remove();
  }
}
