import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { installAndGoOffline } from './support/offline';
import { candidatesOf, DRAWINGS, drawWithMouse, onPad, padOf } from './support/pad';
import { expect, test } from './support/test';

const resultFor = (page: Page, word: string) =>
  page.getByTestId('search-results').getByRole('link').filter({ hasText: word }).first();

async function openPad(page: Page): Promise<void> {
  await button(page, 'Draw a character').click();
  await expect(padOf(page)).toBeVisible();
}

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('drawing 你 and then 好 opens 你好', async ({ page }) => {
    await seedLearner(page, { at: null });
    await installAndGoOffline(page);
    await page.goto('/search');
    await openPad(page);

    await drawWithMouse(page, DRAWINGS.你);
    await expect(candidatesOf(page)).toHaveCount(10);
    await expect(candidatesOf(page).first()).toHaveAccessibleName('你, nǐ');
    await candidatesOf(page).first().click();
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad');

    await drawWithMouse(page, DRAWINGS.好);
    await resultFor(page, '你好').click();
    await expect(page).toHaveURL(/\/word\//);
    await expect(page.getByText('hello').filter({ visible: true }).first()).toBeVisible();
  });
});

test.describe('the pad', () => {
  test.beforeEach(({ page }) => seedLearner(page, { at: '/search' }));

  test('mixes with typing, and has undo, clear and delete', async ({ page }) => {
    await page.getByRole('searchbox').fill('你们');
    await openPad(page);
    await button(page, 'Delete the last character').click();

    await drawWithMouse(page, DRAWINGS.好.slice(0, 4));
    await expect(candidatesOf(page).filter({ hasText: '好' })).toBeVisible();
    await button(page, 'Undo').click();
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad with 3 strokes');
    await expect(candidatesOf(page).first()).toHaveText(/^女/);
    await expectAccessible(page);
    await button(page, 'Clear').click();
    await expect(candidatesOf(page)).toHaveCount(0);

    // With a guess previewed, deleting takes the guess and leaves the accepted 你.
    await drawWithMouse(page, DRAWINGS.好.slice(0, 3));
    await button(page, 'Delete the last character').click();
    await expect(candidatesOf(page)).toHaveCount(0);

    await drawWithMouse(page, DRAWINGS.好);
    await expect(resultFor(page, '你好')).toBeVisible();
    await button(page, 'Use the keyboard').click();
    await expect(page.getByRole('searchbox')).toHaveValue('你好');
    await expect(page.getByRole('searchbox')).toBeFocused();
  });

  test('is wiped with the field', async ({ page }) => {
    await openPad(page);
    await drawWithMouse(page, DRAWINGS.好);
    await button(page, 'Clear search').click();
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad');
  });

  test('reads a pen that writes small, in a corner, backwards and out of order', async ({ page, context }) => {
    await openPad(page);
    const session = await context.newCDPSession(page);
    const pen = { button: 'left', pointerType: 'pen' } as const;
    const small = DRAWINGS.你.map((stroke) => stroke.map(([x, y]) => [62 + x * 0.3, 5 + y * 0.3] as const));
    for (const stroke of await onPad(page, small.map((points) => points.toReversed()).toReversed())) {
      await session.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...stroke[0], ...pen, buttons: 1 });
      for (const at of stroke)
        await session.send('Input.dispatchMouseEvent', { type: 'mouseMoved', ...at, ...pen, buttons: 1 });
      await session.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...stroke[stroke.length - 1], ...pen });
    }
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad with 7 strokes');
    await expect(candidatesOf(page).first()).toHaveText(/^你/);
  });

  test('follows the first finger, ignores a second, and stays where it is', async ({ page, context }) => {
    await openPad(page);
    const before = await padOf(page).boundingBox();
    const session = await context.newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...points: { x: number; y: number }[]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
    for (const [first, ...rest] of await onPad(page, DRAWINGS.好)) {
      const second = { x: first.x + 8, y: first.y + 8 };
      await touch('touchStart', first);
      await touch('touchStart', first, second);
      for (const point of rest) await touch('touchMove', point, { x: second.x, y: point.y + 12 });
      await touch('touchEnd');
    }
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad with 6 strokes');
    await expect(candidatesOf(page).first()).toHaveText(/^好/);
    expect(await padOf(page).boundingBox()).toEqual(before);
  });

  test('takes a dot, a stroke that leaves it, and 200 strokes', async ({ page }) => {
    await openPad(page);
    await drawWithMouse(page, [[[50, 50]]]);
    await expect(candidatesOf(page)).toHaveCount(10);
    await button(page, 'Undo').click();

    await drawWithMouse(page, [
      [
        [10, 50],
        [125, 50],
      ],
    ]);
    await expect(candidatesOf(page).first()).toHaveText(/^一/);

    const dots = Array.from({ length: 199 }, (_, index) => [
      [5 + ((index * 37) % 90), 5 + ((index * 53) % 90)] as const,
    ]);
    await drawWithMouse(page, dots);
    await expect(padOf(page)).toHaveAccessibleName('Drawing pad with 200 strokes');
    await expect(candidatesOf(page)).toHaveCount(10);
  });
});
