import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { withPostgres } from './tasks/postgres';
import { main } from './tasks/main';

main(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Give a command to run with TEST_DATABASE_URL set, such as: npm test');
  process.exitCode = await withPostgres(async (url) => {
    const child = spawn(command, args, { env: { ...process.env, TEST_DATABASE_URL: url }, stdio: 'inherit' });
    const [code] = await once(child, 'exit');
    return code ?? 1;
  });
});
