import { expect, type Locator, type Page } from '@playwright/test';
import { button } from './controls';

const WAYS = { Again: [-1, 0], Good: [1, 0], Easy: [0, -1] };
const SWIPE_PIXELS = 160;

type GradeName = keyof typeof WAYS;

export const reviewCard = (page: Page): Locator => page.getByTestId('review-card');

export const gradeButton = (page: Page, grade: GradeName): Locator => button(page, new RegExp(`^${grade}, `));

/** Taps the card, and waits until it has turned over. */
export async function reveal(page: Page): Promise<void> {
  await reviewCard(page).click({ position: { x: 30, y: 30 } });
  await gradeButton(page, 'Good').click({ trial: true });
}

/** Presses on the card and drags it without letting go. */
export async function drag(page: Page, grade: GradeName, pixels = SWIPE_PIXELS): Promise<void> {
  const box = await reviewCard(page).boundingBox();
  expect(box).not.toBeNull();
  const [x, y] = [box!.x + box!.width / 2, box!.y + SWIPE_PIXELS];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + WAYS[grade][0] * pixels, y + WAYS[grade][1] * pixels, { steps: 10 });
}

export async function swipe(page: Page, grade: GradeName): Promise<void> {
  await drag(page, grade);
  await page.mouse.up();
}
