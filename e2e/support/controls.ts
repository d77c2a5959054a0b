import type { Locator, Page } from '@playwright/test';

/** The button with exactly this name. */
export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: 'Home' | 'Read' | 'Characters' | 'Search'): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** Goes to an address as the browser's Back and Forward do, which spares the second or two of a launch. */
export const goWithinApp = (page: Page, address: string): Promise<void> =>
  page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
