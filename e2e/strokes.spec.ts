import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { expectReplay, inkedStrokes } from './support/strokes';
import { expect, test } from './support/test';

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

  await expectReplay(page, 3);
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
