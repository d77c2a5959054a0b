import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** No breach of WCAG AA and no other serious finding, by all of axe's rules or by those named. */
export async function expectAccessible(page: Page, rules?: string[]): Promise<void> {
  async function findings(): Promise<string[]> {
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
    return violations
      .filter(
        ({ impact, tags }) =>
          impact === 'serious' || impact === 'critical' || tags.some((tag) => WCAG_AA.includes(tag)),
      )
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }
  // Looks again after a finding, since text that is still fading in lacks contrast.
  await expect.poll(findings).toEqual([]);
}
