import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { reviewedCard, seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const DIFFERING_STROKE = 'path[fill="#C62828"]';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const expectDetailOf = (page: Page, glyph: string) => expect(page).toHaveURL(`/character/${encodeURIComponent(glyph)}`);

for (const [script, please] of [
  ['simplified', '请'],
  ['traditional', '請'],
] as const) {
  test(`walks ${please}, 青, 清, 氵 and a comparison, and back`, async ({ page }) => {
    await seedLearner(page, { at: `/character/${please}`, profile: { script } });
    await button(page, 'Open 青').click();
    await expect(heading(page, 'Gives its sound to')).toBeVisible();
    await expect(button(page, `${please}, qǐng`).first()).toBeVisible();
    await button(page, '清, qīng').first().click();
    await button(page, 'Open radical 氵 water').click();
    await expect(page.getByText(/Full form 水/)).toBeVisible();

    await button(page, '洗, xǐ').click();
    await button(page, 'Compare 洗 with its look-alikes').click();
    await page.getByRole('radio', { name: '先' }).click();
    await expect(page.getByRole('img', { name: '洗', exact: true }).locator(DIFFERING_STROKE)).toHaveCount(3);
    await expect(button(page, /^先.*Nothing extra.*xiān/)).toBeVisible();

    const back = () => button(page, 'Back').click();
    await back();
    await expectDetailOf(page, '洗');
    await back();
    await expect(heading(page, 'Radical')).toBeVisible();
    for (const glyph of ['清', '青', please]) {
      await back();
      await expectDetailOf(page, glyph);
    }
    await expect(heading(page, 'Sound family 青')).toBeVisible();
  });
}

test('赢 shows all of its parts, and a tap lights the strokes of one', async ({ page }) => {
  await seedLearner(page, { at: '/character/赢' });
  for (const part of '亡口月凡贝') await expect(page.getByRole('img', { name: part, exact: true })).toBeVisible();
  await button(page, /^贝 Meaning/).click();
  await expect(page.getByRole('img', { name: /赢/ }).locator('path[fill-opacity="1"]')).toHaveCount(4);

  // No font has the sound part, so its own page draws it from a character.
  await button(page, /^Open luò/).click();
  await expect(page.getByRole('img', { name: /^A part of/ }).locator('path[fill="#20202B"]')).toHaveCount(13);
  await page.reload();
  await expect(page.getByText('Met as a part of other characters')).toBeVisible();
});

test('鸡 says that simplification broke its link by sound', async ({ page }) => {
  await seedLearner(page, { at: '/character/鸡' });
  await button(page, /雞 takes its sound from 奚/).click();
  await expect(heading(page, 'Sound family 奚')).toBeVisible();
});

test('a sound family shows meaning parts and learned marks, and is saved as a pack', async ({ page }) => {
  await seedLearner(page, { at: '/character/请', records: [reviewedCard('清', 3)] });
  await button(page, /of the sound family 青/).click();
  await expect(button(page, /^清 qīng learned.*氵 water → clear/)).toBeVisible();
  await button(page, 'Save as pack').click();
  await button(page.getByRole('dialog'), 'Create pack').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const saved = (await storedRecords(page, 'membership')).map(({ subjectId }) => subjectId);
  expect(saved).toEqual(expect.arrayContaining([...'请清情精']));
});

test('the Characters tab leads to a radical and to the best sound families', async ({ page }) => {
  await seedLearner(page, { at: '/characters' });
  await page.getByRole('radio', { name: 'Radicals' }).click();
  await button(page, '亻, person').click();
  await expect(heading(page, 'HSK 1')).toBeVisible();
  await page.getByRole('radio', { name: 'By strokes' }).click();
  await expect(heading(page, '+ 2 strokes')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Sounds' }).click();
  await button(page, /Helps you guess \d+ new characters/)
    .first()
    .click();
  await expect(heading(page, 'Sound family')).toBeVisible();
});

test('the characters that contain 口 are listed by position', async ({ page }) => {
  await seedLearner(page, { at: '/character/口' });
  await button(page, /characters that contain it/).click();
  await page.getByRole('radio', { name: /^Inside/ }).click();
  await button(page, '问, wèn').click();
  await expectDetailOf(page, '问');
});

test('Find by parts narrows to 清, and drops the parts that cannot join', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await button(page, /^Find by parts/).click();
  await page.getByLabel('Find a part').fill('qing');
  await button(page, /^Add 青/).click();
  await expect(button(page, 'Add 氵 water').first()).toBeVisible();
  await page.getByLabel('Find a part').fill('horse');
  await expect(page.getByText(/No part by that name fits/)).toBeVisible();
  await page.getByLabel('Find a part').fill('water');
  await button(page, 'Add 氵 water').click();
  await page.getByRole('radio', { name: 'Left and right' }).click();
  await button(page, '清, qīng').click();
  await expectDetailOf(page, '清');
});

test('a tap on the map recentres it', async ({ page }) => {
  await seedLearner(page, { at: '/character/清' });
  await button(page, /^Map of neighbours/).click();
  await button(page, '请, qǐng, Same sound part').click();
  await expect(button(page, /^Same radical 讠 speech/)).toBeVisible();
  await button(page, /^Open 请/).click();
  await expectDetailOf(page, '请');
});
