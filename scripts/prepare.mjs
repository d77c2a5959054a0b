// npm runs `prepare` before it packs this project or installs it from a git URL, but also after each `npm install` in
// a checkout. Only the first two need the package built.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const command = process.env.npm_command;
const calledFrom = process.env.INIT_CWD ?? '.';
const calledInCheckout = (realpathSync(calledFrom) + sep).startsWith(realpathSync('.') + sep);

const isRelease = command === 'pack' || command === 'publish';

if (isRelease || !calledInCheckout) {
  // Someone who installs from a git URL gets whatever their machine can reach.
  const env = isRelease ? process.env : { ...process.env, CONTENT_ALLOW_GAPS: '1' };
  // Standard output is npm's: it prints the tarball's name there.
  const { status } = spawnSync('npm run -s package', { env, shell: true, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
