import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PROJECT_ROOT } from '@mandarin/content-builder/paths';

export const fromRoot = (...path: string[]): string => join(PROJECT_ROOT, ...path);

/** Progress goes to standard error, which leaves standard output to the query tool's answers. */
export const log = (line: string): void => console.error(line);

/** Compilers make much short-lived garbage, and Node's default room for it has them collect all the time. */
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

interface ToolOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Shows its output only if it fails, so that it can run beside another tool. */
  quiet?: boolean;
}

/** Runs the command-line tool whose script is at `script` under node_modules, and throws if it fails. */
export async function runTool(script: string, args: string[], options: ToolOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [fromRoot('node_modules', script), ...args], {
    cwd: fromRoot(options.cwd ?? '.'),
    env: { ...process.env, NODE_OPTIONS, ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => output.push(chunk));
  // Another tool's failure ends this process, and must not leave this one running.
  const stop = () => child.kill();
  process.once('exit', stop);
  const [code] = await once(child, 'close');
  process.off('exit', stop);
  if (code !== 0) throw new Error(`${Buffer.concat(output).toString()}${script} ${args.join(' ')} failed`);
}

const EXPO_ENV = { EXPO_NO_TELEMETRY: '1' };

/** Runs an Expo command that the user watches and answers. It stays online, or it could not install Expo Go. */
export const runExpo = (args: string[]): Promise<void> =>
  runTool('expo/bin/cli', args, { cwd: 'apps/mobile', env: EXPO_ENV });

export const runExpoUnattended = (args: string[]): Promise<void> =>
  runTool('expo/bin/cli', args, { cwd: 'apps/mobile', env: { ...EXPO_ENV, EXPO_OFFLINE: '1', CI: '1' }, quiet: true });
