import { expect, test } from 'vitest';
import { DAY_MS } from '../days';
import { addToPack, removeFromPack } from '../packs';
import { EMPTY_SNAPSHOT, type StudyRecord } from '../records';
import { cardAt, NOW, SETTINGS, snapshotOf } from '../test-support/records';
import {
  asBegun,
  answerCard,
  currentLevel,
  dueCards,
  EVERYTHING_DUE,
  gradeCard,
  lastPointBy,
  nextDueAt,
  queueFor,
  resumeSession,
  startSession,
  studyDay,
  turningPoints,
  type Quiz,
} from '.';

const characters = ['一二三', '红黄', '铁铜', '鹰', '鳄'].flatMap((ids, index) =>
  [...ids].map((id) => ({ id, level: index + 1 })),
);
const words = [
  { id: '一起|一起|yi1 qi3', level: 1 },
  { id: '老鹰|老鷹|lao3 ying1', level: 4 },
];

function dayWith(records: StudyRecord[], { reviewsToday = 0, startLevel = 1, openLevels = [1, 2, 3] } = {}) {
  return studyDay(
    snapshotOf(...records),
    { ...snapshotOf(...SETTINGS).profile!, startLevel },
    { characters, words, openLevels, reviewsToday },
    NOW,
  );
}

const queued = (day: ReturnType<typeof dayWith>, quiz: Partial<Quiz> = {}) =>
  queueFor(day, { ...EVERYTHING_DUE, ...quiz })
    .map(({ subjectId }) => subjectId)
    .join('');

const saved = (glyphs: string) =>
  addToPack(
    EMPTY_SNAPSHOT,
    'reading',
    [...glyphs].map((subjectId) => ({ subjectId })),
    NOW,
  );

test('due cards come oldest first, then saved characters, then level order', () => {
  const due = [cardAt('铁', 2, { dueAt: NOW }), cardAt('黄', 1, { dueAt: NOW - 9, mode: 'recall' })];
  const early = cardAt('一', 3, { dueAt: NOW + 1 });
  expect(queued(dayWith([...due, early, ...saved('鳄三')]))).toBe('黄铁' + '鳄三' + '二红黄铜');
});

test('the goal caps new cards and never due ones', () => {
  const due = [cardAt('铁', 2), cardAt('铜', 2)];
  expect(queued(dayWith(due, { reviewsToday: 18 }))).toBe('铁铜一二');
  expect(queued(dayWith(due, { reviewsToday: 25 }))).toBe('铁铜');
  expect(queued(dayWith(due), { limit: 3 })).toBe('铁铜一');
});

test('a free learner who chose level 5 starts at 3, and at 5 once subscribed', () => {
  expect(queued(dayWith([], { startLevel: 5 }))).toBe('铁铜');
  expect(queued(dayWith([], { startLevel: 5, openLevels: [1, 2, 3, 4, 5] }))).toBe('鳄');
});

test('a mode and a pack narrow the queue, and other modes get their cards on first use', () => {
  const day = dayWith([...saved('鳄二'), cardAt('二', 4), cardAt('红', 1, { mode: 'pinyin' })]);
  expect(queued(day, { mode: 'recognise', packId: 'reading' })).toBe('二鳄');
  expect(queued(day, { mode: 'pinyin', packId: 'level-2' })).toBe('红黄');
  expect(queueFor(day, { mode: 'listening', packId: 'reading', limit: 1 })).toMatchObject([
    { id: '鳄:listening', stage: 0 },
  ]);
});

test('a locked level offers nothing new, but its cards are reviewed', () => {
  expect(queued(dayWith([]), { packId: 'level-4' })).toBe('');
  expect(queued(dayWith([cardAt('鹰', 2)]), { packId: 'level-4' })).toBe('鹰');
});

test('a level’s words are a pack of their own, under its lock', () => {
  expect(queued(dayWith([]), { packId: 'words-1' })).toBe(words[0].id);
  expect(queued(dayWith([]), { packId: 'words-4' })).toBe('');
  expect(queued(dayWith([cardAt(words[1].id, 2)]), { packId: 'words-4' })).toBe(words[1].id);
});

test('a card rests once no pack holds its subject, and one that the content lacks still counts', () => {
  const ids = ['二', words[0].id, '饕', '餮'];
  const held = addToPack(
    EMPTY_SNAPSHOT,
    'reading',
    ids.map((subjectId) => ({ subjectId })),
    NOW,
  );
  const removed = removeFromPack(snapshotOf(...held), 'reading', ids.slice(0, 3), NOW);
  const day = dayWith([...held, ...removed, ...[...ids, '龘'].map((id) => cardAt(id, 2))]);
  expect(dueCards(day, EVERYTHING_DUE).map(({ subjectId }) => subjectId)).toEqual(['二', words[0].id, '餮', '龘']);
});

test('a card that was graded with the clock a year ahead is due, and one from a clock two minutes ahead is not', () => {
  const gradedAt = (id: string, now: number) => gradeCard(cardAt(id, 1), 'good', 'log', now)[0];
  const cards = [gradedAt('一', NOW + 365 * DAY_MS), gradedAt('二', NOW + 120_000)];
  for (const now of [NOW, lastPointBy(turningPoints(cards), NOW)]) {
    expect(dueCards({ ...dayWith(cards), now }, EVERYTHING_DUE)).toEqual([cards[0]]);
    expect(nextDueAt(cards, now)).toBe(cards[1].dueAt);
  }
});

test('a session that was cut off past the goal keeps its new cards, less those reviewed elsewhere', () => {
  const session = startSession('s', queueFor(dayWith([]), { ...EVERYTHING_DUE, limit: 3 }));
  const [card, log] = answerCard(EMPTY_SNAPSHOT, session, 'good', NOW).records;
  const day = dayWith([card, cardAt('二', 1, { dueAt: NOW + 1 })], { reviewsToday: 20 });
  expect(queued(day)).toBe('');
  const resumed = resumeSession(day, asBegun(session), [log, { ...log, id: 's.2', undone: true }]);
  expect(resumed).toMatchObject({ queue: [{ subjectId: '一' }, { subjectId: '三' }], answers: [log], gradesGiven: 2 });
  expect(resumeSession(day, asBegun(session), [])).toBeNull();
});

test.each([
  ['一二', 1],
  ['一二三', 2],
  ['一二三红黄铁铜', 3],
])('after starting %s the current level is %i', (started, level) => {
  const { cards, course } = dayWith([...started].map((id) => cardAt(id, 1)));
  expect(currentLevel(cards, course)).toBe(level);
});
