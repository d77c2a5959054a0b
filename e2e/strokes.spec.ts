import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { expect, test } from './support/test';

const inkedStrokes = (page: Page) =>
  page.getByRole('img', { name: /^Stroke order of/ }).locator('path[fill-opacity="1"]');

/** Notes each position of the brush from now on: which stroke it is on, and how much of it is still to draw. */
const watchBrush = (page: Page) =>
  page.evaluateHandle(() => {
    const seen: Record<string, number[]> = {};
    new MutationObserver(() => {
      const brush = document.querySelector('path[clip-path]');
      if (brush) (seen[brush.getAttribute('d') ?? ''] ??= []).push(Number(brush.getAttribute('stroke-dashoffset')));
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['stroke-dashoffset'] });
    return seen;
  });

test('strokes play on opening, step both ways and replay', async ({ page }) => {
  await seedLearner(page, { at: '/character/大' });
  await expect(page.getByText('3 strokes', { exact: true })).toBeVisible();
  await expect(inkedStrokes(page)).toHaveCount(3);

  await button(page, 'Previous stroke').click();
  await button(page, 'Previous stroke').click();
  await expect(page.getByText('Stroke 1 of 3')).toBeVisible();
  await expect(inkedStrokes(page)).toHaveCount(1);
  await button(page, 'Next stroke').click();
  await expect(inkedStrokes(page)).toHaveCount(2);
  await expect(page.getByText('Stroke 2 of 3')).toBeVisible();

  const brush = await watchBrush(page);
  await button(page, 'Replay strokes').click();
  await expect(inkedStrokes(page)).toHaveCount(3);
  const remaining = Object.values(await brush.jsonValue());
  expect(remaining).toHaveLength(3);
  expect(remaining.some((lengths) => lengths[0] > lengths[lengths.length - 1])).toBe(true);
});

test('with reduced motion the glyph opens whole, and can still be stepped through', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await seedLearner(page, { at: '/character/赢' });
  await expect(page.getByText(/^17 strokes|^Stroke \d/)).toBeVisible();
  expect(await inkedStrokes(page).count()).toBe(17);
  await button(page, 'Next stroke').click();
  await expect(page.getByText('Stroke 1 of 17')).toBeVisible();
  await expect(inkedStrokes(page)).toHaveCount(1);
});

test('a glyph that is drawn as a variant says so', async ({ page }) => {
  await seedLearner(page, { at: '/character/為', profile: { script: 'traditional' } });
  await expect(page.getByText('Drawn in its variant form 爲')).toBeVisible();
});
