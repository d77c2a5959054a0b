import { fileURLToPath } from 'node:url';
import { runCommand } from '../command';

// The command as a process of its own, with its folder in place of a web build and a content pack.
const here = fileURLToPath(new URL('.', import.meta.url));

runCommand(process.argv.slice(2), {
  webFolders: [here],
  contentFolder: here,
  migrationsFolder: process.env.MIGRATIONS_FOLDER!,
  defaultDataFolder: 'default-data-folder',
}).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
