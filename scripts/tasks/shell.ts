import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PROJECT_ROOT } from '@mandarin/content-builder/paths';

export const fromRoot = (...path: string[]): string => join(PROJECT_ROOT, ...path);

/** Progress goes to standard error, which leaves standard output to the query tool's answers. */
export const log = (line: string): void => console.error(line);

interface ToolOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs the command-line tool whose script is at `script` under node_modules, and throws if it fails. */
export async function runTool(script: string, args: string[], { cwd = '.', env }: ToolOptions = {}): Promise<void> {
  const child = spawn(process.execPath, [fromRoot('node_modules', script), ...args], {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${script} ${args.join(' ')} failed`);
}

export const runExpo = (args: string[], env?: NodeJS.ProcessEnv): Promise<void> =>
  runTool('expo/bin/cli', args, { cwd: 'apps/mobile', env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } });
