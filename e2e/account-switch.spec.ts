import type { Page } from '@playwright/test';
import { createAccount, expectSynced, signInFromWelcome, submit, test } from './support/account';
import { button, openTab } from './support/controls';
import { storedProfile, storedRecords } from './support/learner';
import { expect } from './support/test';

test.describe.configure({ mode: 'default' });
test.use({ expectedLogs: /Failed to load resource/ });

async function deleteAccount(page: Page) {
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
}

test('the next learner on a device gets none of the last one’s settings or searches', async ({ page, email }) => {
  await createAccount(page, email);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('secret');
  await page.getByTestId('search-results').getByRole('link').first().click();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await button(page, 'Settings').click();
  await button(page, /^Account/).click();
  await button(page, 'Sign out').click();
  await submit(page, 'Create account', `other-${email}`);
  await expect(page.getByText(`It belongs to another account, ${email}`)).toBeVisible();
  await button(page, 'Remove and switch').click();

  await expect(page.getByText(`Signed in as other-${email}`)).toBeVisible();
  expect(await storedRecords(page)).toEqual([]);
  await button(page, /^Start/).click();
  await openTab(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByText('secret')).toHaveCount(0);
  expect(await storedProfile(page)).toMatchObject({ dailyGoal: 20 });
});

test('a deleted account’s other device learns of it, and keeps the progress', async ({ page, tablet, email }) => {
  await createAccount(page, email);
  await signInFromWelcome(tablet, email);
  await expect(tablet.getByRole('heading', { name: '1 card due' })).toBeVisible();
  await deleteAccount(page);
  await expect(page.getByText('The account was deleted.')).toBeVisible();
  await submit(page, 'Sign in', email);
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  expect(await storedRecords(page, 'card')).toHaveLength(1);

  await tablet.goto('/settings');
  await button(tablet, /^Your account was deleted/).click();
  await submit(tablet, 'Create account', `new-${email}`);
  await expect(tablet.getByText('this may be the only copy')).toBeVisible();
  await button(tablet, 'Add it to this account').click();
  await expect(tablet.getByText(/^Last synced/).last()).toBeVisible();
  expect(await storedRecords(tablet, 'card')).toHaveLength(1);
});

test('a deletion that a Wi-Fi portal answered is in doubt until the server says', async ({ page, email }) => {
  await createAccount(page, email);
  await page.route(/\/(account|sync|auth\/refresh)$/, (route) => route.fulfill({ body: '<h1>Wi-Fi</h1>' }));
  await deleteAccount(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('may or may not have been deleted');
  await button(page, 'Cancel').click();
  await page.unrouteAll();
  await expect(page.getByText('The account was not deleted')).toBeVisible();
});

test('a reset first syncs the last edit, or counts it, and signs out', async ({ page, email }) => {
  await createAccount(page, email);
  await page.goto('/settings');
  await page.route('**/sync', (route) => route.abort());
  await page.getByRole('radio', { name: /Traditional/ }).click();
  await button(page, /^Reset the app/).click();
  await expect(page.getByRole('alert')).toHaveText('1 change has not been synced, and would be lost.');
  await button(page, 'Cancel').click();

  await page.unrouteAll();
  await button(page, /^Reset the app/).click();
  await expect(page.getByText(`All of it has been synced to ${email}`)).toBeVisible();
  const [signOut] = await Promise.all([
    page.waitForResponse('**/auth/sign-out'),
    button(page, 'Delete everything').click(),
  ]);
  expect(signOut.status()).toBe(204);
  await signInFromWelcome(page, email);
  await expect(page.getByRole('heading', { name: '1 card due' })).toBeVisible();
  await page.goto('/account');
  await expectSynced(page);
  expect(await storedProfile(page)).toMatchObject({ script: 'traditional' });
});
