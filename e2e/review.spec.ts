import { HOUR_MS } from '@mandarin/study/days';
import { addToPack } from '@mandarin/study/packs';
import { EMPTY_SNAPSHOT, READING_PACK_ID, type Card } from '@mandarin/study/records';
import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { failWrites, reviewedCard, seedLearner, storedRecords } from './support/learner';
import { drag, gradeButton, reveal, reviewCard, swipe } from './support/review';
import { expect, test } from './support/test';

const DUE_ONLY = (count: number) => `/review/session?limit=${count}`;

const summary = (page: Page) => page.getByRole('heading', { name: 'Session summary' });
const inOrder = (...cards: Card[]) => cards.map((card, index) => ({ ...card, dueAt: 1000 + index }));
const grades = async (page: Page) =>
  (await storedRecords(page, 'reviewLog')).sort((a, b) => a.reviewedAt - b.reviewedAt).map(({ grade }) => grade);

/** Reviews one card from Home with a swipe, and resolves with it as stored and the hours until it is due. */
async function swipeFromHome(page: Page, card: Card, grade: 'Again' | 'Good') {
  await seedLearner(page, { records: [card] });
  await button(page, 'Review').click();
  await expect(reviewCard(page)).toContainText(card.subjectId);
  await reveal(page);
  const before = Date.now();
  await swipe(page, grade);
  await expect(page.getByText('2 / 21')).toBeVisible();
  const [stored] = await storedRecords(page, 'card');
  expect(stored.lastReviewedAt).toBeGreaterThanOrEqual(before);
  expect(stored.lastReviewedAt).toBeLessThanOrEqual(Date.now());
  return { ...stored, hoursUntilDue: (stored.dueAt - stored.lastReviewedAt!) / HOUR_MS };
}

test('acceptance 2: Good takes a card from stage 2 to 3, due in 3 days', async ({ page }) => {
  expect(await swipeFromHome(page, reviewedCard('好', 2), 'Good')).toMatchObject({ stage: 3, hoursUntilDue: 72 });
});

test('acceptance 3: Again takes a card from stage 5 to 1 with one more lapse, due in 4 h', async ({ page }) => {
  const card = await swipeFromHome(page, reviewedCard('好', 5, { lapses: 2 }), 'Again');
  expect(card).toMatchObject({ stage: 1, lapses: 3, hoursUntilDue: 4 });
});

