import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { bundleCommand } from '../../../../scripts/tasks/bundle-command';
import { MIGRATIONS_FOLDER } from '../migrations-folder';
import { overHttp, type Send } from './api-user';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Bundled as the installed command is, since each start under tsx takes seconds. Each worker has a copy of its own.
const SCRIPT = fromHere(`../../.cache/${process.env.VITEST_POOL_ID ?? 0}/serve.js`);
bundleCommand(fromHere('serve.ts'), SCRIPT);

export interface ServerProcess {
  address: string;
  pid: number;
  send: Send;
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

function launch(args: string[], env: NodeJS.ProcessEnv, under: string[] = []) {
  const [program, ...rest] = [...under, process.execPath, SCRIPT, ...args];
  const child = spawn(program, rest, {
    env: { ...process.env, DATABASE_URL: '', TOKEN_SECRET: '', SMTP_URL: '', MIGRATIONS_FOLDER, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]): number | null => code);
  return { child, exited, output: () => output };
}

/** For a command that is expected to end by itself. */
export async function runToEnd(args: string[], env: NodeJS.ProcessEnv = {}) {
  const { exited, output } = launch(args, env);
  return { code: await exited, output: output() };
}

/** Starts the API in a process of its own, on a free port of 127.0.0.1. `under` is a program that runs it. */
export async function startServer(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  under?: string[],
): Promise<ServerProcess> {
  const { child, exited, output } = launch(['--port', '0', ...args], env, under);
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, found] = /is at (\S+)\n/.exec(output()) ?? [];
      if (found) resolve(found);
    });
    void exited.then(() => reject(new Error(output())));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  return { address, pid: child.pid!, send: overHttp(address), output, stop };
}
