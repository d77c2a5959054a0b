import { expect, test } from 'vitest';
import { mergeRecord } from '../records';
import { cardAt, logAt, NOW, snapshotOf } from '../test-support/records';
import { advanceSession, answerRecords, startSession, summarise, type SessionEvent } from '.';

const queue = [cardAt('一', 2), cardAt('二', 5)];
const after = (...events: SessionEvent[]) => events.reduce(advanceSession, startSession('s', queue));
const REVEAL = { type: 'reveal' } as const;
const GOOD = { type: 'grade', grade: 'good' } as const;
const SAVED = { type: 'saved', answer: logAt('s.1', NOW) } as const;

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
  const types = (session = after()) => answerRecords(snapshotOf(), session, 'good', NOW).map(({ type }) => type);
  expect(types()).toEqual(['card', 'reviewLog']);
  expect(types(after(REVEAL, GOOD, SAVED))).toEqual(['card', 'reviewLog', 'sessionLog']);
});

test.each([
  ['synced meanwhile', cardAt('一', 4, { updatedAt: NOW + 500 }), 5],
  ['deleted meanwhile', cardAt('一', 2, { updatedAt: NOW + 500, deleted: true }), 3],
])('the grade of a card that was %s is kept, though the clock is behind', (_name, held, stage) => {
  const [card] = answerRecords(snapshotOf(held), after(), 'good', NOW);
  expect(mergeRecord(held, card)).toMatchObject({ stage, deleted: false });
});

test('accuracy is Good and Easy over all grades', () => {
  const answers = [
    logAt('a', NOW),
    { ...logAt('b', NOW), grade: 'easy', stageBefore: 6, stageAfter: 6 } as const,
    { ...logAt('c', NOW), grade: 'again', stageBefore: 4, stageAfter: 1 } as const,
  ];
  expect(summarise(answers)).toEqual({ cardsReviewed: 3, accuracy: 67, movedUp: 1, movedDown: 1, unmoved: 1 });
});
