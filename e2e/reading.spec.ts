import { READING_PACK_ID, type ReadingLog } from '@mandarin/study/records';
import type { Page } from '@playwright/test';
import { timeToPaint } from '../bench/support/browser';
import { button, openTab } from './support/controls';
import { reviewedCard, seedLearner, storedRecords, subscription } from './support/learner';
import { gradeButton, reveal } from './support/review';
import { expect, test } from './support/test';

const CATS = '/passage/written-1-cats';
const MANY_READINGS = '/passage/written-2-characters-with-many-readings';

const text = (page: Page) => page.getByTestId('passage-text');
const character = (page: Page, glyph: string) => button(text(page), glyph).first();
const popover = (page: Page) => page.getByRole('dialog', { name: /^Meaning of/ });
const cards = (page: Page) => page.getByTestId('passage-card');
const figure = (page: Page, name: string) => page.getByRole('group', { name });

async function tapAndClose(page: Page, glyphs: string) {
  for (const glyph of glyphs) {
    await character(page, glyph).click();
    await button(popover(page), 'Close').click();
  }
}

function reading(at: string, comprehension: number): ReadingLog {
  const readAt = Date.parse(at);
  return { type: 'readingLog', id: `log-${readAt}`, passageId: 'gone', comprehension, readAt, tappedCharacterIds: [] };
}

test('acceptance 5: a tap shows pinyin and meaning within 300 ms', async ({ page }) => {
  await seedLearner(page, { at: CATS });
  const times: number[] = [];
  for (const [glyph, meaning] of Object.entries({ 猫: 'cat', 睡: 'sleep', 水: 'water' })) {
    await character(page, glyph).waitFor();
    const shown = { selector: '[role=dialog]', text: meaning };
    times.push(await timeToPaint(page, 'pointerup', () => character(page, glyph).click(), shown));
    if (glyph === '猫') await expect(popover(page)).toContainText('māo');
    await button(popover(page), 'Close').click();
  }
  // The middle one, so that one stall of a busy machine does not fail it.
  expect(times.sort((a, b) => a - b)[1]).toBeLessThan(300);
});

test('the popover gives the reading in that word, and leads on without losing the passage', async ({ page }) => {
  await seedLearner(page, { at: MANY_READINGS, profile: { script: 'traditional' } });
  await expect(text(page)).toContainText('「銀行」和「自行車」');
  await button(text(page), '行').last().click();
  await expect(popover(page)).toContainText('zìxíngchē');
  await button(popover(page), 'Close').click();
  await character(page, '行').click();
  await expect(popover(page)).toContainText(/háng.*銀行.*bank/);

  await button(popover(page), 'Add to pack').click();
  await button(page, /Saved from reading/).click();
  await expect(page.getByText('Added 行 to Saved from reading')).toBeVisible();
  await button(popover(page), 'Save 銀行').click();
  await button(page, /Saved from reading/).click();
  await expect(page.getByText('Added 銀行 to Saved from reading')).toBeVisible();
  expect(await storedRecords(page, 'membership')).toMatchObject(
    ['行|行|hang2', '银行|銀行|yin2 hang2'].map((subjectId) => ({
      subjectId,
      sentence: { traditional: expect.stringContaining('銀行') },
    })),
  );
  await button(popover(page), 'Open detail').click();
  await expect(page).toHaveURL(`/character/${encodeURIComponent('行')}`);
  await page.goBack();
  await button(page, 'Finish').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/行xíng/, /行háng/]);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveText([/自行車/, /銀行/]);
});

