import type { Locator } from '@playwright/test';
import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { expect, test } from './support/test';

const topOf = async (target: Locator) => Math.round((await target.boundingBox())!.y);

test('deep screens are unmounted, and Back finds each as it was left', async ({ page }) => {
  async function leaveBy(target: Locator): Promise<number> {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const top = await topOf(target);
    await target.click();
    return top;
  }
  const untilLoaded = () => button(page, /^Audio style/).waitFor();
  const back = () => button(page, 'Back').click();

  await seedLearner(page, { at: '/search' });
  await page.getByRole('searchbox').fill('清');
  await page.getByTestId('search-results').getByRole('link').first().click();
  const part = button(page, /^青 Sound/);
  await part.click();
  await button(page, 'Open radical 氵 water').click();
  const order = page.getByRole('radio', { name: 'By strokes' });
  await order.click();
  const [inGrid, inFamily] = [button(page, '江, jiāng'), button(page, '红, hóng').first()];
  const topInGrid = await leaveBy(inGrid);
  await untilLoaded();
  const topInFamily = await leaveBy(inFamily);
  const further = ['功, gōng', '空, kōng', '攻, gōng'];
  for (const name of further) await button(page, name).first().click();
  // The tabs, the screen on top, and two under it.
  await expect(page.locator('[role=main]')).toHaveCount(4);

  for (let step = 0; step <= further.length; step++) await back();
  await untilLoaded();
  await expect.poll(() => topOf(inFamily)).toBe(topInFamily);
  await back();
  await expect(order).toBeChecked();
  await expect.poll(() => topOf(inGrid)).toBe(topInGrid);
  await back();
  await expect(part).toHaveAttribute('aria-expanded', 'true');
  await back();
  await expect(page.getByRole('searchbox')).toHaveValue('清');
});
