import { addToPack } from '@mandarin/study/packs';
import { EMPTY_SNAPSHOT, READING_PACK_ID } from '@mandarin/study/records';
import { gradeCard } from '@mandarin/study/review';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { giveFile, takeFile } from './support/files';
import { failWrites, recordsByKey, reviewedCard, seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const profile = async (page: Page) => (await storedRecords(page, 'profile'))[0];

test('export, reset and import gives back the same records, and a wrong file changes nothing', async ({ page }) => {
  const records = [
    ...gradeCard(reviewedCard('好', 2), 'good', 'log', Date.now()),
    ...addToPack(EMPTY_SNAPSHOT, READING_PACK_ID, [{ characterId: '面', form: '麵' }], Date.now()),
  ];
  await seedLearner(page, { at: '/settings', profile: { dailyGoal: 35 }, records });
  const { name, text: exported } = await takeFile(button(page, /^Export to a file/));
  expect(name).toMatch(/^mandarin-reading-study-\d{4}-\d\d-\d\d\.json$/);
  const before = await recordsByKey(page);

  for (const [text, message] of [
    ['front,back\n好,good', 'This is not an export from this app'],
    [exported.replace('"version":1', '"version":2'), 'This file comes from a newer version of the app'],
    [exported.replace('"dailyGoal":35', '"dailyGoal":5'), /^Record \d of this file is damaged/],
  ] as const) {
    await giveFile(button(page, /^Import a file/), text);
    await expect(page.getByRole('alert')).toContainText(message);
  }
  expect(await recordsByKey(page)).toEqual(before);

  await button(page, /^Reset the app/).click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  expect(await storedRecords(page)).toEqual([]);

  await giveFile(
    button(page, /^Restore from a file/),
    `\ufeff${JSON.stringify(JSON.parse(exported), null, 1).replaceAll('\n', '\r\n')}`,
  );
  await expect(page.getByText('1 / 35')).toBeVisible();
  expect(await recordsByKey(page)).toEqual(before);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the goal and the time zone are changed, and a failed save can be retried', async ({ page }) => {
    await seedLearner(page, { at: '/settings', profile: { timezone: 'Asia/Taipei' } });
    await page.getByLabel('Daily goal').clear();
    await page.getByLabel('Daily goal').pressSequentially('250');
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 10 to 200.');
    await expect.poll(() => profile(page)).toMatchObject({ dailyGoal: 20 });
    await page.getByLabel('Daily goal').fill('40');
    await expect.poll(() => profile(page)).toMatchObject({ dailyGoal: 40 });

    const repair = await failWrites(page);
    await button(page, 'Use America/New York').click();
    await expect(page.getByText('That could not be saved.')).toBeVisible();
    await repair();
    await button(page, 'Try again').click();
    await expect(page.getByText('Days and streaks are counted in America/New York.')).toBeVisible();
    expect(await profile(page)).toMatchObject({ timezone: 'America/New_York', dailyGoal: 40 });
  });
});

test('About shows the versions, counts and credits of this content pack', async ({ page, request }) => {
  const { hash, levelsEstimated } = await (await request.get('/content/manifest.json')).json();
  await seedLearner(page, { at: '/about' });
  for (const text of [/^App version\d+\.\d+\.\d+$/, hash, 'Characters taught3,145', /CC-CEDICT/]) {
    await expect(page.getByText(text).first()).toBeVisible();
  }
  await expect(page.getByText('HSK levels are estimated')).toHaveCount(Number(levelsEstimated));
});
