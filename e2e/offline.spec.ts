import { seedLearner } from './support/learner';
import { untilInstalled } from './support/offline';
import { SCREENS } from './support/screens';
import { startApp } from './support/server';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('after one visit, every screen opens with the server stopped', async ({ page }) => {
  test.slow();
  const app = await startApp();
  try {
    await seedLearner(page, { origin: app.address });
    await untilInstalled(page);
  } finally {
    await app.stop();
  }
  for (const { route, at, shows } of SCREENS) {
    await page.goto(app.address + at);
    await expect(page.getByText(shows).first(), route).toBeVisible();
  }
});

test('the web build can be installed, and asks to keep its storage', async ({ page, request }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.documentElement.dataset.askedToPersist = 'yes'));
  });
  await page.goto('/');
  await expect(page.locator('html')).toHaveAttribute('data-asked-to-persist', 'yes');
  const address = await page.locator('link[rel=manifest]').getAttribute('href');
  const manifest = await (await request.get(address!)).json();
  expect(manifest).toMatchObject({ name: 'Mandarin Reading Study', display: 'standalone' });
  for (const { src } of manifest.icons) expect((await request.get(src)).headers()['content-type']).toBe('image/png');
});
