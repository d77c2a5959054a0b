import { randomUUID } from 'node:crypto';
import { recordKey } from '@mandarin/study/records';
import type { Page } from '@playwright/test';
import { PHONE } from './support/chromium';
import { button } from './support/controls';
import { takeFile } from './support/files';
import { recordsByKey, reviewedCard, seedLearner, storedRecords } from './support/learner';
import { gradeButton, reveal } from './support/review';
import { test as base, expect } from './support/test';

const PASSWORD = '好好学习 every day';

const test = base.extend<{ email: string; tablet: Page }>({
  email: ({}, run) => run(`${randomUUID().slice(0, 8)}@example.com`),
  async tablet({ browser, baseURL }, run) {
    const context = await browser.newContext({ ...PHONE, baseURL, serviceWorkers: 'block' });
    await run(await context.newPage());
    await context.close();
  },
});

test.describe.configure({ mode: 'default' });
test.use({ expectedLogs: /Failed to load resource/ });

async function submit(page: Page, action: 'Sign in' | 'Create account', email: string, password = PASSWORD) {
  await page.getByRole('radio', { name: action === 'Sign in' ? 'I have an account' : 'New account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, action).click();
}

const expectSynced = (page: Page) => expect(page.getByText(/^Last synced/)).toBeVisible();

async function createAccount(page: Page, email: string, glyphs = '好') {
  const records = [...glyphs].map((glyph) => reviewedCard(glyph, 2));
  await seedLearner(page, { at: '/account', profile: { dailyGoal: 10 }, records });
  await submit(page, 'Create account', email);
  await expectSynced(page);
}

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
  await tablet.goto('/');
  await tablet.getByRole('button', { name: 'I have an account' }).click();
  await submit(tablet, 'Sign in', email);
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
  await expect(page.getByLabel('Password')).toHaveValue(PASSWORD);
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

test('an account can be exported and deleted, and the progress stays on the device', async ({ page, email }) => {
  await createAccount(page, email);
  const exported = JSON.parse((await takeFile(button(page, 'Export account data'))).text);
  expect([exported.account.email, exported.records.map(recordKey)]).toEqual([
    email,
    expect.arrayContaining(['card/好:recognise']),
  ]);

  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await submit(page, 'Sign in', email);
  await expect(page.getByText('The email or password is wrong.')).toBeVisible();
  expect(await storedRecords(page, 'card')).toHaveLength(1);
});

test('another account gets the device only once it is cleared, and a reset signs out', async ({ page, email }) => {
  await createAccount(page, email);
  await button(page, 'Sign out').click();
  await submit(page, 'Create account', `other-${email}`);
  await expect(page.getByText(`belongs to ${email}`)).toBeVisible();
  await button(page, 'Remove and switch').click();
  await expect(page.getByText('You have switched accounts.')).toBeVisible();
  await page.goto('/account');
  await expectSynced(page);
  expect(await storedRecords(page, 'card')).toEqual([]);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Reset the app' }).click();
  const [signOut] = await Promise.all([
    page.waitForResponse('**/auth/sign-out'),
    button(page, 'Delete everything').click(),
  ]);
  expect(signOut.status()).toBe(204);
  await page.getByRole('button', { name: 'I have an account' }).click();
  await submit(page, 'Sign in', email);
  await expect(page.getByRole('heading', { name: '1 card due' })).toBeVisible();
});
