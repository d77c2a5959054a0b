import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { readPassage } from '@mandarin/content/passages';
import { button } from './support/controls';
import { installVoices, textsSaid } from './support/device-voice';
import { seedLearner } from './support/learner';
import { expect, test } from './support/test';

const PASSAGE = 'written-1-cats';
const ONLINE = { voiceURI: 'online', lang: 'zh-CN', localService: false };
const CANTONESE = { voiceURI: 'cantonese', lang: 'zh-HK', localService: true };
const MANDARIN = { voiceURI: 'mandarin', lang: 'zh-CN', localService: true };

const pack = await openBuiltPack();
const deviceOption = (page) => page.getByRole('radio', { name: /This device’s voice \(synthetic\)/ });

test('a free learner chooses the device’s voice, and the highlight follows its words', async ({ page }) => {
  await installVoices(page, [ONLINE, CANTONESE, MANDARIN]);
  await seedLearner(page, { at: '/settings' });
  await button(page, /Audio style/).click();
  await deviceOption(page).click();
  await expect(deviceOption(page)).toBeChecked();

  const [first, second] = (await readPassage(pack, PASSAGE))!.tokens.map(({ simplified }) => simplified);
  const highlighted = async () => (await page.getByTestId('spoken').allTextContents()).join('');
  await page.goto(`/passage/${PASSAGE}`);
  await button(page, 'Play').click();
  await expect.poll(highlighted).toBe(first);
  expect(await page.evaluate(() => utterances[0].voice)).toEqual(MANDARIN);
  await page.evaluate((charIndex) => utterances[0].onboundary({ charIndex }), first.length);
  await expect.poll(highlighted).toBe(second);

  await button(page, 'Pause').click();
  await button(page, 'Play').click();
  await expect.poll(() => textsSaid(page)).toHaveLength(2);
  const [whole, rest] = await textsSaid(page);
  expect(first + rest).toBe(whole);
});

test('a voice that needs a server is not offered', async ({ page }) => {
  await installVoices(page, [ONLINE, CANTONESE]);
  await seedLearner(page, { at: '/settings' });
  await button(page, /Audio style/).click();
  await expect(deviceOption(page)).toContainText('no offline Mandarin voice');
  await expect(deviceOption(page)).toBeDisabled();
});

test('it speaks where the recorded voice is damaged, but not a reading that it would get wrong', async ({ page }) => {
  await installVoices(page, [MANDARIN]);
  await page.route('**/voice-*.bin', (route) => route.fulfill({ body: 'damaged' }));
  await seedLearner(page, { at: '/character/长' });
  await button(page, 'Play cháng').click();
  await expect.poll(() => textsSaid(page)).toEqual(['长']);
  await expect(button(page, 'Play zhǎng')).toBeDisabled();
});

test('the Paywall promises only the voices that this pack holds', async ({ page }) => {
  await page.route('**/content/manifest.json', (route) => {
    const parts = Object.entries(pack.manifest.parts).filter(([name]) => !/^(voice-|sentences-[4-9])/.test(name));
    return route.fulfill({ json: { ...pack.manifest, parts: Object.fromEntries(parts) } });
  });
  await seedLearner(page, { at: '/paywall' });
  await expect(page.getByText('HSK 4 to 9: lists, packs and notes')).toBeVisible();
  await expect(page.getByText(/voice/)).toHaveCount(0);
});