test('on a small screen the popover stays in view and off the tapped line, wherever that is', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await seedLearner(page, { at: MANY_READINGS });
  const glyphs = text(page).getByRole('button');
  await expect(text(page)).toContainText('一起记');
  for (let index = 0; index < (await glyphs.count()); index += 9) {
    await glyphs.nth(index).click();
    await popover(page).waitFor();
    const [glyph, box] = [(await glyphs.nth(index).boundingBox())!, (await popover(page).boundingBox())!];
    expect(Math.min(box.x, box.y, 320 - box.x - box.width, 568 - box.y - box.height)).toBeGreaterThanOrEqual(0);
    await expect(button(popover(page), 'Open detail')).toBeInViewport({ ratio: 0.9 });
    expect(box.y >= glyph.y + glyph.height || box.y + box.height <= glyph.y).toBe(true);
    await button(popover(page), 'Close').click();
  }
});

test('the popover works from the keyboard, and a second tap closes it', async ({ page }) => {
  await seedLearner(page, { at: CATS });
  await character(page, '睡').press('Enter');
  await expect(popover(page).locator(':focus')).toContainText('shuì');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(character(page, '睡')).toBeFocused();
  await character(page, '睡').click();
  await popover(page).waitFor();
  await character(page, '睡').click();
  await expect(popover(page)).toBeHidden();
});

test('a model-written passage says so, and shows its translation on request', async ({ page }) => {
  await seedLearner(page, { at: CATS });
  await expect(page.getByText('Model-written for this app.')).toBeVisible();
  await expect(text(page)).not.toContainText('Cats have good eyes');
  await button(page, 'Show translation').click();
  await expect(text(page)).toContainText('也能看见东西。Cats have good eyes');
});

test('acceptance 7: a rating of 75% with 3 saved characters makes 3 cards and shows in the stats', async ({ page }) => {
  await seedLearner(page, { at: '/read' });
  await page.getByLabel('Search tier 1 titles').fill('cats');
  await cards(page)
    .filter({ has: page.getByText('Cats', { exact: true }) })
    .click();
  await tapAndClose(page, '猫睡猫眼奶');
  await button(page, 'Finish').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
  await page.getByRole('checkbox', { name: '眼', checked: true }).click();
  const save = button(page, 'Save rating and 3 characters to “Saved from reading”');
  await expect(save).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Saved from reading' })).toBeChecked();
  await page.getByRole('radio', { name: '75%' }).click();
  await save.evaluate((element: HTMLElement) => [element.click(), element.click()]);

  await expect(figure(page, 'Comprehension')).toContainText('75%');
  await expect(figure(page, 'Reading streak')).toContainText('1day');
  expect(await storedRecords(page, 'readingLog')).toMatchObject([
    { passageId: 'written-1-cats', comprehension: 75, tappedCharacterIds: [...'猫睡眼奶'] },
  ]);
  const saved = (await storedRecords(page, 'membership')).filter(({ packId }) => packId === READING_PACK_ID);
  expect(new Set(saved.map(({ subjectId }) => subjectId))).toEqual(new Set('猫睡奶'));
  expect(await storedRecords(page, 'card')).toHaveLength(3);

  await button(page, 'Back').click();
  await expect(cards(page).filter({ has: page.getByText('Cats', { exact: true }) })).toContainText('Rated 75%');
});

test('面 and 麵 are two rows, and what is saved from a passage keeps the meaning that it had there', async ({
  page,
}) => {
  await seedLearner(page, { at: '/passage/written-1-chopsticks', profile: { script: 'traditional' } });
  await tapAndClose(page, '面麵');
  await button(page, 'Finish').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^面/, /^麵.*noodles/]);
  await page.getByRole('radio', { name: '50%' }).click();
  await button(page, /^Save rating and 2 characters/).click();
  await figure(page, 'Comprehension').waitFor();

  await page.goto('/passage/written-1-pandas');
  await character(page, '長').click();
  await button(popover(page), 'Add to pack').click();
  await button(page, /Saved from reading/).click();
  await page.getByText('Added 長 to Saved from reading').waitFor();
  await page.goto('/packs/reading');
  await expect(button(page, /New$/)).toHaveText([/^面miàn.*face/, /^麵miàn.*noodles/, /^長zhǎng.*grow/]);

  await page.goto('/review/session');
  for (const [position, front] of [/面$/, /麵As in.*吃麵條/, /長As in.*長大/].entries()) {
    await page.getByText(`${position + 1} / 20`).waitFor();
    await expect(page.getByTestId('review-card')).toHaveText(front);
    await reveal(page);
    await gradeButton(page, 'Good').click();
  }
});

