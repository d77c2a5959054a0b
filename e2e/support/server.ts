import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

interface RunningApp {
  address: string;
  stop(): Promise<void>;
}

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Starts what `npm start` starts, on a free port and an empty data folder. `command` replaces the script. */
export async function startApp({
  command = [process.execPath, '--import', 'tsx', 'scripts/start.ts'],
  cwd = ROOT,
  port = 0,
  env = {},
} = {}): Promise<RunningApp> {
  const dataFolder = mkdtempSync(join(tmpdir(), 'mandarin-data-'));
  // npm's shell passes no signal on, so a server under npm is stopped through its process group.
  const detached = command[0] === 'npm';
  const server = spawn(command[0], [...command.slice(1), '--port', String(port), '--data', dataFolder], {
    cwd,
    detached,
    // Tests must never use a database or a mail server that the developer's shell happens to name.
    env: { ...process.env, DATABASE_URL: '', SMTP_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'close');
  const address = await new Promise<string>((resolve, reject) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      const [found] = /http:\/\/\S+/.exec(line) ?? [];
      if (found) resolve(found);
    });
    exited.then(() => reject(new Error('The server stopped before it was ready')), reject);
  });
  return {
    address,
    async stop() {
      if (detached && server.pid) process.kill(-server.pid);
      else server.kill();
      await exited;
      rmSync(dataFolder, { recursive: true, force: true });
    },
  };
}
