import { recordKey } from '@mandarin/study/records';
import type { Page } from '@playwright/test';
import { createAccount, expectSynced, PASSWORD, signInFromWelcome, submit, test } from './support/account';
import { button } from './support/controls';
import { takeFile } from './support/files';
import { recordsByKey, reviewedCard, seedLearner, storedRecords } from './support/learner';
import { untilInstalled } from './support/offline';
import { gradeButton, reveal } from './support/review';
import { subscribe } from './support/subscriber';
import { expect } from './support/test';

test.describe.configure({ mode: 'default' });
test.use({ expectedLogs: /Failed to load resource/ });

/** Opens a review, which loads its content, then loses the network and grades every card. */
async function reviewOffline(page: Page, grade: 'Good' | 'Again'): Promise<number> {
  await page.goto('/');
  await button(page, 'Review').click();
  await reveal(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  const count = Number((await page.getByText(/^1 \/ \d+$/).textContent())!.split('/')[1]);
  for (let graded = 0; graded < count; graded++) {
    if (graded > 0) await reveal(page);
    await gradeButton(page, grade).click();
  }
  await expect(page.getByRole('heading', { name: 'Session summary' })).toBeVisible();
  return count;
}

test('two browsers study offline on one account, sync, and end with the same records and every log', async ({
  page: phone,
  tablet,
  email,
}) => {
  await createAccount(phone, email, '好学');
  await signInFromWelcome(tablet, email);
  await expect(tablet.getByRole('heading', { name: '2 cards due' })).toBeVisible();

  const reviews = (await reviewOffline(phone, 'Good')) + (await reviewOffline(tablet, 'Again'));
  for (const device of [phone, tablet]) await device.context().setOffline(false);
  // Reconnecting sends each one's work. Whichever was first gets the other's at its next launch.
  const logCounts = () =>
    Promise.all([phone, tablet].map(async (device) => (await storedRecords(device, 'reviewLog')).length));
  await expect.poll(async () => Math.max(...(await logCounts()))).toBe(reviews);
  for (const device of [phone, tablet]) await device.goto('/account');
  await expect.poll(logCounts).toEqual([reviews, reviews]);

  await expect(async () => {
    for (const device of [phone, tablet]) await button(device, 'Sync now').click();
    expect(await recordsByKey(phone)).toEqual(await recordsByKey(tablet));
  }).toPass();
  expect(await storedRecords(phone, 'sessionLog')).toHaveLength(2);
  expect(await recordsByKey(phone)).toMatchObject({ 'card/好:recognise': { stage: 1, lapses: 1 } });
});

test('a refused sign-in says why and changes nothing', async ({ page, context, email }) => {
  await seedLearner(page, { at: '/settings', records: [reviewedCard('好', 2)] });
  await page.getByRole('button', { name: 'Sign in or create an account' }).click();
  await submit(page, 'Create account', 'mei@', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, /password of 8 to 200/]);

  const before = await recordsByKey(page);
  await submit(page, 'Sign in', email);
  await expect(page.getByRole('alert')).toHaveText('The email or password is wrong.');
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server could not be reached');
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue(PASSWORD);
  expect(await recordsByKey(page)).toEqual(before);
});

test('a server fault is no sign-out, and a refused refresh asks to sign in again', async ({ page, email }) => {
  await createAccount(page, email);
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('will sync by itself later');

  const refusal = { status: 401, json: { error: 'not-signed-in', message: 'Sign in again.' } };
  await page.route(/\/(sync|auth\/refresh)$/, (route) => route.fulfill(refusal));
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await page.unrouteAll();
  await expect(page.getByLabel('Email')).toHaveValue(email);
  await submit(page, 'Sign in', email);
  await expectSynced(page);
});

test('an account is exported, but a Wi-Fi portal’s page is not saved in its place', async ({ page, email }) => {
  await createAccount(page, email);
  await page.route('**/export', (route) => route.fulfill({ body: '<h1>Wi-Fi</h1>' }), { times: 1 });
  await button(page, 'Export account data').click();
  await expect(page.getByRole('alert')).toContainText('The server could not be reached');
  const exported = JSON.parse((await takeFile(button(page, 'Export account data'))).text);
  expect([exported.account.email, exported.records.map(recordKey)]).toEqual([
    email,
    expect.arrayContaining(['card/好:recognise']),
  ]);
});

test('a first sync that fails on Welcome says so, after a reload too', async ({ page, tablet, email }) => {
  await createAccount(page, email);
  await tablet.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await signInFromWelcome(tablet, email);
  await expect(tablet.getByRole('alert')).toContainText('Your progress could not be fetched');
  await tablet.reload();
  await expect(tablet.getByRole('alert')).toContainText('Your progress could not be fetched');
  await tablet.unrouteAll();
  await expect(tablet.getByRole('heading', { name: '1 card due' })).toBeVisible();
});

test('a sync that arrives in mid-review leaves the review be, and no grade is lost', async ({
  page,
  tablet,
  email,
}) => {
  await createAccount(page, email, '好学');
  await signInFromWelcome(tablet, email);
  await expect(tablet.getByRole('heading', { name: '2 cards due' })).toBeVisible();
  await page.goto('/');
  await button(page, 'Review').click();
  await reveal(page);
  const place = await page.getByText(/^1 \/ \d+$/).textContent();
  await page.context().setOffline(true);

  const reviews = await reviewOffline(tablet, 'Good');
  await Promise.all([tablet.waitForResponse('**/sync'), tablet.context().setOffline(false)]);
  await page.context().setOffline(false);
  await expect.poll(() => storedRecords(page, 'reviewLog')).toHaveLength(reviews);

  await expect(page.getByText(place!)).toBeVisible();
  await gradeButton(page, 'Good').click();
  await expect.poll(() => storedRecords(page, 'reviewLog')).toHaveLength(reviews + 1);
  const cards = await recordsByKey(page);
  for (const glyph of '好学') expect(cards[`card/${glyph}:recognise`]).not.toMatchObject({ stage: 2 });
});

test('Restore purchase on a second device asks the account', async ({ page, tablet, email }) => {
  await createAccount(page, email);
  await signInFromWelcome(tablet, email);
  await expect(tablet.getByRole('heading', { name: '1 card due' })).toBeVisible();
  await tablet.goto('/paywall');
  await button(tablet, 'Restore purchase').click();
  await expect(tablet.getByRole('alert')).toContainText('on this device or in your account');

  await page.goto('/paywall');
  const planSent = page.waitForResponse((response) => Boolean(response.request().postData()?.includes('yearly')));
  await subscribe(page);
  await planSent;
  await button(tablet, 'Restore purchase').click();
  await expect(tablet.getByText('Everything is unlocked.')).toBeVisible();
});

test.describe('launched offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it syncs as soon as the network is back', async ({ page, context, email }) => {
    await createAccount(page, email);
    await untilInstalled(page);
    await context.setOffline(true);
    await page.clock.install();
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('will sync by itself later');
    // With timers stopped, only the reconnection can start a sync.
    await page.clock.pauseAt(Date.now() + 60_000);
    const [reply] = await Promise.all([page.waitForResponse('**/sync'), context.setOffline(false)]);
    expect(reply.status()).toBe(200);
  });
});
