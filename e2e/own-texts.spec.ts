import type { Page } from '@playwright/test';
import { expectAccessible } from './support/access';
import { button, openTab } from './support/controls';
import { giveFile, takeFile } from './support/files';
import { seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

const cards = (page: Page) => page.getByTestId('own-text-card');
const list = (page: Page) => page.getByTestId('reader-list');
const showOwn = (page: Page) => page.getByRole('radio', { name: 'My texts' }).click();

const chapters = (count: number) =>
  Array.from({ length: count }, (_, at) => `第${at + 1}章\n${'他每天早上去银行上班，晚上回家做饭。'.repeat(5)}`).join(
    '\n',
  );

async function paste(page: Page, text: string) {
  await showOwn(page);
  await button(page, 'Paste text').click();
  await page.getByLabel('Chinese text').fill(text);
  await button(page, 'Save and read').click();
}

test('a pasted text is read in the learner’s script, rated, renamed and deleted', async ({ page }) => {
  await seedLearner(page, { at: '/read', profile: { script: 'traditional' } });
  await paste(page, '我 去 银行。<b>好</b>\r\n\r\n她的头发很长。');
  await expect(list(page)).toContainText('我去銀行。<b>好</b>她的頭髮很長。');
  await expect(list(page)).toContainText('About tier');
  await button(list(page), '行').click();
  await expect(page.getByRole('dialog')).toContainText(/háng.*銀行.*bank/);
  await button(page, 'Finish').click();
  await page.getByRole('radio', { name: '75%' }).click();
  await button(page, /^Save rating and 1 character/).click();
  await page.getByRole('heading', { name: 'Reading stats' }).waitFor();
  await button(page, 'Back').click();
  expect(await storedRecords(page, 'membership')).toMatchObject([{ sentence: { simplified: '我去银行。' } }]);
  await expect(cards(page)).toHaveText(/^我去银行.*Rated 75%/);
  await expectAccessible(page);

  await button(page, /^Rename or delete/).click();
  await page.getByLabel('Title', { exact: true }).fill('Errands');
  await button(page, 'Rename').click();
  await button(page, 'Rename or delete Errands').click();
  await button(page, 'Delete text').click();
  await page.getByText('Delete “Errands”?').waitFor();
  await button(page, 'Delete text').click();
  await expect(page.getByText('Read anything in Chinese here')).toBeVisible();
});

test('a long paste in Search opens in the Reader, which draws what is in view and keeps the place', async ({
  page,
}) => {
  await seedLearner(page, { at: '/search' });
  await page.getByRole('searchbox').fill(chapters(200));
  await button(page, 'Open in the Reader').click();
  await expect(list(page)).toContainText('第1章');
  await expect(async () => {
    await list(page).evaluate((view) => view.scrollBy(0, 500));
    await expect(list(page)).toContainText('第25章', { timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(list(page)).not.toContainText('第8章');

  await page.reload();
  await expect(list(page)).toContainText(/第[12]\d章/);
  await expect(list(page)).not.toContainText('第1章');
  await button(page, 'Go to the start').click();
  await expect(list(page)).toContainText('第1章');
});

test('the voice goes on from one section to the next', async ({ page }) => {
  await seedLearner(page, { at: '/read' });
  await paste(page, `你好。\n${'我们明天早上一起去学校看老师，'.repeat(9)}好吗？`);
  await button(list(page), '你').waitFor();
  await button(page, 'Play').click();
  await expect(page.getByTestId('passage-text').nth(1).getByTestId('spoken').first()).toBeVisible({ timeout: 15_000 });
});

test('subtitles are read without their times and tags, and a refusal names its cause', async ({ page }) => {
  await seedLearner(page, { at: '/read' });
  await showOwn(page);
  const open = button(page, 'Open a file');
  await giveFile(open, Buffer.from('c4e3bac3a3accac0bde7', 'hex'), 'gbk.txt');
  await expect(page.getByRole('alert')).toContainText(/GBK.*save it as UTF-8/);
  await giveFile(open, '好'.repeat(200_001), 'novel.txt');
  await expect(page.getByRole('alert')).toContainText('more than 200,000 characters');
  await giveFile(open, '\ufeff1\r\n00:00:01,000 --> 00:00:02,000\r\n<i>你好</i>\r\n', 'Episode 1.srt');
  await expect(page.getByTestId('passage-text')).toHaveText('你好');
  await expect(page.getByRole('heading', { name: 'Episode 1' })).toBeVisible();
});

test('a text is in the export, goes with a reset, comes back on import, and is never a record', async ({ page }) => {
  await seedLearner(page, { at: '/read' });
  await paste(page, chapters(300));
  await expect(list(page)).toContainText('第1章');
  await page.goto('/settings');
  const { text } = await takeFile(button(page, /^Export to a file/));
  await button(page, /^Reset the app/).click();
  await button(page, 'Delete everything').click();
  await button(page, 'Start').click();
  await page.goto('/read');
  await showOwn(page);
  await expect(page.getByText('Read anything in Chinese here')).toBeVisible();

  await openTab(page, 'Home');
  await button(page, 'Settings').click();
  await giveFile(button(page, /^Import a file/), text);
  await page.getByText(/^Imported|^Bring these back/).waitFor();
  await page.goto('/read');
  await showOwn(page);
  await expect(cards(page)).toHaveText(/^第1章/);
  expect(JSON.stringify(await storedRecords(page))).not.toContain('银行');
});
