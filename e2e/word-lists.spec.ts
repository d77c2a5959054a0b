import { sampleDeck } from '@mandarin/content-builder/word-lists/sample-deck';
import { button } from './support/controls';
import { giveFile, takeFile } from './support/files';
import { failWrites, seedLearner, storedRecords } from './support/learner';
import { expect, test } from './support/test';

test('a pasted list is previewed, imported, exported, and adds nothing when it comes back', async ({ page }) => {
  await seedLearner(page, { at: '/packs' });
  await button(page, 'Import words').click();
  await button(page, 'Preview').click();
  await expect(page.getByRole('alert')).toContainText('Paste or type some words first');
  await page
    .getByLabel('Or paste a list')
    .fill('1. 行 háng\n2. 电脑\nsee page 4\n3. 蓝猫咪 lán māomī <b>blue</b> cat\n电脑');
  await button(page, 'Preview').click();
  await expect(page.getByText('3 words found')).toBeVisible();
  await expect(page.getByText('blue cat', { exact: true })).toBeVisible();
  await page.getByRole('radio', { name: 'Not read (1)' }).click();
  await expect(page.getByText('Line 3: no Chinese word')).toBeVisible();

  await page.getByLabel('Pack name').fill(' ');
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toHaveText('Give the pack a name.');
  await page.getByLabel('Pack name').fill('Week 1');
  const mend = await failWrites(page);
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await mend();
  await button(page, 'Import').click();
  await expect(page.getByText('Added 3 words')).toBeVisible();

  await button(page, 'Week 1').click();
  await button(page, 'Export pack').click();
  await expect(button(page, /^Text for Anki/)).toBeVisible();
  const { name, text } = await takeFile(button(page, /^Text for Pleco/));
  expect(text).toContain('蓝猫咪[藍貓咪]\tlan2mao1mi1\tblue cat');
  await page.goto('/packs/import');
  await giveFile(button(page, 'Open a file'), text, name);
  await expect(page.getByText('Saved', { exact: true })).toHaveCount(3);
  await button(page, 'Import').click();
  await expect(page.getByText('These words were all there already')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Week 1 3 cards/)).toBeVisible();
});

test('an Anki package brings its decks and progress, and one tap undoes it', async ({ page }) => {
  await seedLearner(page, { at: '/packs/import', profile: { script: 'traditional' } });
  await giveFile(button(page, 'Open a file'), Buffer.from('c4e3bac3', 'hex'), 'old.csv');
  await expect(page.getByRole('alert')).toContainText('Save it again as “CSV UTF-8”');
  const deck = await sampleDeck([
    { fields: ['还', 'huán'], deck: 'Book::One', review: { intervalDays: 25, dueInDays: 3 } },
    { fields: ['电脑', 'diànnǎo'], deck: 'Book::Two' },
  ]);
  await giveFile(button(page, 'Open a file'), deck, 'Book.apkg');
  await expect(page.getByText('電腦')).toBeVisible();
  await button(page, 'Import').click();
  await expect(button(page, /^Book\//)).toHaveCount(2);
  const stages = async () => (await storedRecords(page, 'card')).map(({ stage }) => stage).sort();
  expect(await stages()).toEqual([0, 5]);

  await button(page, 'Undo import').click();
  await expect(page.getByText('The import was undone')).toBeVisible();
  expect(await stages()).toEqual([0, 0]);
  expect(await storedRecords(page, 'pack')).toMatchObject([{ deleted: true }, { deleted: true }]);
});
