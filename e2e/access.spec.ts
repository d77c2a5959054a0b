import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { PHONE } from './support/chromium';
import { goWithinApp } from './support/controls';
import { seedLearner } from './support/learner';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

const LAYOUTS = [
  { name: 'a tablet', width: 1024, height: 768 },
  { name: 'a small phone', width: 320, height: 568 },
];

/** Text that runs off the side of the window, or out of its own button, where nothing scrolls it into view. */
const spillingText = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const sticksOut = (inner: DOMRect, outer: DOMRect) => inner.left < outer.left - 1 || inner.right > outer.right + 1;
    return [...document.querySelectorAll('div[dir=auto]')]
      .filter((text) => text.textContent && text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter((text) => {
        const box = text.getBoundingClientRect();
        const control = text.closest('button, [role=radio], [role=link]')?.getBoundingClientRect();
        const leavesControl = control && (sticksOut(box, control) || box.bottom > control.bottom + 1);
        return leavesControl || (!scrollsSideways(text) && sticksOut(box, document.body.getBoundingClientRect()));
      })
      .map((text) => text.textContent);
  });

/** As a phone's largest text setting does: type grows, and nothing else. Resolves with what undoes it. */
const doubleText = (page: Page) =>
  page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *')].filter(
      (text) => !text.closest('[aria-hidden=true]'),
    );
    const styles = texts.map(({ style }) => style.cssText);
    const sizes = texts.map(getComputedStyle).map(({ fontSize, lineHeight }) => [fontSize, lineHeight]);
    texts.forEach(({ style }, index) => {
      [style.fontSize, style.lineHeight] = sizes[index].map((size) => `calc(${size} * 2)`);
    });
    return () => texts.forEach(({ style }, index) => (style.cssText = styles[index]));
  });

async function expectAccessibleAndInShape(page: Page, shows: RegExp): Promise<void> {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, ['color-contrast']);
  await page.emulateMedia({ colorScheme: 'light' });
  for (const { name, ...size } of LAYOUTS) {
    await page.setViewportSize(size);
    await expect.poll(() => spillingText(page), { message: name }).toEqual([]);
  }
  await page.setViewportSize(PHONE.viewport);
  const undo = await doubleText(page);
  await expect.poll(() => spillingText(page), { message: '200% text' }).toEqual([]);
  await undo.evaluate((restore) => restore());
}

test('the tour visits every route', () => {
  const files = readdirSync(new URL('../apps/mobile/app/(app)', import.meta.url), {
    recursive: true,
    encoding: 'utf8',
  });
  const routes = files.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  expect(SCREENS.map(({ route }) => `${route}.tsx`).sort()).toEqual(routes.sort());
});

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Onboarding is accessible in light and dark, and holds its layout', async ({ page }) => {
  await page.goto('/');
  await expectAccessibleAndInShape(page, /Welcome/);
});

test('every screen is accessible in light and dark, and holds its layout', async ({ page }) => {
  test.slow();
  await seedLearner(page);
  await page.getByRole('tablist').waitFor();
  for (const { route, at, shows } of SCREENS) {
    await test.step(route, async () => {
      await goWithinApp(page, at);
      await expectAccessibleAndInShape(page, shows);
      await goWithinApp(page, '/');
    });
  }
});
