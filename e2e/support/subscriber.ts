import { expect, type Page } from '@playwright/test';
import { button } from './controls';

/** Buys a plan on the Paywall that the page shows. To start as a subscriber, seed `subscription()` instead. */
export async function subscribe(page: Page, plan: 'Monthly' | 'Yearly' = 'Yearly'): Promise<void> {
  await page.getByRole('radio', { name: plan }).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText('Everything is unlocked.')).toBeVisible();
}