test('the rating survives a reload, ignores places that do not exist, and counts 0%', async ({ page }) => {
  await seedLearner(page, { at: `${CATS}/rating?tapped=0.0-9999.0-0.7-x` });
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await page.getByRole('radio', { name: '0%', exact: true }).click();
  await button(page, 'Save rating').click();
  await expect(figure(page, 'Comprehension')).toHaveAccessibleName('Comprehension: 0%, from 1 reading');
  expect(await storedRecords(page, 'card')).toEqual([]);
});

test('acceptance 8: after three days of reading and a skipped day, the streak is 0', async ({ page }) => {
  const records = ['03', '04', '05'].map((day) => reading(`2027-03-${day}T00:30+13:00`, 50));
  await page.clock.install({ time: new Date('2027-03-06T23:50+13:00') });
  await seedLearner(page, { at: '/reading-stats', profile: { timezone: 'Pacific/Auckland' }, records });
  await expect(figure(page, 'Reading streak')).toHaveAccessibleName('Reading streak: 3, days in a row');
  await page.clock.fastForward('15:00');
  await expect(figure(page, 'Reading streak')).toHaveAccessibleName('Reading streak: 0, days in a row');
});

test('the chart joins neighbouring days and leaves a gap for the others', async ({ page }) => {
  const days = { '01-20': 100, '03-01': 0, '03-02': 50, '03-04': 75 };
  const records = Object.entries(days).map(([day, score]) => reading(`2027-${day}T12:00Z`, score));
  await page.clock.setFixedTime(new Date('2027-03-05T12:00Z'));
  await seedLearner(page, { at: '/reading-stats', profile: { timezone: 'UTC' }, records });
  await expect(page.getByRole('img', { name: '1 Mar: 0%, 2 Mar: 50%, 4 Mar: 75%' })).toBeVisible();
  await expect(page.getByTestId('trend-dot')).toHaveCount(3);
  await expect(page.getByTestId('trend-link')).toHaveCount(1);
});

test('the library filters by tier and topic, marks locks, and leads to empty stats', async ({ page }) => {
  await seedLearner(page, { at: '/read', profile: { startLevel: 6 } });
  await expect(page.getByRole('radio', { name: 'Tier 2, Elementary' })).toBeChecked();
  await page.getByRole('radio', { name: 'Food' }).click();
  await expect(cards(page).first()).toHaveText(/\d+% known.*Tier 2Food · .*\d+ characters$/);
  await expect(cards(page).filter({ hasNotText: 'Food' })).toHaveCount(0);

  await page.getByRole('radio', { name: 'Tier 4, Advanced, locked' }).click();
  await expect(cards(page).first()).toContainText('Paid');
  await cards(page).first().click();
  await expect(page).toHaveURL(/\/paywall/);
  await page.goBack();

  await button(page, 'Reading stats').click();
  await expect(figure(page, 'Comprehension')).toContainText('—');
});

test('a subscriber downloads a tier once and reads it; an unknown passage is not found', async ({ page }) => {
  await seedLearner(page, { at: '/passage/written-5-su-shi', records: [subscription()] });
  await button(page, 'Download').click();
  await expect(page.getByRole('heading', { name: '苏轼' })).toBeVisible();
  await page.goto('/passage/written-5-soy-sauce');
  await expect(text(page)).toContainText('酱油');
  await page.goto('/passage/nothing');
  await expect(page.getByText('This passage is not in the library.')).toBeVisible();
});

