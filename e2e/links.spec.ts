import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { reviewedCard, seedLearner, storedRecords } from './support/learner';
import { drawWithMouse } from './support/pad';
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
    await expect(page.getByText(/3 strokes · a form of 水/)).toBeVisible();

    await button(page, '洗, xǐ').click();
    await button(page, 'Compare 洗 with its look-alikes').click();
    await page.getByRole('radio', { name: '先' }).click();
    await expect(page.getByRole('img', { name: '洗', exact: true }).locator(DIFFERING_STROKE)).toBeVisible();
    await expect(page.getByText('洗 has 氵 (water) on the left, which 先 lacks.')).toBeVisible();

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
  await button(page, /^Open luǒ/).click();
  await expect(page.getByRole('img', { name: /^A part of/ }).locator('path[fill="#20202B"]')).toBeVisible();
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
  await expect(page.getByText(/No such part fits/)).toBeVisible();
  await page.getByLabel('Find a part').fill('water');
  await button(page, 'Add 氵 water').click();
  await page.getByRole('radio', { name: 'Left and right' }).click();
  await button(page, '清, qīng').click();
  await expectDetailOf(page, '清');
});

test('Find by parts takes a drawn part, and offers the rarer parts too', async ({ page }) => {
  await seedLearner(page, { at: '/parts' });
  await button(page, 'Draw a part').click();
  await drawWithMouse(page, [
    [
      [30, 25],
      [32, 75],
    ],
    [
      [30, 25],
      [70, 25],
      [68, 75],
    ],
    [
      [32, 72],
      [68, 72],
    ],
  ]);
  // Until a closed box leads, these are guesses at the first two strokes. 口 and 囗 differ only in size.
  const guesses = page.getByRole('group', { name: 'Matching characters' });
  await expect(guesses.getByRole('button').first()).toHaveAccessibleName(/^[口囗]/);
  await button(guesses, /^口/).click();
  await expect(button(page, /^Remove 口/)).toBeVisible();
  await expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 400);
    await expect(button(page, /^Add 乞/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('the map shows its trail, and Back retraces it', async ({ page }) => {
  await seedLearner(page, { at: '/character/清' });
  await button(page, /^Map of neighbours/).click();
  await button(page, '请, qǐng, please, Same sound part').click();
  await expect(button(page, /^Same radical 讠 speech/)).toBeVisible();
  await button(page, /^说, shuō/).click();
  await expect(button(page, 'Back to 请')).toBeVisible();
  await button(page, /^Back$/).click();
  await expect(button(page, /^Open 请/)).toBeVisible();
  await button(page, /^说, shuō/).click();
  await button(page, 'Back to 清').click();
  await button(page, /^Open 清/).click();
  await expectDetailOf(page, '清');
  await button(page, 'Return to the tabs').click();
  await expect(page).toHaveURL('/');
});

test('Compare says how two differ, and saves only what is ticked', async ({ page }) => {
  await seedLearner(page, { at: '/compare/由' });
  await page.getByRole('radio', { name: '甲' }).click();
  await expect(
    page.getByText(/In 由 the marked vertical stroke reaches further up\. In 甲 .* further down/),
  ).toBeVisible();
  await page.getByRole('checkbox').nth(1).click();
  await button(page, 'Save as pack').click();
  await button(page.getByRole('dialog'), 'Create pack').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const saved = (await storedRecords(page, 'membership')).map(({ subjectId }) => subjectId);
  expect(saved.sort()).toEqual([...'由甲']);
});

test('what the learner knows makes a character nearly free, and shows on its parts', async ({ page }) => {
  await seedLearner(page, { at: '/characters', records: [...'河海青'].map((glyph) => reviewedCard(glyph, 3)) });
  await button(page, '清, qīng, 氵 + 青').click();
  await expect(button(page, /^氵.*You know it from [河海] [河海]/)).toBeVisible();
  await expect(button(page, /^青.*You know this/)).toBeVisible();
  await expect(page.getByText('青 qīng is read exactly like 清 qīng.')).toBeVisible();
});

test('section links stay in view and lead to their sections', async ({ page }) => {
  await seedLearner(page, { at: '/character/请' });
  const sections = page.getByRole('navigation', { name: 'Sections' });
  await expect(heading(page, 'Goes with')).toBeAttached();
  await button(sections, 'Words').click();
  await expect(heading(page, 'Goes with')).toBeInViewport();
  await button(sections, 'Related').click();
  await expect(heading(page, 'Sound family 青')).toBeInViewport();
});

test('a page leads with the reading that was asked for, and has only its own level', async ({ page }) => {
  await seedLearner(page, { at: '/character/著?reading=zhu4', profile: { script: 'traditional' } });
  await expect(page.getByText(/^Also read zhe/)).toBeVisible();
  await page.goto('/character/后');
  await expect(page.getByText(/empress/).first()).toBeVisible();
  await expect(page.getByText('HSK 1', { exact: true })).toBeHidden();
  await expect(page.getByRole('link', { name: /^皇后/ }).first()).toBeVisible();
  await expect(page.getByText(/然後|最後/)).toHaveCount(0);
});

test('the back of a card has the explanation, and the look-alikes that the learner also studies', async ({ page }) => {
  await seedLearner(page, {
    at: '/review/session',
    records: [reviewedCard('我', 3), reviewedCard('找', 3, { dueAt: Date.now() + 1e9 })],
  });
  await button(page, 'Show answer').click();
  await expect(page.getByText(/model-written$/)).toBeAttached();
  await expect(page.getByText(/^找 has 扌 \(hand\) on the left, where 我/)).toBeAttached();
});
