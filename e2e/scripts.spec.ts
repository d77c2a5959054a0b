import { openBuiltPack } from '@mandarin/content-builder/open-pack';
import { DICTIONARY_PART } from '@mandarin/content/dictionary';
import { hanGlyphs, type Script, type Spelling } from '@mandarin/content/text';
import type { Page } from '@playwright/test';
import { button, goWithinApp } from './support/controls';
import { seedLearner, storedProfile } from './support/learner';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

const dictionary = await (await openBuiltPack()).database(DICTIONARY_PART);
// Rarer words spell some simplified glyphs as old characters in their own right.
const words = await dictionary.all<Spelling>(
  'SELECT simplified, coalesce(traditional, simplified) AS traditional FROM entry WHERE rank < ? AND length(simplified) > 1',
  [40_000],
);
const glyphsOf = (script: Script) => new Set(words.flatMap((word) => [...word[script]]));
/** 虫 and 广 are parts of traditional characters too. */
const RADICALS = Array.from({ length: 214 }, (_, at) => String.fromCodePoint(0x2f00 + at).normalize('NFKC'));
const BELONGING = {
  simplified: glyphsOf('simplified'),
  traditional: new Set([...glyphsOf('traditional'), ...RADICALS]),
};

const PINYIN = /[āáǎàēěèīíǐìōóǒòūúǔùǖǘǚǜ]|\b(qing|hao)\b|pinyin/i;
/** A corpus's name, what an imported list may hold, and the choice itself. */
const PINYIN_IN_ITS_PLACE = /^(about: .* with Pinyin|packs\/import: .* Pinyin and a meaning|settings: (Pinyin|xuéxí)$)/;

/** All that a screen says, in text or labels, but for what it tags as `language`: the other script, shown on purpose. */
const wordingOf = (page: Page, language: string): Promise<string[]> =>
  page.evaluate(
    (other) =>
      [...document.querySelectorAll('#root *')]
        .filter(
          (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest(`[lang^=${other}]`),
        )
        // A tagged run of Chinese is read with the sentence around it.
        .filter((element) => !element.matches('span[lang]'))
        .flatMap((element) => [
          [...element.childNodes]
            .filter((node) => !(node instanceof Element) || node.matches(`span[lang]:not([lang^=${other}])`))
            .map((node) => node.textContent)
            .join(''),
          ...['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? ''),
        ]),
    language,
  );

/** Visits every screen, and resolves with the wording that has the other script or matches `unwanted`. */
async function straysIn(page: Page, script: Script, unwanted?: RegExp): Promise<string[]> {
  const [other, language] =
    script === 'simplified' ? [glyphsOf('traditional'), 'zh-Hant'] : [glyphsOf('simplified'), 'zh-Hans'];
  const isStray = (text: string) =>
    unwanted?.test(text) ||
    // A sentence that names a script may quote it, and a credit has a name as its owner writes it.
    (!/simplifi|traditional| · CC BY/i.test(text) &&
      hanGlyphs(text).some((glyph) => other.has(glyph) && !BELONGING[script].has(glyph)));
  const inScript = (text: string) => (script === 'simplified' ? text : text.replace('请', '請'));
  const strays: string[] = [];
  for (const { route, at, shows } of SCREENS) {
    await goWithinApp(page, encodeURI(inScript(decodeURI(at))));
    await page
      .getByText(new RegExp(inScript(shows.source)))
      .filter({ visible: true })
      .first()
      .waitFor();
    let wording: string[] = [];
    const hasSettled = async () => wording.join() === (wording = await wordingOf(page, language)).join();
    await expect.poll(hasSettled, { intervals: [250] }).toBe(true);
    strays.push(...wording.filter(isStray).map((text) => `${route}: ${text}`));
    await goWithinApp(page, '/');
  }
  return strays;
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('no screen in Simplified has a stray traditional glyph', async ({ page }) => {
  test.slow();
  await seedLearner(page);
  await page.getByRole('tablist').waitFor();
  expect(await straysIn(page, 'simplified')).toEqual([]);
});

test('Traditional offers zhuyin and Taiwan, and then no screen has pinyin or a stray simplified glyph', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await button(page, 'Start').waitFor();
  await expect(page.getByRole('radio', { name: 'Zhuyin' })).toHaveCount(0);
  for (const name of ['Traditional', 'Zhuyin', 'Taiwan']) await page.getByRole('radio', { name }).click();
  await button(page, 'Start').click();
  await page.getByRole('tablist').waitFor();
  expect(await storedProfile(page)).toMatchObject({ script: 'traditional', notation: 'zhuyin', region: 'taiwan' });
  const strays = await straysIn(page, 'traditional', PINYIN);
  expect(strays).toContain('settings: Pinyin');
  expect(strays.filter((text) => !PINYIN_IN_ITS_PLACE.test(text))).toEqual([]);
});

test('each reading above the Reader’s text stays within its word, in either notation', async ({ page }) => {
  await seedLearner(page, { at: '/settings' });
  for (const [name, bank] of Object.entries({ Zhuyin: /^ㄧ.ㄣ.ˊ ㄏ.ㄤ.ˊ$/, Pinyin: /^yínháng$/ })) {
    await page.getByRole('radio', { name }).click();
    await goWithinApp(page, '/passage/written-2-characters-with-many-readings');
    await button(page, name).click();
    await page.getByRole('radio', { name: 'All words' }).click();
    const readings = page.getByTestId('reading').filter({ visible: true });
    await readings.getByText(bank).first().waitFor();
    const tooWide = await readings.evaluateAll((all) =>
      all.flatMap((reading) => {
        const ink = new Range();
        ink.selectNodeContents(reading);
        return ink.getBoundingClientRect().width > reading.parentElement!.offsetWidth - 2 ? reading.textContent : [];
      }),
    );
    expect(tooWide).toEqual([]);
    await expect(page.getByRole('dialog')).toBeHidden();
    await goWithinApp(page, '/settings');
  }
});
