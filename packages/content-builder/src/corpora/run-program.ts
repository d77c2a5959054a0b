import { execFile, type ExecFileOptions } from 'node:child_process';

/** Runs a program to its end. If it fails, the error's message is one line in the program's own words. */
export function runProgram(program: string, args: string[], options: ExecFileOptions = {}): Promise<void> {
  // Its messages are read to tell a passing fault from a lasting one, so they must be in English.
  const env = { ...process.env, LC_ALL: 'C', GIT_TERMINAL_PROMPT: '0' };
  return new Promise((resolve, reject) => {
    execFile(program, args, { ...options, env, encoding: 'utf8' }, (error, _output, complaints) => {
      if (!error) return resolve();
      if (error.code === 'ENOENT') return reject(new Error(`${program} is not installed`));
      if (error.killed) return reject(new Error(`${program} timed out after ${Number(options.timeout) / 1000} s`));
      const [firstError] = /^(fatal|error|E):.*/m.exec(complaints) ?? complaints.trim().split('\n');
      reject(new Error(`${program}: ${firstError || error.message}`));
    });
  });
}
