import { HOUR_MS } from '@mandarin/study/days';
import type { ReviewLog } from '@mandarin/study/records';
import { button } from './support/controls';
import { exchangeStoredValues, onboard, reviewedCard, seedLearner, storedProfile } from './support/learner';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Asia/Taipei' });

test('Onboarding refuses a goal out of range, saves the choices, and keeps a deep link', async ({ page }) => {
  await page.goto('/packs');
  await page.getByRole('radio', { name: 'Traditional' }).click();
  await page.getByRole('radio', { name: 'HSK 2' }).click();
  await page.getByLabel('Daily goal').fill('9');
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 10 to 200.');
  expect(await storedProfile(page)).toBeNull();

  await page.getByLabel('Daily goal').fill('30');
  await button(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Packs', exact: true })).toBeVisible();
  expect(await storedProfile(page)).toMatchObject({
    script: 'traditional',
    startLevel: 2,
    dailyGoal: 30,
    timezone: 'Asia/Taipei',
  });
});

test('a free learner who chose level 5 starts at 3 and is told why', async ({ page }) => {
  await onboard(page, { level: 5 });
  for (const text of ['All caught up', '20 new cards for today', 'Ready to start?'])
    await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText('HSK 3', { exact: true })).toBeVisible();
  await expect(page.getByText('HSK 5 is part of the paid plan, so your new cards begin at HSK 3.')).toBeVisible();
});

test('a locked level at Onboarding leads to the plans', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'HSK 5, paid plan' }).click();
  await page.getByRole('button', { name: 'See plans' }).click();
  await button(page.getByRole('dialog'), 'Subscribe').click();
  await button(page, 'Start').click();
  await expect(page.getByText('HSK 5', { exact: true })).toBeVisible();
});

test('acceptance 4: Home shows 7 cards past due', async ({ page }) => {
  const records = [
    ...[...'一二三四五六'].map((id) => reviewedCard(id, 2)),
    reviewedCard('一', 1, { mode: 'recall' }),
    reviewedCard('七', 3, { dueAt: Date.now() + HOUR_MS }),
    reviewedCard('八', 0, { lastReviewedAt: null }),
  ];
  await seedLearner(page, { records });
  await expect(page.getByRole('heading', { name: '7 cards due' })).toBeVisible();
});

test('Home follows the clock: a card falls due, midnight comes, and the clock goes back, at last to before a review', async ({
  page,
}) => {
  const at = (time: string) => Date.parse(`2027-03-${time}:00+08:00`);
  const log = { type: 'reviewLog', cardId: '一:recognise', grade: 'good', stageBefore: 0, stageAfter: 1 } as const;
  const logs = ['09T23:59', '10T00:00', '10T19:30'].map((time, id): ReviewLog => ({
    ...log,
    id: `${id}`,
    reviewedAt: at(time),
  }));
  await page.clock.setFixedTime(at('10T20:00'));
  await seedLearner(page, {
    records: [reviewedCard('一', 1, { dueAt: at('10T23:30'), lastReviewedAt: at('01T12:00') }), ...logs],
  });
  for (const text of ['All caught up', 'Next card due today at 23:30', '18 new cards for today', '2 / 20']) {
    await expect(page.getByText(text)).toBeVisible();
  }

  await page.clock.setFixedTime(at('10T23:30'));
  await expect(page.getByText('1 card due')).toBeVisible();
  await page.clock.setFixedTime(at('11T00:00'));
  await expect(page.getByText('0 / 20')).toBeVisible();
  await expect(page.getByText('and 20 new ones for today')).toBeVisible();
  await page.clock.setFixedTime(at('01T12:00'));
  await expect(page.getByText('Next card due on Wed, Mar 10 at 23:30')).toBeVisible();
  await page.clock.setFixedTime(at('01T10:00'));
  await expect(page.getByText('1 card due')).toBeVisible();
});

test('damaged records are set aside, and records of a newer app are not opened', async ({ page }) => {
  await seedLearner(page, { at: null, records: [reviewedCard('一', 1)] });
  await exchangeStoredValues(page, [['records/card/main/1', '[{"type":"ca']]);
  await page.goto('/');
  await expect(page.getByText('Some damaged records were set aside.')).toBeVisible();
  await expect(page.getByText('1 card due')).toBeVisible();

  await exchangeStoredValues(page, [['format', '3']]);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('saved by a newer version of the app');
});
