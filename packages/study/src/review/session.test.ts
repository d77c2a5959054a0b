import { expect, test } from 'vitest';
import { mergeRecord, snapshotWith } from '../records';
import { cardAt, logAt, NOW, snapshotOf } from '../test-support/records';
import { advanceSession, answerCard, startSession, summarise, undoAnswer, type SessionEvent } from '.';

const queue = [cardAt('一', 2), cardAt('二', 5)];
const after = (...events: SessionEvent[]) => events.reduce(advanceSession, startSession('s', queue));
const REVEAL = { type: 'reveal' } as const;
const GOOD = { type: 'grade', grade: 'good' } as const;
const SAVED = { type: 'saved', answer: answerCard(snapshotOf(), after(), 'good', NOW) } as const;

test.each([
  ['before the answer shows', []],
  ['while a grade is being stored', [REVEAL, GOOD]],
  ['straight after the next card shows', [REVEAL, GOOD, SAVED]],
])('a grade is ignored %s', (_name, events) => {
  const session = after(...events);
  expect(advanceSession(session, GOOD)).toBe(session);
});

test('a failed save keeps the card and its grade, and can be tried again', () => {
  const failed = [REVEAL, GOOD, { type: 'saveFailed' } as const];
  expect(after(...failed)).toMatchObject({ answers: [], step: { name: 'failed', grade: 'good' } });
  expect(after(...failed, GOOD, SAVED).answers).toHaveLength(1);
});

test('only the last answer finishes the session', () => {
  const types = (session = after()) => answerCard(snapshotOf(), session, 'good', NOW).records.map(({ type }) => type);
  expect(types()).toEqual(['card', 'reviewLog']);
  expect(types(after(REVEAL, GOOD, SAVED))).toEqual(['card', 'reviewLog', 'sessionLog']);
});

test('the grade of a card that was synced meanwhile builds on that, though the clock is behind', () => {
  const held = cardAt('一', 4, { updatedAt: NOW + 500 });
  const [card] = answerCard(snapshotOf(held), after(), 'good', NOW).records;
  expect(mergeRecord(held, card)).toMatchObject({ stage: 5 });
});

test('an undo shows the card again, once, and its next grade has a log of its own', () => {
  const undone = after(REVEAL, GOOD, SAVED, { type: 'undo' }, { type: 'undone' });
  expect(undone).toMatchObject({ answers: [], step: { name: 'revealed' } });
  expect(advanceSession(undone, { type: 'undo' })).toBe(undone);
  expect(answerCard(snapshotOf(), undone, 'easy', NOW).records[1].id).toBe('s.2');
});

test('undoing the last answer restores the card and unfinishes the session, unless the card has moved on', () => {
  const answer = answerCard(snapshotOf(), after(REVEAL, GOOD, SAVED), 'again', NOW);
  const graded = snapshotOf(...answer.records);
  const { cards, sessionLogs } = snapshotWith(graded, undoAnswer(graded, answer));
  expect([cards.get(queue[1].id), sessionLogs]).toMatchObject([{ stage: 5, lapses: 0, dueAt: queue[1].dueAt }, []]);

  const movedOn = snapshotOf(cardAt('二', 2, { lastReviewedAt: NOW + 5 }));
  expect(undoAnswer(movedOn, answer).map(({ type }) => type)).toEqual(['reviewLog', 'sessionLog']);
});

test('Again on a new card is no step up', () => {
  const answer = { ...logAt('a', NOW), grade: 'again', stageBefore: 0, stageAfter: 1 } as const;
  expect(summarise([answer])).toMatchObject({ movedUp: 0, movedDown: 0, unmoved: 1 });
});

test('accuracy is Good and Easy over all grades', () => {
  const answers = [
    logAt('a', NOW),
    { ...logAt('b', NOW), grade: 'easy', stageBefore: 6, stageAfter: 6 } as const,
    { ...logAt('c', NOW), grade: 'again', stageBefore: 4, stageAfter: 1 } as const,
  ];
  expect(summarise(answers)).toEqual({ cardsReviewed: 3, accuracy: 67, movedUp: 1, movedDown: 1, unmoved: 1 });
});
