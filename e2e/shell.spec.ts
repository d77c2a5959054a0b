import { readFileSync } from 'node:fs';
import { CONTENT_FOLDER } from '@mandarin/content-builder/paths';
import type { Route } from '@playwright/test';
import { button } from './support/controls';
import { reviewedCard, seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const manifest = JSON.parse(readFileSync(`${CONTENT_FOLDER}/manifest.json`, 'utf8'));
const charactersPart = `**/${manifest.parts.characters.file}`;

test('an unknown address gets a not-found screen', async ({ page }) => {
  await seedLearner(page, { at: '/no/such/place' });
  await expect(page.getByText('There is nothing at this address.')).toBeVisible();
  await button(page, 'Go to Home').click();
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await seedLearner(page, { records: [reviewedCard('好', 2)] });
  await page.getByRole('heading', { name: '1 card due' }).waitFor();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('heading', { name: '1 card due' })).toBeVisible();
});

test('a browser that gives the page no locks gets an explanation', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
  await page.goto('/');
  await expect(page.getByText('Open it over HTTPS or on localhost')).toBeVisible();
});

test.describe('a content pack that', () => {
  test.use({ expectedLogs: /Failed to load resource/ });
  const faults: [string, string, Parameters<Route['fulfill']>[0], RegExp][] = [
    ['has no manifest', '**/manifest.json', { status: 404 }, /could not be found/],
    ['has half a manifest', '**/manifest.json', { body: '{"format":' }, /incomplete or damaged/],
    ['is of another version', '**/manifest.json', { json: { ...manifest, format: 99 } }, /another version/],
    ['lacks a part', charactersPart, { status: 404 }, /could not be found/],
    ['has a part cut short', charactersPart, { body: 'SQLite format 3' }, /incomplete or damaged/],
    [
      'has a part that was overwritten',
      charactersPart,
      { body: Buffer.alloc(manifest.parts.characters.bytes) },
      /incomplete or damaged/,
    ],
  ];
  for (const [fault, address, answer, message] of faults) {
    test(`${fault} gets a screen with a retry, and progress is untouched`, async ({ page }) => {
      await seedLearner(page, { at: null, records: [reviewedCard('好', 2)] });
      const before = await storedRecords(page);
      await page.route(address, (route) => route.fulfill(answer));
      await page.goto('/');
      await expect(page.getByRole('alert')).toHaveText(message);
      expect(await storedRecords(page)).toEqual(before);

      await page.unroute(address);
      await button(page, 'Try again').click();
      await expect(page.getByRole('heading', { name: '1 card due' })).toBeVisible();
    });
  }
});
