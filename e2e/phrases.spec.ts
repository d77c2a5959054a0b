import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { button } from './support/controls';
import { seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const field = (page: Page) => page.getByRole('searchbox');
const results = (page: Page) => page.getByTestId('search-results');
const rows = (page: Page) => results(page).getByRole('link');
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

test('a phrase is one row, which opens its words and can be saved', async ({ page }) => {
  await seedLearner(page, { at: '/search', profile: { script: 'traditional' } });
  await field(page).fill("I can't afford it");
  await expect(rows(page).first()).toHaveText(/^我買不起wǒ mǎibuqǐI can't afford it/);
  await expect(button(page, 'Play 我買不起').first()).toBeVisible();
  await expectAccessible(page);

  await rows(page).first().click();
  await expect(page.getByRole('link', { name: /^買不起 ?mǎibuqǐ/ })).toBeVisible();
  await button(page, 'Add to pack').click();
  await page.getByRole('dialog').getByText('Saved from reading').click();
  await expect
    .poll(async () => (await storedRecords(page, 'card')).map(({ subjectId }) => subjectId))
    .toEqual(['我买不起|我買不起|wo3 mai3 bu5 qi3']);
});

test('a gloss of each word says that it is no translation', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('purple elephants sing');
  await expect(results(page).getByText('This is not a translation.')).toBeVisible();
});

test('English lists its senses, and questions get their answers', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('bank');
  await expect(results(page)).toHaveText(/Noun · [^银]*money银行.*Noun · [^河]*river河岸/);

  await field(page).fill('measure word for dog');
  await expect(rows(page).first()).toHaveText(/^只zhī.*一只狗 yì zhī gǒu/);
  await field(page).fill('太…了');
  await expect(heading(page, 'Grammar patterns')).toBeVisible();
  await field(page).fill('会 vs 能');
  await expect(heading(page, 'How they differ')).toBeVisible();
  await expectAccessible(page);
});

test('a row opens a character under the reading that it showed', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('dei3');
  await rows(page)
    .filter({ hasText: /^得děi/ })
    .click();
  await expect(page).toHaveURL(/reading=dei3/);
});

test('a word has its class and usage, and its first example in view', async ({ page }) => {
  await seedLearner(page, { at: `/word/${encodeURIComponent('认识|認識|ren4 shi5')}` });
  await expect(page.getByText('Verb', { exact: true })).toBeVisible();
  await expect(page.getByTestId('sentence').first()).toBeInViewport({ ratio: 1 });
  await expect(heading(page, 'Goes with')).toBeVisible();
  await expect(heading(page, /知道.*认识|认识.*知道/).first()).toBeVisible();
  await expect(heading(page, 'Notes')).toBeVisible();
  await expectAccessible(page);
});
