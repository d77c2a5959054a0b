import { runCommand } from '@mandarin/api/command';
import { MIGRATIONS_FOLDER } from '@mandarin/api/migrations-folder';
import { retryGaps } from '@mandarin/content-builder/corpora/gaps';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import { main } from './tasks/main';
import { fromRoot } from './tasks/shell';
import { ensureWebApp, WEB_FOLDER, WORKER_FOLDER } from './tasks/web';

main(() =>
  runCommand(process.argv.slice(2), {
    webFolders: [WEB_FOLDER, WORKER_FOLDER],
    contentFolder: CONTENT_FOLDER,
    migrationsFolder: MIGRATIONS_FOLDER,
    defaultDataFolder: fromRoot('.data'),
    async prepare() {
      await retryGaps();
      await ensureWebApp();
    },
  }),
);
