import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { button } from './support/controls';
import { seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const field = (page: Page) => page.getByRole('searchbox');
const results = (page: Page) => page.getByTestId('search-results');
const rows = (page: Page) => results(page).getByRole('link');
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });
const goBack = (page: Page) => button(page, 'Back').click();

test('acceptance 9: "hao" without tones gives 好 first, at HSK 1', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).pressSequentially('hao');
  await expect(rows(page).first()).toHaveText(/^好hǎo.*good.*HSK 1$/);

  await field(page).press('4');
  await expect(rows(page).first()).toHaveText(/^号hào號/);
});

test('acceptance 10: with Traditional chosen, 学 is found and opens as 學', async ({ page }) => {
  await seedLearner(page, { at: '/search', profile: { script: 'traditional' } });
  await field(page).fill('学');
  await expect(rows(page).first()).toHaveText(/^學xué学/);
  await rows(page).first().click();
  await expect(page).toHaveURL(`/character/${encodeURIComponent('學')}`);
  await expect(page.getByRole('heading', { name: 'Words with 學' })).toBeVisible();
  await expect(page.getByRole('img', { name: '學' }).first()).toBeVisible();

  await goBack(page);
  await field(page).fill('fa4');
  await rows(page).filter({ hasText: /^髮fà/ }).click();
  await expect(page).toHaveURL(`/character/${encodeURIComponent('髮')}?reading=fa4`);
});

test('text that is both English and pinyin gives two labelled groups, and the first can grow', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('long');
  await expect(results(page).getByRole('heading')).toHaveText(['As English', 'As pinyin']);
  await expect(rows(page).nth(0)).toHaveText(/^长/);
  await expect(rows(page).nth(3)).toContainText('龙');
  await expect(rows(page).nth(0).getByText('long', { exact: true })).toHaveCSS('font-family', /ExtraBold/);
  await expectAccessible(page);

  await button(page, 'More: As English').click();
  await expect(rows(page).nth(3)).toContainText('long');

  await field(page).fill('freind');
  await expect(results(page).getByRole('heading')).toHaveText(['Similar spelling']);
  await expect(rows(page).first()).toContainText('朋友');
});

test('more rows load on scroll, and going back restores the query and the place', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('*子');
  const farRow = rows(page).filter({ hasText: /^袜子/ });
  await expect(rows(page).first()).toBeVisible();
  await expect(async () => {
    await results(page).evaluate((list) => list.scrollBy(0, 300));
    await expect(farRow).toBeInViewport({ ratio: 1, timeout: 250 });
  }).toPass({ intervals: [0] });

  const place = await farRow.boundingBox();
  await farRow.click();
  await expect(page.getByRole('heading', { name: 'Word', exact: true })).toBeVisible();
  await goBack(page);
  await expect(field(page)).toHaveValue('*子');
  await expect.poll(() => farRow.boundingBox()).toEqual(place);

  await field(page).fill('hao');
  await expect(rows(page).filter({ hasText: /^好hǎo/ })).toBeInViewport();
});

test('a word shows its senses, measure words and characters, and can be saved', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill('yinhang');
  await rows(page)
    .filter({ hasText: /^银行yínháng/ })
    .click();
  await expect(page.getByRole('listitem').first()).toContainText('bank');
  await expect(page.getByRole('heading', { name: 'Measure words' })).toBeVisible();
  await expect(page.getByRole('link', { name: /^家 ?jiā/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^银行卡/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add to pack').click();
  await page.getByRole('dialog').getByText('Saved from reading').click();
  await expect
    .poll(async () => (await storedRecords(page, 'card')).map(({ subjectId }) => subjectId).sort())
    .toEqual(['银行|銀行|yin2 hang2']);

  await page.reload();
  await page.getByRole('link', { name: /^行 ?háng/ }).click();
  await expect(page).toHaveURL(`/character/${encodeURIComponent('行')}?reading=hang2`);

  await page.goto('/word/no-such-word');
  await expect(shown(page, 'The dictionary has no such word.')).toBeVisible();
});

test('an empty field offers examples and recent searches, which last until they are cleared', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await button(page, /^ni hao/).click();
  await expect(field(page)).toHaveValue('ni hao');
  await expect(rows(page).first()).toContainText('你好');

  await field(page).fill('teeth');
  await field(page).press('Enter');
  await button(page, 'Clear search').click();
  await expect(button(page, 'teeth')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await button(page, 'teeth').click();
  await expect(rows(page).first()).toContainText('牙');
  await field(page).clear();
  await button(page, 'Clear recent searches').click();
  await expect(button(page, 'teeth')).toBeHidden();
});

test('odd text is just text, and too much of it is refused without being lost', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  await field(page).fill(`%_'"😀`);
  await expect(shown(page, 'No matches')).toBeVisible();

  await field(page).fill('好'.repeat(501));
  await expect(page.getByRole('alert')).toContainText('more than 500 characters');
  await field(page).press('Backspace');
  await expect(rows(page).first()).toContainText('好');
});

test('an input method composes undisturbed, and results follow it without a gap', async ({ page }) => {
  await seedLearner(page, { at: '/search' });
  const session = await page.context().newCDPSession(page);
  const compose = (text: string) =>
    session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await field(page).focus();
  await compose('xue');
  await expect(rows(page).filter({ hasText: /^学xué/ })).toBeInViewport();
  const list = await results(page).elementHandle();

  for (const text of ["xue'x", "xue'xi"]) await compose(text);
  await expect(rows(page).first()).toContainText('学习');
  await session.send('Input.insertText', { text: '学校' });
  await expect(field(page)).toHaveValue('学校');
  await expect(rows(page).first()).toContainText('school');
  expect(await list?.evaluate((element) => element.isConnected)).toBe(true);
});
