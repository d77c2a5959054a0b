import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '@mandarin/content-builder/paths';
import { writeServiceWorker } from '../scripts/tasks/service-worker';
import { button, openTab } from './support/controls';
import { expectProgressOfMainJob, walkMainJob } from './support/main-job';
import { untilInstalled } from './support/offline';
import { startApp } from './support/server';
import { expect, test } from './support/test';

const run = promisify(execFile);
const NEXT_HASH = '0123456789abcdef';

let folder: string;
test.beforeAll(() => void (folder = mkdtempSync(join(tmpdir(), 'mandarin-install-'))));
test.afterAll(() => rmSync(folder, { recursive: true }));
test.use({ serviceWorkers: 'allow' });

async function packTarball(): Promise<string> {
  const { stdout } = await run('npm', ['pack', '--silent', '--pack-destination', folder], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, CONTENT_ALLOW_GAPS: '1' },
  });
  return join(folder, stdout.trim());
}

/** Makes the installed copy serve its content as that of a later build. */
async function releaseUpdate(installed: string): Promise<void> {
  const [web, content] = ['web', 'content'].map((name) => join(installed, name));
  const manifest = JSON.parse(readFileSync(join(content, 'manifest.json'), 'utf8'));
  writeFileSync(join(content, 'manifest.json'), JSON.stringify({ ...manifest, hash: NEXT_HASH }));
  await writeServiceWorker(web, content, web);
}

// INSTALL_FROM names another source, such as a git URL, which builds everything from cold.
test('the installed command runs the main job, and an update keeps the progress', async ({ page }) => {
  test.setTimeout(process.env.INSTALL_FROM ? 1_200_000 : 400_000);
  const source = process.env.INSTALL_FROM ?? (await packTarball());
  writeFileSync(join(folder, 'package.json'), '{}');
  await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', source], { cwd: folder });
  const command = join(folder, 'node_modules/.bin/mandarin-reading-study');
  const { stdout: help } = await run(command, ['--help'], { cwd: folder });
  expect(help).toContain('--port');
  expect(help).not.toContain(folder);
  expect(existsSync(join(folder, 'node_modules/expo'))).toBe(false);

  const app = await startApp({ command: [command], cwd: folder });
  try {
    const data = { email: 'learner@example.com', password: 'a long enough password' };
    expect((await page.request.post(`${app.address}/auth/sign-up`, { data })).ok()).toBe(true);
    await walkMainJob(page, app.address);
    await untilInstalled(page);

    await releaseUpdate(join(folder, 'node_modules/mandarin-reading-study/build/package'));
    await page.reload();
    await Promise.all([
      page.waitForEvent('load', { timeout: 90_000 }),
      button(page, 'Update').click({ timeout: 90_000 }),
    ]);
  } finally {
    await app.stop();
  }

  await page.reload();
  await expectProgressOfMainJob(page);
  expect(await page.evaluate(async () => (await (await fetch('/content/manifest.json')).json()).hash)).toBe(NEXT_HASH);
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('ni hao');
  await expect(page.getByTestId('search-results').getByRole('link').first()).toContainText('你好');
});
