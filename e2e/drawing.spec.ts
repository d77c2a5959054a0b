import { namePack } from '@mandarin/study/packs';
import { EMPTY_SNAPSHOT } from '@mandarin/study/records';
import { button, goWithinApp } from './support/controls';
import { seedLearner } from './support/learner';
import { expect, test } from './support/test';

test('long lists are drawn to their ends, though the browser is never idle', async ({ page }) => {
  await page.addInitScript('window.requestIdleCallback = () => 1');
  const records = Array.from({ length: 60 }, (_, at) =>
    namePack(EMPTY_SNAPSHOT, { id: crypto.randomUUID(), name: `Lesson ${at}` }, [], 1),
  );
  await seedLearner(page, { at: '/level/1', records });
  const tiles = button(page, /^., /);
  await tiles.first().hover();
  const seen = new Set<string>();
  await expect(async () => {
    for (const text of await tiles.allTextContents()) seen.add(text);
    await page.mouse.wheel(0, 500);
    expect(seen.size).toBe(246);
  }).toPass({ intervals: [100] });

  await goWithinApp(page, '/packs');
  await expect(button(page, /^Lesson/)).toHaveCount(60);
});

test('a raised button sinks while it is pressed, and pills and rows work from the keyboard', async ({ page }) => {
  await seedLearner(page, { at: '/characters' });
  const pill = page.getByRole('radio', { name: 'Radicals' });
  await pill.press('Space');
  await expect(pill).toBeChecked();
  await pill.hover();
  await page.mouse.down();
  await expect(pill).toHaveCSS('translate', '0px 2px');
  await page.mouse.up();
  await expect(pill).toHaveCSS('translate', 'none');

  await page.getByRole('tab', { name: 'Search' }).press('Enter');
  await page.getByRole('searchbox').fill('朋友');
  await page.getByRole('link', { name: /^朋友/ }).first().press('Enter');
  await expect(page).toHaveURL(/\/word\//);
});
