import { expect, type Page } from '@playwright/test';
import { button, openTab } from './controls';
import { onboard } from './learner';
import { gradeButton, reveal, reviewCard, swipe } from './review';
import { strokesLoaded } from './strokes';

const TAPPED = ['猫', '睡'];

/** A new learner looks up a character, steps through its strokes, reads, saves what they tapped and reviews it. */
export async function walkMainJob(page: Page, at = '/'): Promise<void> {
  await onboard(page, { at, goal: 10 });

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('shui3');
  await page.getByTestId('search-results').getByRole('link', { name: /^水/ }).first().click();
  await expect(page.getByRole('img', { name: 'Stroke order of 水' })).toBeVisible();
  await strokesLoaded(page);
  await button(page, 'Replay strokes').click();
  await button(page, 'Previous stroke').click();
  await expect(page.getByText(/Stroke \d of 4/)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Read');
  await page.getByLabel('Search tier 1 titles').fill('cats');
  await page
    .getByTestId('passage-card')
    .filter({ has: page.getByText('Cats', { exact: true }) })
    .click();
  for (const glyph of TAPPED) {
    await button(page.getByTestId('passage-text'), glyph).first().click();
    await button(page.getByRole('dialog', { name: `Meaning of ${glyph}` }), 'Close').click();
  }
  await button(page, 'Finish').click();
  await page.getByRole('radio', { name: '75%' }).click();
  await button(page, /^Save rating and 2 characters/).click();
  await expect(page.getByRole('group', { name: 'Comprehension' })).toContainText('75%');
  await button(page, 'Back').click();

  await openTab(page, 'Home');
  await button(page, 'Review').click();
  await expect(reviewCard(page)).toContainText(TAPPED[0]);
  await reveal(page);
  await swipe(page, 'Good');
  await expect(reviewCard(page)).toContainText(TAPPED[1]);
  for (let position = 2; position <= 10; position++) {
    await page.getByText(`${position} / 10`).waitFor();
    await reveal(page);
    await gradeButton(page, 'Easy').click();
  }
  await expect(page.getByText('cards reviewed')).toBeVisible();
  await button(page, 'Done').click();
  await expectProgressOfMainJob(page);
}

export async function expectProgressOfMainJob(page: Page): Promise<void> {
  await expect(page.getByText('10 / 10')).toBeVisible();
  await expect(page.getByText('1-day reading streak')).toBeVisible();
  await expect(page.getByText('75% comprehension')).toBeVisible();
}
