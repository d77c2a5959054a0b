import type { Page } from '@playwright/test';

/** Opens the app, waits until it is installed, and cuts the network. The test must allow service workers. */
export async function installAndGoOffline(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 90_000 });
  await page.context().setOffline(true);
}
