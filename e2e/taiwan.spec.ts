import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { bundledStyle, joinSegments, loadVoice, planSpeech } from '@mandarin/content/speech';
import { button } from './support/controls';
import { seedLearner } from './support/learner';
import { expect, test } from './support/test';

declare global {
  /** The last file that the app made to play. */
  var soundFile: Blob | undefined;
}

const pack = await openBuiltPack();
const style = bundledStyle(pack.manifest);

test('with Taiwan usage its words lead, name the mainland’s, and are read and said its way', async ({ page }) => {
  await seedLearner(page, { at: '/search', profile: { script: 'traditional', region: 'taiwan' } });
  const field = page.getByRole('searchbox');
  const firstRow = page.getByTestId('search-results').getByRole('link').first();
  const shown = (text: string) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

  await field.fill('taxi');
  await expect(firstRow).toHaveText(/^計程車.*Taiwan word · The mainland says 出租車/);
  await firstRow.click();
  await expect(page.getByRole('heading', { name: 'The mainland says' })).toBeVisible();
  await page.getByRole('link', { name: /^出租車.*for “taxi”/ }).click();
  await expect(page.getByRole('note')).toHaveText(/On the mainland: taxi.*In Taiwan: rental car/);

  await page.goto('/search');
  await field.fill('ㄌㄜˋㄙㄜˋ');
  await expect(firstRow).toHaveText(/^垃圾lèsè/);
  await firstRow.click();
  await expect(page).toHaveURL(/la1%20ji1$/);
  await expect(shown('On the mainland').locator('..')).toHaveText(/lājī$/);

  if (!style) return;
  await page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = (file: Blob) => createObjectURL((globalThis.soundFile = file));
  });
  await button(page, 'Play 垃圾').click();
  const plan = planSpeech([{ simplified: '垃圾', pinyin: 'le4 se4' }], await loadVoice(pack, style));
  const played = () =>
    page.evaluate(async () => [...new Uint8Array((await globalThis.soundFile?.arrayBuffer()) ?? [])]);
  await expect.poll(played).toEqual([...joinSegments(plan!.segments)]);
});
