import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Looks again after a finding, since text that is still fading in lacks contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  const audit = () => new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']).analyze();
  await expect.poll(async () => (await audit()).violations).toEqual([]);
}
