import type { Page } from '@playwright/test';

/** Waits until the service worker has stored the app and taken over. The test must allow service workers. */
export async function untilInstalled(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 90_000 });
}

export async function installAndGoOffline(page: Page): Promise<void> {
  await page.goto('/');
  await untilInstalled(page);
  await page.context().setOffline(true);
}
