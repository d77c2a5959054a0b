import { expect, test } from 'vitest';
import { HOUR_MS } from '../days';
import { cardAt, NOW, snapshotOf } from '../test-support/records';
import { gradeCard, learnedIds } from '.';

test.each([
  [0, 'good', 1, 4],
  [0, 'easy', 2, 24],
  [0, 'again', 1, 4],
  [2, 'good', 3, 72],
  [2, 'easy', 4, 7 * 24],
  [4, 'good', 5, 21 * 24],
  [5, 'easy', 6, 60 * 24],
  [5, 'again', 1, 4],
  [6, 'good', 6, 60 * 24],
] as const)('stage %i and %s make stage %i, due in %i hours', (stageBefore, grade, stageAfter, hours) => {
  const [card, log] = gradeCard(cardAt('好', stageBefore, { lapses: 2 }), grade, 'log', NOW);
  const lapses = grade === 'again' ? 3 : 2;
  expect(card).toMatchObject({ stage: stageAfter, dueAt: NOW + hours * HOUR_MS, lapses, lastReviewedAt: NOW });
  expect(log).toMatchObject({ cardId: card.id, grade, stageBefore, stageAfter, reviewedAt: NOW });
});

test('a character is learned once its recognise card is at stage 3', () => {
  const { cards } = snapshotOf(cardAt('一', 2), cardAt('二', 3), cardAt('三', 6, { mode: 'recall' }));
  expect([...learnedIds(cards)]).toEqual(['二']);
});
