import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { readPassage } from '@mandarin/content/passages';
import { bundledStyle, loadVoice, planSpeech } from '@mandarin/content/speech';
import type { Page } from '@playwright/test';
import { nextHighlights, secondsPlayed, soundsPlaying, watchSounds } from './support/audio';
import { button, openTab } from './support/controls';
import { onboard, seedLearner, storedProfile, subscription } from './support/learner';
import { installAndGoOffline } from './support/offline';
import { expectReplay } from './support/strokes';
import { expect, test } from './support/test';

const PASSAGE = 'written-1-cats';
const WORDS_FOLLOWED = 8;

const pack = await openBuiltPack();
const style = bundledStyle(pack.manifest);
const NO_VOICE = 'This content pack has no voice: it needs a voice corpus or Debian’s gcin-voice';

const needTwoVoices = () =>
  test.skip(!pack.has('voice-1') || !pack.has('voice-2'), 'Needs the corpora of styles 1 and 2');

const spoken = (page: Page) => page.getByTestId('spoken');
const hears = (page: Page) => expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0.2);

async function expectHighlightsOnTime(page: Page, rate: number) {
  const { tokens } = (await readPassage(pack, PASSAGE))!;
  const timings = planSpeech(tokens, await loadVoice(pack, style!))!.timings.slice(0, WORDS_FOLLOWED);
  await seedLearner(page, { at: null });

  // A busy machine can stall the page for longer than the bound, so a run is repeated; the bound is never eased.
  await expect(async () => {
    await page.goto(`/passage/${PASSAGE}`);
    await page.getByRole('radio', { name: `${rate}×`, exact: true }).click();
    const [seen] = await Promise.all([nextHighlights(page, WORDS_FOLLOWED), button(page, 'Play').click()]);
    expect(seen.map(({ text }) => text)).toEqual(timings.map(({ tokenIndex }) => tokens[tokenIndex].simplified));
    const lags = seen.map(({ ms }, word) => Math.abs(ms - timings[word].ms) / Math.min(1, rate));
    expect(Math.max(...lags)).toBeLessThan(150);
  }).toPass({ timeout: 90_000 });

  const settings = await page.evaluate(() => [sounds[0].element.playbackRate, sounds[0].element.preservesPitch]);
  expect(settings).toEqual([rate, true]);
}

test.beforeEach(({ page }) => watchSounds(page));

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 1: a fresh install animates and says a level-1 character with the network off', async ({ page }) => {
    test.skip(!style, NO_VOICE);
    await installAndGoOffline(page);
    await onboard(page);
    await openTab(page, 'Characters');
    // Home, which stays mounted, has a button of this name too.
    await button(page, /^HSK 9/).waitFor();
    await button(page, /^HSK 1.*learned/)
      .last()
      .click();
    await button(page, /^我, wǒ/).click();

    await expectReplay(page, 7);
    await button(page, 'Play 我').click();
    await hears(page);
  });
});

test.describe('with a voice', () => {
  test.skip(!style, NO_VOICE);

  test('acceptance 6: the highlight reaches each word within 150 ms of its timing', ({ page }) =>
    expectHighlightsOnTime(page, 1));

  for (const rate of [0.75, 1.25]) {
    test(`the highlight keeps its timing at ${rate}×`, ({ page }) => expectHighlightsOnTime(page, rate));
  }

  test('a passage pauses, goes on from its word at a new speed, and stops when it is left', async ({ page }) => {
    await seedLearner(page, { at: `/passage/${PASSAGE}` });
    await Promise.all([nextHighlights(page, 3), button(page, 'Play').click()]);
    await button(page, 'Pause').click();
    await expect.poll(() => soundsPlaying(page)).toBe(0);
    await expect(spoken(page).first()).toBeVisible();

    await button(page, 'Play').click();
    await page.getByRole('radio', { name: '1.25×' }).click();
    await expect.poll(() => page.evaluate(() => sounds[1]?.element.playbackRate)).toBe(1.25);
    await expect.poll(() => page.evaluate(() => sounds[1].from)).toBeGreaterThan(0.5);

    await button(page, 'Finish').click();
    await expect.poll(() => soundsPlaying(page)).toBe(0);
    await page.goBack();
    await button(page, 'Back to the start').click();
    await expect(spoken(page)).toHaveCount(0);
  });

  test('each reading of a character can be heard, one at a time, and ends by itself', async ({ page }) => {
    await seedLearner(page, { at: '/character/长' });
    await button(page, 'Play cháng').click();
    await page.waitForFunction(() => sounds.length === 1);
    await button(page, 'Play zhǎng').click();
    expect(await soundsPlaying(page)).toBeLessThanOrEqual(1);
    await hears(page);
    await expect(button(page, 'Stop')).toHaveCount(0);
    await expect.poll(() => page.evaluate(() => sounds.map(({ element }) => element.src))).toEqual(['', '']);
  });

  test('another voice is locked for a free learner', async ({ page }) => {
    needTwoVoices();
    await seedLearner(page, { at: '/character/好', profile: { audioStyle: 2 } });
    await button(page, /Audio style.*Wang Chen/).click();
    await expect(page.getByText('assembled from recorded syllables and words')).toBeVisible();
    await page.getByRole('radio', { name: /Cheng Ya Li.*Paid/ }).click();
    await expect(button(page, 'Subscribe')).toBeVisible();
  });

  test('a subscriber downloads another voice, with its licence, and hears it', async ({ page }) => {
    needTwoVoices();
    await seedLearner(page, { at: '/settings', records: [subscription()] });
    await button(page, /Audio style/).click();
    await page.getByRole('radio', { name: /Cheng Ya Li/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Download' }).click();
    await button(page, 'Play a sample').click();
    await hears(page);
    await button(page, 'Credits and licence').click();
    await expect(page.getByText('GNU GENERAL PUBLIC LICENSE')).toBeVisible();
    expect(await storedProfile(page)).toMatchObject({ audioStyle: 2 });
  });
});

test.describe('without a usable bank', () => {
  test.use({ expectedLogs: /Failed to load resource/ });
  const bytes = style ? pack.manifest.parts[`voice-${style}`].bytes : 0;

  for (const [fault, answer] of Object.entries({
    missing: { status: 404 },
    damaged: { body: Buffer.alloc(bytes, 7) },
  })) {
    test(`a ${fault} bank disables the buttons and leaves the rest working`, async ({ page }) => {
      await page.route('**/voice-*.bin', (route) => route.fulfill(answer));
      await seedLearner(page, { at: '/character/我' });
      await expect(button(page, 'Play 我')).toBeDisabled();
      await expect(page.getByText('Audio unavailable').first()).toBeVisible();
      await page.goto(`/passage/${PASSAGE}`);
      await expect(button(page, 'Play')).toBeDisabled();
      await expect(page.getByText('Audio unavailable')).toBeVisible();
      await expect(button(page, 'Finish')).toBeEnabled();
    });
  }
});
