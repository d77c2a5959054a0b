#!/usr/bin/env node
// The `mandarin-reading-study` command. package.ts bundles it and puts these folders beside it.
import { fileURLToPath } from 'node:url';
import { runCommand } from '@mandarin/api/command';
import envPaths from 'env-paths';
import { main } from './tasks/main';

const beside = (folder: string) => fileURLToPath(new URL(folder, import.meta.url));

main(() =>
  runCommand(process.argv.slice(2), {
    webFolders: [beside('web')],
    contentFolder: beside('content'),
    migrationsFolder: beside('migrations'),
    defaultDataFolder: envPaths('mandarin-reading-study', { suffix: '' }).data,
  }),
);
