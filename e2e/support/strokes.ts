import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './controls';

const diagram = (page: Page) => page.getByRole('img', { name: /^Stroke order of/ });

export const inkedStrokes = (page: Page): Locator => diagram(page).locator('path[fill-opacity="1"]');

/** The controls are there before the strokes are, and can't step through them until then. */
export const strokesLoaded = (page: Page): Promise<void> =>
  diagram(page).locator('path[fill-opacity]').first().waitFor({ state: 'attached' });

/** Notes each position of the brush from now on: which stroke it is on, and how much of it is still to draw. */
const watchBrush = (page: Page) =>
  page.evaluateHandle(() => {
    const seen: Record<string, number[]> = {};
    new MutationObserver(() => {
      const brush = document.querySelector('path[clip-path][stroke-dasharray]');
      if (brush) (seen[brush.getAttribute('d') ?? ''] ??= []).push(Number(brush.getAttribute('stroke-dashoffset')));
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['stroke-dashoffset'] });
    return seen;
  });

/** Replays the strokes, and expects the brush to visit each and to move along them. */
export async function expectReplay(page: Page, strokeCount: number): Promise<void> {
  await strokesLoaded(page);
  const brush = await watchBrush(page);
  await button(page, 'Replay strokes').click();
  await expect(inkedStrokes(page)).toHaveCount(strokeCount);
  const remaining = Object.values(await brush.jsonValue());
  expect(remaining).toHaveLength(strokeCount);
  expect(remaining.some((lengths) => lengths[0] > lengths[lengths.length - 1])).toBe(true);
}
