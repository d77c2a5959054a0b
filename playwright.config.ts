import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium';

/** A zone in which it is about noon, so that no test runs across midnight. These names have their sign reversed. */
function zoneAtNoon(): string {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: process.env.E2E_ADDRESS,
    // A test's page is gone before optimised code could pay for its compiling.
    launchOptions: launchOptions(['--js-flags=--no-maglev --no-turbofan']),
    timezoneId: zoneAtNoon(),
    actionTimeout: 30_000,
    // Precaching the whole pack for every test is slow; the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
