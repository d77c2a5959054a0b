import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/chromium';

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
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    // Precaching the whole pack for every test is slow; the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
