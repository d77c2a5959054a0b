import { ensureBrowser } from './tasks/browser';
import { main } from './tasks/main';
import { runTool } from './tasks/shell';
import { ensureWebApp } from './tasks/web';

main(async () => {
  await Promise.all([ensureWebApp(), ensureBrowser()]);
  await runTool('@playwright/test/cli.js', ['test', ...process.argv.slice(2)]);
});
