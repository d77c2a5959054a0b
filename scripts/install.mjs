// Installs the npm packages unless they already match the lock file. Plain JavaScript, as nothing else exists yet.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);
const stamp = new URL('node_modules/.installed-lock', root);
const lockHash = () =>
  createHash('sha256')
    .update(readFileSync(new URL('package-lock.json', root)))
    .digest('hex');

const installedBefore = existsSync(stamp);
if (!installedBefore || readFileSync(stamp, 'utf8') !== lockHash()) {
  console.error('Installing packages');
  const command = `npm ${installedBefore ? 'install' : 'ci'} --include=dev --global=false --no-audit --no-fund --loglevel=error`;
  const { status } = spawnSync(command, { cwd: fileURLToPath(root), shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lockHash());
}
