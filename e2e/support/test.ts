import { test as base, expect } from '@playwright/test';

export { expect };

const PLAYWRIGHT_OWN = /Service Worker registration blocked by Playwright/;

/**
 * Playwright's `test`, which also fails when the app logs an error or a warning, or asks another host for anything.
 * A test that provokes a failed request says so: `test.use({ expectedLogs: /Failed to load resource/ })`.
 */
export const test = base.extend<{ expectedLogs: RegExp | null; quietConsole: void }>({
  expectedLogs: [null, { option: true }],
  quietConsole: [
    async ({ context, expectedLogs }, run) => {
      const complaints: string[] = [];
      context.on('weberror', (failure) => complaints.push(String(failure.error().stack)));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
      });
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== '127.0.0.1') complaints.push(`Requested ${request.url()}`);
      });
      await run();
      const harmless = [PLAYWRIGHT_OWN, expectedLogs];
      expect(complaints.filter((text) => !harmless.some((pattern) => pattern?.test(text)))).toEqual([]);
    },
    { auto: true },
  ],
});
