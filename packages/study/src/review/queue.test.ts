import { expect, test } from 'vitest';
import { addToPack } from '../packs';
import { EMPTY_SNAPSHOT, type StudyRecord } from '../records';
import { cardAt, NOW, PROFILE, snapshotOf } from '../test-support/records';
import { countDue, currentLevel, dueTimes, EVERYTHING_DUE, queueFor, studyDay, type Quiz } from '.';

const characters = ['一二三', '红黄', '铁铜', '鹰', '鳄'].flatMap((ids, index) =>
  [...ids].map((id) => ({ id, level: index + 1 })),
);

function dayWith(records: StudyRecord[], { reviewsToday = 0, startLevel = 1, openLevels = [1, 2, 3] } = {}) {
  return studyDay(snapshotOf(...records), { ...PROFILE, startLevel }, { characters, openLevels, reviewsToday }, NOW);
}

const queued = (day: ReturnType<typeof dayWith>, quiz: Partial<Quiz> = {}) =>
  queueFor(day, { ...EVERYTHING_DUE, ...quiz })
    .map(({ characterId }) => characterId)
    .join('');

const saved = (glyphs: string) =>
  addToPack(
    EMPTY_SNAPSHOT,
    'reading',
    [...glyphs].map((characterId) => ({ characterId, form: null })),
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

test('the due count takes in characters that the content lacks, and leaves out new and deleted cards', () => {
  const { cards } = snapshotOf(
    ...saved('一'),
    cardAt('龘', 1, { dueAt: NOW }),
    cardAt('二', 1, { deleted: true }),
    cardAt('三', 1, { dueAt: NOW + 1 }),
  );
  expect([NOW - 1, NOW, NOW + 1].map((now) => countDue(dueTimes(cards), now))).toEqual([0, 1, 2]);
});

test.each([
  ['一二', 1],
  ['一二三', 2],
  ['一二三红黄铁铜', 3],
])('after starting %s the current level is %i', (started, level) => {
  const { cards, course } = dayWith([...started].map((id) => cardAt(id, 1)));
  expect(currentLevel(cards, course)).toBe(level);
});
