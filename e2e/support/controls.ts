import type { Locator, Page } from '@playwright/test';

/** The button with exactly this name. */
export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: 'Home' | 'Read' | 'Characters' | 'Search'): Promise<void> =>
  page.getByRole('tab', { name }).click();
