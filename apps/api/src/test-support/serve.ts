import { fileURLToPath } from 'node:url';
import { runCommand } from '../command';
import { MIGRATIONS_FOLDER } from '../migrations-folder';

// The command as a process of its own, with this folder in place of a web build and a content pack.
const here = fileURLToPath(new URL('.', import.meta.url));

runCommand(process.argv.slice(2), {
  webFolders: [here],
  contentFolder: here,
  migrationsFolder: MIGRATIONS_FOLDER,
  defaultDataFolder: 'default-data-folder',
}).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
