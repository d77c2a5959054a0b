import { button } from './support/controls';
import { reviewedCard, seedLearner, subscription } from './support/learner';
import { expect, test } from './support/test';

test('a level lists its characters and marks each as learned or not', async ({ page }) => {
  await seedLearner(page, { at: '/characters', records: [reviewedCard('我', 3), reviewedCard('是', 2)] });
  await button(page, /^HSK 1.*1 of \d+ learned/).click();
  await expect(button(page, '我, wǒ, learned')).toBeVisible();
  await button(page, '是, shì, not learned').click();
  await expect(page.getByRole('img', { name: /是/ }).first()).toBeVisible();
});

test('levels 4 to 9 show their lock, and a tap leads to the Paywall', async ({ page }) => {
  await seedLearner(page, { at: '/characters' });
  await expect(button(page, /^HSK \d.*Paid/)).toHaveCount(6);
  await button(page, /^HSK 4/).click();
  await expect(page).toHaveURL(/\/paywall/);
});

test('a subscriber opens level 9', async ({ page }) => {
  await seedLearner(page, { at: '/characters', records: [subscription()] });
  await button(page, /^HSK 9/).click();
  await expect(page.getByRole('heading', { name: 'HSK 9' })).toBeVisible();
  await expect(button(page, /^\p{Script=Han}, /u).first()).toBeVisible();
});

test('a traditional form opens as itself, with its siblings a tap away', async ({ page }) => {
  await seedLearner(page, { at: '/character/髮' });
  await expect(page.getByText(/hair/).first()).toBeVisible();
  await expect(button(page, 'Simplified form 发')).toBeVisible();
  await expect(page.getByRole('link', { name: /^頭髮/ }).first()).toBeVisible();
  await button(page, 'Traditional form 發').click();
  await expect(button(page, 'Traditional form 髮')).toBeVisible();
});

test('addresses that name nothing get a not-found screen', async ({ page }) => {
  await seedLearner(page, { at: '/character/nothing' });
  await expect(page.getByText('This character is not in the dictionary.')).toBeVisible();
  for (const address of [
    '/level/10',
    '/radical/请',
    '/family/x',
    '/compare/%F0%9F%99%82',
    '/appears-in/赢赢',
    '/map/1',
  ]) {
    await page.goto(address);
    await expect(button(page, 'Go to Home')).toBeVisible();
  }
});

test('the Characters tab says when its levels are estimated, and only then', async ({ page, request }) => {
  const { levelsEstimated } = await (await request.get('/content/manifest.json')).json();
  await seedLearner(page, { at: '/characters' });
  await button(page, /^HSK 1/).waitFor();
  await expect(page.getByText('Levels are estimated')).toHaveCount(Number(levelsEstimated));
});
