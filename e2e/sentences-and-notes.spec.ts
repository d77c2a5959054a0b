import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { seedLearner, subscription } from './support/learner';
import { expect, test } from './support/test';

const { manifest } = await openBuiltPack();
const sentences = (page: Page) => page.getByTestId('sentence').filter({ visible: true });

test('notes explain a character in the chosen script, and lead to its words', async ({ page }) => {
  await seedLearner(page, { at: '/character/長', profile: { script: 'traditional' } });
  await expect(button(page, /cháng and zhǎng.*Model-written/)).toBeVisible();
  // The same sentence may also be among the examples, which are links.
  await expect(page.getByText('Zhè tiáo lù hěn cháng.').and(page.locator(':not([role=link] *)'))).toBeVisible();
  await expect(page.getByText('這條路很長。').first()).toBeVisible();

  await button(page, /^Vocabulary/).click();
  await page.getByRole('link', { name: /^校長/ }).first().click();
  await expect(page).toHaveURL(/\/word\//);
});

test('words that a definition quotes are in the chosen script', async ({ page }) => {
  const at = `/word/${encodeURIComponent('环保|環保|huan2 bao3')}`;
  await seedLearner(page, { at, profile: { script: 'traditional' } });
  await expect(page.getByRole('listitem').filter({ hasText: 'abbr. for 環境保護' }).first()).toBeVisible();
});

test('long meanings of a character wait behind a button', async ({ page }) => {
  await seedLearner(page, { at: '/character/的' });
  await expect(page.getByText(/possessive particle/).first()).toBeVisible();
  await expect(page.getByText(/one made of leather/)).toBeHidden();
  await page.getByRole('button', { name: 'All meanings' }).click();
  await expect(page.getByText(/one made of leather/)).toBeVisible();
});

test('the notes of a paid level are locked, and lead to the Paywall', async ({ page }) => {
  await seedLearner(page, { at: '/character/酷' });
  await expect(page.getByRole('heading', { name: 'Notes' })).toBeVisible();
  await expect(button(page, /^Vocabulary/)).toBeHidden();
  await page.getByRole('button', { name: 'See plans' }).first().click();
  await expect(page).toHaveURL(/paywall/);
});

test('a word that no sentence uses says so', async ({ page }) => {
  await seedLearner(page, { at: `/word/${encodeURIComponent('鲯鳅|鯕鰍|qi2 qiu1')}` });
  await expect(page.getByText('There are no example sentences for this yet.')).toBeVisible();
});

test.describe('with the sentence corpora', () => {
  test.skip(manifest.counts.sentences < 90_000, 'Needs the sentence corpora');

  test('examples follow the chosen reading, and more load on request', async ({ page }) => {
    await seedLearner(page, { at: '/character/行' });
    await expect(sentences(page)).toHaveCount(3);
    await expect(sentences(page).first()).toContainText(/xíng.*HSK 3 · Community/i);

    await page.getByRole('radio', { name: 'háng' }).click();
    await expect(sentences(page).first()).toContainText(/háng/i);
    await button(page, 'More sentences').click();
    await expect(sentences(page)).toHaveCount(10);
  });

  test('a free learner is told where the examples of a harder word are', async ({ page }) => {
    await seedLearner(page, { at: `/word/${encodeURIComponent('经济|經濟|jing1 ji4')}` });
    await expect(
      page.getByText('Its examples start among the HSK 4 sentences. They come with the paid plan.'),
    ).toBeVisible();
    await expect(sentences(page)).toHaveCount(0);
  });

  test('a subscriber downloads them in the card', async ({ page }) => {
    await seedLearner(page, { at: `/word/${encodeURIComponent('经济|經濟|jing1 ji4')}`, records: [subscription()] });
    await button(page, 'Download').click();
    await expect(sentences(page)).toHaveCount(3);
    await expect(sentences(page).first()).toContainText('经济');
  });
});
