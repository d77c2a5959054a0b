import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER } from '@mandarin/api/migrations-folder';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import { bundleCommand } from './tasks/bundle-command';
import { ensureWholeContent } from './tasks/content';
import { main } from './tasks/main';
import { fromRoot } from './tasks/shell';
import { ensureWebApp, WEB_FOLDER, WORKER_FOLDER } from './tasks/web';

const PACKAGE_FOLDER = fromRoot('build/package');

/** Gathers what the installed command needs, so that it runs without the checkout or its build tools. */
main(async () => {
  await ensureWholeContent();
  await ensureWebApp();
  rmSync(PACKAGE_FOLDER, { recursive: true, force: true });
  const copies = [
    [WEB_FOLDER, 'web'],
    [WORKER_FOLDER, 'web'],
    [CONTENT_FOLDER, 'content'],
    [MIGRATIONS_FOLDER, 'migrations'],
  ];
  for (const [from, to] of copies) cpSync(from, join(PACKAGE_FOLDER, to), { recursive: true });
  bundleCommand(fromRoot('scripts/installed-command.ts'), join(PACKAGE_FOLDER, 'command.js'));
});
