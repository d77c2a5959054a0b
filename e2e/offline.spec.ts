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

test('after its cache is cleared, the open app goes on, and an online visit restores the offline copy', async ({
  page,
}) => {
  const app = await startApp();
  const expectFound = async (text: string, word: string) => {
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByTestId('search-results').getByRole('link').first()).toContainText(word);
  };
  const countStored = () =>
    page.evaluate(async () => {
      const [name] = await caches.keys();
      const isActive = (await navigator.serviceWorker.getRegistration())?.active?.state === 'activated';
      return name && isActive ? (await (await caches.open(name)).keys()).length : 0;
    });
  try {
    await seedLearner(page, { origin: app.address, at: '/search' });
    await untilInstalled(page);
    await page.reload();
    await expectFound('ni hao', '你好');
    const stored = await countStored();
    await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
    await expectFound('library', '图书馆');

    await page.reload();
    await expect.poll(countStored, { timeout: 90_000 }).toBe(stored);
  } finally {
    await app.stop();
  }
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expectFound('water', '水');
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
