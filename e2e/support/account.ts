import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { PHONE } from './chromium';
import { button } from './controls';
import { reviewedCard, seedLearner } from './learner';
import { test as base, expect } from './test';

export const PASSWORD = '好好学习 every day';

export const test = base.extend<{ email: string; tablet: Page }>({
  email: ({}, run) => run(`${randomUUID().slice(0, 8)}@example.com`),
  async tablet({ browser, baseURL }, run) {
    const context = await browser.newContext({ ...PHONE, baseURL, serviceWorkers: 'block' });
    await run(await context.newPage());
    await context.close();
  },
});

export async function submit(page: Page, action: 'Sign in' | 'Create account', email: string, password = PASSWORD) {
  await page.getByRole('radio', { name: action === 'Sign in' ? 'I have an account' : 'New account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, action).click();
}

export const expectSynced = (page: Page) => expect(page.getByText(/^Last synced/)).toBeVisible();

export async function createAccount(page: Page, email: string, glyphs = '好') {
  const records = [...glyphs].map((glyph) => reviewedCard(glyph, 2));
  await seedLearner(page, { at: '/account', profile: { dailyGoal: 10 }, records });
  await submit(page, 'Create account', email);
  await expectSynced(page);
}

export async function signInFromWelcome(page: Page, email: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'I have an account' }).click();
  await submit(page, 'Sign in', email);
}