test('swipes, buttons and keys clear due cards of every mode, and the summary adds them up', async ({ page }) => {
  const records = inOrder(
    reviewedCard('好', 2),
    reviewedCard('猫', 4, { mode: 'recall' }),
    reviewedCard('\u{3134a}', 6, { mode: 'listening' }),
    reviewedCard('水', 1, { mode: 'pinyin' }),
  );
  await seedLearner(page, { at: DUE_ONLY(4), records });
  await reveal(page);
  await expect(button(page, /^(Again, 4 hours|Good, 3 days|Easy, 7 days)$/)).toHaveCount(3);
  await drag(page, 'Easy');
  await expect(page.getByTestId('easy-stamp')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('good-stamp')).toHaveCSS('opacity', '0');
  await page.mouse.up();

  await button(page, 'Show answer').click();
  await gradeButton(page, 'Again').click();
  for (const [position, key] of [
    ['3 / 4', 'ArrowRight'],
    ['4 / 4', '2'],
  ]) {
    await expect(page.getByText(position)).toBeVisible();
    // A new card starts to listen a moment after it is drawn, and a script is quicker than that.
    await expect(async () => {
      await page.keyboard.press('Space');
      await gradeButton(page, 'Good').click({ trial: true, timeout: 2000 });
    }).toPass();
    await page.keyboard.press(key);
  }

  await expect(summary(page)).toBeVisible();
  const figures = [/^4cards reviewed$/, /^75%accuracy$/, /^1day streak$/, /^Next review(today|tomorrow) at \d\d:\d\d$/];
  for (const text of [...figures, '2 up · 1 down · 1 unchanged', 'Stage 2 → 4']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  expect(await grades(page)).toEqual(['easy', 'again', 'good', 'good']);
  await button(page, 'Done').click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await expect(page.getByText('4 / 20')).toBeVisible();
});

const MODES = [
  { mode: 'Recognise', shows: /她/, hides: /she|tā/ },
  { mode: 'Recall', shows: /she/, hides: /她|tā/ },
  { mode: 'Pinyin', shows: /How is it read\?她/, hides: /she|tā/ },
  { mode: 'Listening', shows: /＿们/, hides: /她/ },
];

for (const { mode, shows, hides } of MODES) {
  test(`the ${mode} mode asks without giving its answer away, and has a card of its own`, async ({ page }) => {
    const records = addToPack(EMPTY_SNAPSHOT, READING_PACK_ID, [{ subjectId: '她' }], Date.now());
    await seedLearner(page, { records });
    await button(page, 'Quiz setup').click();
    await page.getByRole('radio', { name: new RegExp(`^${mode}`) }).click();
    await button(page, /^All due/).click();
    await page.getByRole('radio', { name: 'Saved from reading 0 due · 1 new' }).click();
    await button(page, 'Start · 1 card').click();

    await expect(reviewCard(page)).toContainText(shows);
    expect(await reviewCard(page).ariaSnapshot()).not.toMatch(hides);
    await expect(reviewCard(page).getByRole('button')).toHaveCount(mode === 'Listening' ? 1 : 0);
    await reveal(page);
    await expect(reviewCard(page)).toContainText(/她tā.*she/s);
    await swipe(page, 'Good');
    await expect(summary(page)).toBeVisible();
    const reviewed = (await storedRecords(page, 'card')).filter(({ stage }) => stage > 0);
    expect(reviewed).toMatchObject([{ id: `她:${mode.toLowerCase()}`, stage: 1 }]);
  });
}

test('a double tap grades once, a blind swipe only reveals, and leaving early keeps the answers', async ({ page }) => {
  await seedLearner(page, { at: DUE_ONLY(3), records: inOrder(...[...'一二三'].map((id) => reviewedCard(id, 1))) });
  await expect(reviewCard(page)).toContainText('一');
  await swipe(page, 'Again');
  await gradeButton(page, 'Good').dblclick();
  await expect(page.getByText('2 / 3')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('2 cards due')).toBeVisible();
  expect(await grades(page)).toEqual(['good']);
  expect(await storedRecords(page, 'sessionLog')).toEqual([]);
});

test('an answer that can’t be stored says so, and counts once after a retry', async ({ page }) => {
  await seedLearner(page, { at: DUE_ONLY(1), records: [reviewedCard('好', 2)] });
  await reveal(page);
  const repair = await failWrites(page);
  await swipe(page, 'Good');
  await expect(page.getByRole('alert')).toContainText('Your answer could not be saved');
  await expect(reviewCard(page)).toBeInViewport({ ratio: 0.9 });
  await repair();
  await button(page, 'Try again').click();
  await expect(summary(page)).toBeVisible();
  expect(await storedRecords(page, 'card')).toMatchObject([{ stage: 3 }]);
  expect(await grades(page)).toEqual(['good']);
});

test('a word is reviewed in every mode, with the sentence that it was met in on the back', async ({ page }) => {
  const subjectId = '东西|東西|dong1 xi5';
  const sentence = { simplified: '我去买东西。', traditional: '我去買東西。' };
  const cards = (['recognise', 'recall', 'pinyin', 'listening'] as const).map((mode) =>
    reviewedCard(subjectId, 1, { mode }),
  );
  const records = [
    ...addToPack(EMPTY_SNAPSHOT, READING_PACK_ID, [{ subjectId, sentence }], Date.now()),
    ...inOrder(...cards),
  ];
  await seedLearner(page, { at: DUE_ONLY(4), profile: { script: 'traditional' }, records });
  for (const [index, prompt] of [
    /mean\?東西$/,
    /^[^東西]*thing[^東西]*$/,
    /read\?東西$/,
    /hear\?[^東西]*2 characters/,
  ].entries()) {
    await expect(page.getByText(`${index + 1} / 4`)).toBeVisible();
    await expect(reviewCard(page)).toHaveText(prompt);
    await reveal(page);
    await expect(reviewCard(page)).toContainText(/東西dōngxi.*thing.*我去買東西。/s);
    await gradeButton(page, 'Good').click();
  }
  await expect(summary(page)).toBeVisible();
});

test('the last grade is undone, in a session and from its summary', async ({ page }) => {
  await seedLearner(page, { at: DUE_ONLY(2), records: [reviewedCard('好', 5)] });
  await reveal(page);
  await gradeButton(page, 'Again').click();
  await button(page, 'Undo the last grade').click();
  await expect(page.getByText('1 / 2')).toBeVisible();
  expect(await storedRecords(page, 'card')).toMatchObject([{ stage: 5, lapses: 0 }]);
  await gradeButton(page, 'Good').click();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await reveal(page);
  await gradeButton(page, 'Easy').click();
  await summary(page).waitFor();
  await button(page, 'Undo the last grade').click();
  await gradeButton(page, 'Again').click();
  await expect(page.getByText('1 up · 0 down · 1 unchanged')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('2 / 20')).toBeVisible();
});

test('a session that is cut off after the goal was passed can be finished, and counts for the streak', async ({
  page,
}) => {
  await seedLearner(page, { profile: { dailyGoal: 10 }, records: [reviewedCard('好', 2)] });
  async function answer(position: number) {
    await expect(page.getByText(`${position} / 11`)).toBeVisible();
    await reveal(page);
    await gradeButton(page, 'Good').click();
  }
  await button(page, 'Review').click();
  for (let position = 1; position <= 10; position++) await answer(position);
  await expect(page.getByText('11 / 11')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('1 card is left from your last review')).toBeVisible();
  await button(page, 'Finish review').click();
  await answer(11);
  for (const text of [/^11cards reviewed$/, /^1day streak$/]) await expect(page.getByText(text)).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Find a passage')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger swipes up a card that overflows, and all of it can be read', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const sentence = { simplified: '他来了，'.repeat(20), traditional: '他來了，'.repeat(20) };
    const saved = addToPack(EMPTY_SNAPSHOT, READING_PACK_ID, [{ subjectId: '了', sentence }], Date.now());
    await seedLearner(page, { at: DUE_ONLY(1), records: [...saved, reviewedCard('了', 2)] });
    await reveal(page);
    await button(page, 'Show all').tap();
    await expect(page.getByRole('dialog')).toContainText('liǎo');
    await button(page.getByRole('dialog'), 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
    const devTools = await page.context().newCDPSession(page);
    for (let y = 400; y >= 200; y -= 20) {
      const type = y === 400 ? 'touchStart' : 'touchMove';
      await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 195, y }] });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(summary(page)).toBeVisible();
    expect(await grades(page)).toEqual(['easy']);
  });
});
