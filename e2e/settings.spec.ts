import { writeBackup } from '@mandarin/study/backup';
import { addToPack, namePack } from '@mandarin/study/packs';
import { newProfile } from '@mandarin/study/profile';
import { EMPTY_SNAPSHOT, READING_PACK_ID } from '@mandarin/study/records';
import { gradeCard } from '@mandarin/study/review';
import { button } from './support/controls';
import { giveFile, takeFile } from './support/files';
import { failWrites, recordsByKey, reviewedCard, seedLearner, storedProfile, storedRecords } from './support/learner';
import { expect, test } from './support/test';

test('export, reset and import gives back the same records, and a wrong file changes nothing', async ({ page }) => {
  const records = [
    ...gradeCard(reviewedCard('好', 2), 'good', 'log', Date.now()),
    ...addToPack(EMPTY_SNAPSHOT, READING_PACK_ID, [{ subjectId: '面|麵|mian4' }], Date.now()),
  ];
  await seedLearner(page, { at: '/settings', profile: { dailyGoal: 35 }, records });
  const { name, text: exported } = await takeFile(button(page, /^Export to a file/));
  expect(name).toMatch(/^mandarin-reading-study-\d{4}-\d\d-\d\d\.json$/);
  const before = await recordsByKey(page);

  for (const [text, message] of [
    ['front,back\n好,good', 'This is not an export from this app'],
    [exported.replace('"version":2', '"version":3'), 'This file comes from a newer version of the app'],
    [exported.replace('"stage":3', '"stage":9'), /^Record \d of this file is damaged/],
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

test('an import offers back a pack that was deleted and settings that were changed since the export', async ({
  page,
}) => {
  const records = [
    namePack(EMPTY_SNAPSHOT, { id: 'food', name: 'Food' }, [], 1),
    ...addToPack(EMPTY_SNAPSHOT, 'food', [{ subjectId: '饕' }], Date.now()),
  ];
  await seedLearner(page, { at: '/settings', profile: { dailyGoal: 35 }, records });
  const { text } = await takeFile(button(page, /^Export to a file/));
  await page.goto('/packs/food');
  await button(page, 'Delete pack').click();
  await button(page.getByRole('dialog'), 'Delete pack').click();
  await button(page, 'New pack').waitFor();
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Traditional' }).click();

  await giveFile(button(page, /^Import a file/), text);
  await expect(page.getByRole('checkbox', { checked: true })).toContainText([
    'The deleted pack Food',
    'The file’s settings',
  ]);
  await button(page, 'Bring back').click();
  await expect(page.getByRole('radio', { name: 'Simplified' })).toBeChecked();
  await page.goto('/packs/food');
  await expect(button(page, 'Remove 饕')).toBeVisible();
});

test('a file that can’t be stored gives an error, and nothing is shown as restored', async ({ page }) => {
  const settings = newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' }, 1);
  const text = await writeBackup([...settings, reviewedCard('好', 2)], Date.now());
  await page.goto('/');
  await button(page, 'Start').waitFor();
  const repair = await failWrites(page);
  await giveFile(button(page, /^Restore from a file/), text);
  await expect(page.getByRole('alert')).toContainText('nothing was imported');
  await repair();
  await giveFile(button(page, /^Restore from a file/), text);
  await expect(page.getByText('1 card due')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the goal and the time zone are changed, and a failed save can be retried', async ({ page }) => {
    await seedLearner(page, { at: '/settings', profile: { timezone: 'Asia/Taipei' } });
    await page.getByLabel('Daily goal').clear();
    await page.getByLabel('Daily goal').pressSequentially('250');
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 10 to 200.');
    await expect.poll(() => storedProfile(page)).toMatchObject({ dailyGoal: 20 });
    await page.getByLabel('Daily goal').fill('40');
    await expect.poll(() => storedProfile(page)).toMatchObject({ dailyGoal: 40 });

    const repair = await failWrites(page);
    await button(page, 'Use America/New York').click();
    await expect(page.getByText('That could not be saved.')).toBeVisible();
    await repair();
    await button(page, 'Try again').click();
    await expect(page.getByText('Days and streaks are counted in America/New York.')).toBeVisible();
    expect(await storedProfile(page)).toMatchObject({ timezone: 'America/New_York', dailyGoal: 40 });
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