async function choosePinyin(page: Page, line: string) {
  await button(page, 'Pinyin').click();
  await page.getByRole('radio', { name: line }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the pinyin line leaves out known words, moves no character, and is kept', async ({ page }) => {
  await seedLearner(page, {
    at: MANY_READINGS,
    profile: { startLevel: 2 },
    records: [reviewedCard('银行|銀行|yin2 hang2', 3)],
  });
  await expect(text(page)).toContainText('一起记');
  const places = () =>
    text(page)
      .getByRole('button')
      .evaluateAll((glyphs) => glyphs.slice(0, 50).map((glyph) => glyph.getBoundingClientRect().toJSON()));
  const readings = (word: string) => text(page).getByText(word, { exact: true });
  const before = await places();
  await choosePinyin(page, 'All words');
  for (const word of ['yínháng', 'de', 'zìxíngchē']) await expect(readings(word).first()).toBeVisible();
  expect(await places()).toEqual(before);

  await choosePinyin(page, 'Words I don’t know');
  await page.reload();
  await expect(readings('zìxíngchē').first()).toBeVisible();
  await expect(readings('yínháng').or(readings('de'))).toHaveCount(0);
});

test('tapped characters outlive a reload, can all be unticked, and are forgotten once rated', async ({ page }) => {
  await seedLearner(page, { at: CATS });
  await tapAndClose(page, '猫睡');
  await page.reload();
  await button(page, 'Finish').click();
  await expect(page.getByRole('radio', { name: 'Saved from reading' })).toBeInViewport();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await button(page, 'Untick all').click();
  await page.getByRole('radio', { name: '50%' }).click();
  await button(page, 'Save rating').click();
  await figure(page, 'Comprehension').waitFor();
  await page.goto(CATS);
  await button(page, 'Finish').click();
  await expect(page.getByText('You tapped no characters')).toBeVisible();
});

test('the library sorts by known words, searches titles and hides what is read; Home suggests the next', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const records = [{ ...reading('2027-01-01', 50), passageId: 'written-1-cats' }];
  await seedLearner(page, { at: '/read', profile: { startLevel: 2 }, records });
  await expect(cards(page).first()).toContainText('% known');
  const rowOf = async (tier: number) => (await page.getByRole('radio', { name: `Tier ${tier}` }).boundingBox())?.y;
  expect(await rowOf(5)).toBe(await rowOf(1));

  await page.getByRole('checkbox', { name: 'Most known first' }).click();
  const shares = (await cards(page).allInnerTexts()).map((card) => Number(/(\d+)% known/.exec(card)?.[1]));
  expect(shares).toEqual(shares.toSorted((a, b) => b - a));
  expect(shares[0]).toBeGreaterThan(70);

  const cats = cards(page).filter({ hasText: /^猫\d+% knownCats/ });
  await page.getByLabel('Search tier 1 titles').fill(' 貓');
  await expect(cats).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Hide read' }).click();
  await expect(cats).toHaveCount(0);

  await openTab(page, 'Home');
  await button(page, /^Read next/).click();
  await text(page).waitFor();
  expect(page.url()).not.toContain(CATS);
});

test('the view follows the voice, but not once the learner has scrolled away', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await seedLearner(page, { at: MANY_READINGS });
  const list = page.getByTestId('reader-list');
  await button(page, 'Play').click();
  await expect.poll(() => list.evaluate(({ scrollTop }) => scrollTop), { timeout: 30_000 }).toBeGreaterThan(0);
  const spoken = () => page.getByTestId('spoken').allInnerTexts();
  async function nextWord() {
    const word = await spoken();
    await expect.poll(spoken).not.toEqual(word);
  }
  await nextWord();
  await nextWord();
  const end = await list.evaluate((view) => ((view.scrollTop = view.scrollHeight), view.scrollTop));
  for (let word = 0; word < 4; word++) await nextWord();
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(end);
});
