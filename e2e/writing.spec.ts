import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { GLYPH_SIDE, strokesOf, TAIWAN_STROKES_PART } from '@mandarin/content/strokes';
import type { Region } from '@mandarin/content/text';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { drawWithMouse } from './support/pad';
import { inkedStrokes } from './support/strokes';
import { expect, test } from './support/test';

/** The strokes of a glyph, in hundredths of the paper. */
async function modelOf(glyph: string, region?: Region) {
  const drawing = await strokesOf(await openBuiltPack(), glyph, region);
  return (drawing?.strokes ?? []).map(({ median }) =>
    median.map(([x, y]) => [(100 * x) / GLYPH_SIDE, (100 * y) / GLYPH_SIDE] as const),
  );
}

const write = (page: Page, strokes: Parameters<typeof drawWithMouse>[1]) =>
  drawWithMouse(page, strokes, page.getByRole('img', { name: 'Practice paper' }));

test('a character is traced, then written from memory with a hint after two misses', async ({ page }) => {
  const strokes = await modelOf('木');
  await seedLearner(page, { at: '/character/木' });
  await expect(page.getByText('Mainland standard')).toBeVisible();
  await button(page, 'Practise writing').click();
  await write(page, strokes);
  await expect(page.getByText('Every stroke right. Now try it from memory.')).toBeVisible();

  await button(page, 'From memory').click();
  await write(page, [strokes[1]]);
  await expect(page.getByText('That stroke comes later.', { exact: true })).toBeVisible();
  await write(page, [strokes[0].toReversed()]);
  await expect(page.getByText(/start from its other end\. Follow the blue stroke/)).toBeVisible();
  await write(page, strokes);
  await expect(page.getByText(/1 of the 4 strokes needed another try/)).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Practise writing')).toBeVisible();
});

test('Taiwan usage draws, lights and judges by Taiwan’s strokes, and says where it lacks them', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await seedLearner(page, { at: '/character/鷹', profile: { script: 'traditional', region: 'taiwan' } });
  await expect(page.getByText(/^Mainland standard\. Taiwan’s is not available/)).toBeVisible();
  test.skip(!(await openBuiltPack()).has(TAIWAN_STROKES_PART), 'The pack lacks Taiwan’s strokes');

  await page.goto('/character/花');
  await expect(page.getByText('Taiwan standard')).toBeVisible();
  await expect(page.getByText('8 strokes', { exact: true })).toBeVisible();
  await page.getByRole('img', { name: '艹', exact: true }).first().click();
  await expect(inkedStrokes(page)).toHaveCount(4);

  await button(page, 'Practise writing').click();
  await write(page, await modelOf('花', 'taiwan'));
  await expect(page.getByText('Every stroke right. Now try it from memory.')).toBeVisible();
});
