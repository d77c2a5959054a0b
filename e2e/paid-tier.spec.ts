import { writeBackup } from '@mandarin/study/backup';
import { DAY_MS } from '@mandarin/study/days';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { giveFile } from './support/files';
import { reviewedCard, seedLearner, storedRecords, subscription } from './support/learner';
import { installAndGoOffline } from './support/offline';
import { gradeButton, reveal } from './support/review';
import { subscribe } from './support/subscriber';
import { expect, test } from './support/test';

const TIER_4_PASSAGE = '/passage/written-4-tofu';

const paywall = (page: Page) => page.getByRole('heading', { name: 'Unlock everything' });
const planRow = (page: Page) => button(page, /^Subscription/);
const passageDownload = (page: Page) => page.getByText('Tier 4 passages');

async function setBilling(page: Page, behaviour: string) {
  await button(page, 'Simulated billing').click();
  await page.getByRole('radio', { name: behaviour }).click();
  await expect(page.getByRole('radio', { name: behaviour })).toBeChecked();
  await button(page.getByRole('dialog'), 'Close').click();
}

test('acceptance 11: a free learner who opens a tier 4 passage gets the Paywall', async ({ page }) => {
  await seedLearner(page, { at: '/read' });
  await page.getByRole('radio', { name: /Advanced/ }).click();
  await page.getByTestId('passage-card').first().click();
  await expect(paywall(page)).toBeVisible();
  await expect(page.getByRole('radio', { name: /Monthly|Yearly/ })).toHaveCount(2);
  await expect(page.getByText('This version takes no money')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('There is no running plan to restore')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByTestId('passage-card').first()).toBeVisible();
});

test('a link to a locked passage leads to the Paywall, and a purchase leads on to it', async ({ page }) => {
  await seedLearner(page, { at: TIER_4_PASSAGE });
  await subscribe(page, 'Monthly');
  await expect(passageDownload(page)).toBeVisible();
  expect(await storedRecords(page, 'entitlement')).toMatchObject([{ status: 'active', plan: 'monthly' }]);
});

test('a purchase never leads out of the app, whatever the link said', async ({ page }) => {
  await seedLearner(page, { at: '/paywall?next=//127.0.0.1/elsewhere' });
  await subscribe(page);
  await expect(page).toHaveURL('/');
});

test('a subscriber changes, cancels and resumes the plan from Settings', async ({ page }) => {
  await seedLearner(page, { at: '/settings', records: [subscription()] });
  await planRow(page).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await button(page, 'Switch to monthly').click();
  await button(page, 'Cancel plan').click();
  await button(page, 'Stop renewing').click();
  await expect(page.getByText('Monthly plan, cancelled').last()).toBeVisible();
  await button(page, 'Resume plan').click();
  await expect(page.getByText('Monthly plan, active').last()).toBeVisible();
});

test('a purchase that is cancelled, refused or unreachable says so and unlocks nothing', async ({ page }) => {
  await seedLearner(page, { at: '/paywall' });
  for (const [behaviour, message] of Object.entries({ Cancelled: 'was cancelled', Refusing: 'refused the request' })) {
    await setBilling(page, behaviour);
    await button(page, 'Subscribe').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await setBilling(page, 'Unreachable');
  await expect(page.getByText('Billing can’t be reached')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await button(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toHaveText([/Billing can’t be reached/]);
  await setBilling(page, 'Working');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await storedRecords(page, 'entitlement')).toEqual([]);
});

test('a cancelled plan with time left that can’t be checked says how to get it back', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await seedLearner(page, { at: '/settings', records: [{ ...subscription(Date.now() - 8 * DAY_MS), renews: false }] });
  await expect(planRow(page)).toContainText(/paid until .* Go online to get it back/);
});

test('a subscriber who comes back online after a month is not turned away', async ({ page }) => {
  await seedLearner(page, { at: TIER_4_PASSAGE, records: [subscription(Date.now() - 30 * DAY_MS)] });
  await expect(passageDownload(page)).toBeVisible();
});

test('a plan that arrives with an old check is checked at once', async ({ page }) => {
  await seedLearner(page, { at: '/settings' });
  const backup = await writeBackup([subscription(Date.now() - 30 * DAY_MS)], Date.now());
  await giveFile(button(page, /^Import a file/), backup);
  await expect(planRow(page)).toContainText('active');
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('an app that stays open checks again each day', async ({ page }) => {
    await seedLearner(page, { at: null, records: [subscription()] });
    await installAndGoOffline(page);
    await button(page, 'Settings').click();
    await expect(planRow(page)).toContainText('active');
    await page.clock.setSystemTime(Date.now() + 1.1 * DAY_MS);
    await expect(planRow(page)).toContainText('Grace period');
  });

  test('acceptance 12: after 8 days offline the plan shows expired, and saved reviews work', async ({
    page,
    context,
  }) => {
    await seedLearner(page, { at: null, records: [subscription(), reviewedCard('豫', 2)] });
    await installAndGoOffline(page);

    await page.clock.setSystemTime(Date.now() + 6 * DAY_MS);
    await page.goto('/settings');
    await expect(planRow(page)).toContainText('Grace period');

    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await page.goto(TIER_4_PASSAGE);
    await expect(paywall(page)).toBeVisible();
    await expect(page.getByText(/^Expired/)).toBeVisible();

    await page.goto('/');
    await button(page, 'Review').click();
    await reveal(page);
    await expect(page.getByText('豫').first()).toBeVisible();
    await gradeButton(page, 'Good').click();
    await expect.poll(() => storedRecords(page, 'card')).toMatchObject([{ subjectId: '豫', stage: 3 }]);

    await page.goto('/settings');
    await expect(planRow(page)).toContainText('Expired');
    await context.setOffline(false);
    await expect(planRow(page)).toContainText('active');
  });
});
