import { addToPack, namePack } from '@mandarin/study/packs';
import { EMPTY_SNAPSHOT } from '@mandarin/study/records';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { reviewedCard, seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

async function submitName(page: Page, name: string) {
  await page.getByLabel('Pack name').fill(name);
  await page.keyboard.press('Enter');
}

test('a pack is created, filled, renamed and deleted, and a bad name is refused in words', async ({ page }) => {
  await seedLearner(page);
  await button(page, 'Packs').click();
  await expect(button(page, /^HSK \d \d+ characters/)).toHaveCount(9);
  await expect(button(page, /^HSK 1 words/)).toBeVisible();
  await button(page, 'New pack').click();
  for (const [name, message] of [
    ['  ', 'Give the pack a name.'],
    ['字'.repeat(41), 'A name can have at most 40 characters.'],
    ['saved FROM reading', 'Another pack has this name.'],
  ]) {
    await submitName(page, name);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await submitName(page, ' Food ');

  await button(page, 'Add characters').click();
  await page.getByRole('textbox', { name: 'Characters' }).fill('rice');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText('There is no Chinese character in this text.');
  await page.getByRole('textbox', { name: 'Characters' }).fill('米饭, 米饕!');
  await button(page, 'Add').click();
  await expect(button(page, /^Remove /)).toHaveCount(3);
  await button(page, 'Remove 饭').click();
  await expect(button(page, /^Remove /)).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(button(page, /^Remove /)).toHaveCount(3);

  await button(page, 'Rename pack').click();
  await submitName(page, '<b>食物</b>');
  await expect(page.getByRole('heading', { name: '<b>食物</b>' })).toBeVisible();
  await button(page, 'Delete pack').click();
  await button(page.getByRole('dialog'), 'Delete pack').click();
  await expect(button(page, 'New pack')).toBeVisible();
  await expect(button(page, /食物/)).toBeHidden();
});

test('麵, 髮 and 後 are saved and listed as themselves, and the script applies at once', async ({ page }) => {
  await seedLearner(page, { at: null, profile: { script: 'traditional' } });
  for (const glyph of '麵髮後') {
    await page.goto(`/character/${glyph}`);
    await expect(button(page, 'Replay strokes')).toBeVisible();
    await button(page, 'Add to pack').click();
    await button(page, /^Saved from reading/).click();
    await expect(page.getByText(`Added ${glyph} to Saved from reading`)).toBeVisible();
  }
  const saved = (await storedRecords(page, 'card')).map(({ subjectId }) => subjectId);
  expect(saved.sort()).toEqual(['发|髮|fa4', '后', '面|麵|mian4']);

  await page.goto('/packs/reading');
  await expect(button(page, /^髮 fà hair/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Simplified' }).click();
  await button(page, 'Back').click();
  await button(page, 'Packs').click();
  await button(page, /^Saved from reading/).click();
  await expect(button(page, /^发 fà 髮 hair/)).toBeVisible();
});

test('a level pack opens a quiz of its own, a locked one the Paywall, and an unknown one says so', async ({ page }) => {
  await seedLearner(page, { at: '/packs/level-2' });
  await button(page, 'Review').click();
  await expect(button(page, /^HSK 2 Tap to choose/)).toBeInViewport();
  await page.getByRole('radio', { name: '10', exact: true }).click();
  await expect(button(page, 'Start · 10 cards')).toBeEnabled();
  for (const locked of ['level-4', 'words-4']) {
    await page.goto(`/packs/${locked}`);
    await expect(page).toHaveURL(/paywall/);
  }
  await page.goto('/packs/gone');
  await expect(page.getByText('There is no such pack.')).toBeVisible();
});

test('a pack of 後 裡 面 只 發 is as it was after their other forms come and go in another', async ({ page }) => {
  const subjects = [...'后里面只发'].map((subjectId) => ({ subjectId }));
  const records = [
    namePack(EMPTY_SNAPSHOT, { id: 'other', name: 'Other' }, [], 1),
    ...addToPack(EMPTY_SNAPSHOT, 'reading', subjects, Date.now()),
    ...subjects.map(({ subjectId }) => reviewedCard(subjectId, 4)),
  ];
  await seedLearner(page, { at: '/packs/other', profile: { script: 'traditional' }, records });
  await button(page, 'Add characters').click();
  await page.getByRole('textbox', { name: 'Characters' }).fill('皇后 公里 麵包 一隻 頭髮');
  await button(page, 'Add').click();
  await expect(button(page, /^[后里麵隻髮] .*New$/)).toHaveCount(5);
  await button(page, 'Delete pack').click();
  await button(page.getByRole('dialog'), 'Delete pack').click();
  await button(page, /^Saved from reading/).click();
  await expect(button(page, /Stage 4$/)).toHaveText([/^後/, /^裡/, /^面/, /^只/, /^發/]);
});

test('东西 is saved from its Word screen as one card', async ({ page }) => {
  const id = '东西|東西|dong1 xi5';
  await seedLearner(page, { at: `/word/${encodeURIComponent(id)}` });
  await button(page, 'Add to pack').click();
  await button(page, /^Saved from reading/).click();
  await expect(page.getByText('Added 东西 to Saved from reading')).toBeVisible();
  expect(await storedRecords(page, 'card')).toMatchObject([{ subjectId: id, stage: 0 }]);
  await page.goto('/packs/reading');
  await button(page, /^东西 dōngxi thing/).click();
  await expect(page).toHaveURL(/\/word\//);
});
