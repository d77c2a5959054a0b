import fc from 'fast-check';
import { newProfile } from '../profile';
import {
  EMPTY_SNAPSHOT,
  newCard,
  recordKey,
  type AnyRecord,
  snapshotWith,
  type Card,
  type ReviewLog,
  type Snapshot,
  type StudyRecord,
} from '../records';

export const NOW = Date.parse('2027-03-10T12:00:00Z');

export const SETTINGS = newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' }, NOW);

/** Distinct characters, for as many cards as a test needs. */
export const nthGlyph = (index: number): string => String.fromCodePoint(0x4e00 + index);

/** A reviewed card that is due. */
export const cardAt = (subjectId: string, stage: number, fields: Partial<Card> = {}): Card => ({
  ...newCard(subjectId, fields.mode ?? 'recognise'),
  stage,
  dueAt: NOW - 1000,
  updatedAt: NOW - 1000,
  lastReviewedAt: NOW - 1000,
  ...fields,
});

export const logAt = (id: string, reviewedAt: number): ReviewLog => ({
  type: 'reviewLog',
  id,
  cardId: '好:recognise',
  grade: 'good',
  reviewedAt,
  stageBefore: 1,
  stageAfter: 2,
});

export const snapshotOf = (...records: StudyRecord[]): Snapshot => snapshotWith(EMPTY_SNAPSHOT, records);

export const inKeyOrder = (records: readonly AnyRecord[]): AnyRecord[] =>
  [...records].sort((a, b) => (recordKey(a) < recordKey(b) ? -1 : 1));

// Few ids and few instants, so that versions of one record meet and tie.
const when = fc.integer({ min: NOW, max: NOW + 2 });
const glyph = fc.constantFrom('好', '面|麵|mian4');
const edit = { updatedAt: when, deleted: fc.boolean() };

export const anyRecord: fc.Arbitrary<StudyRecord> = fc.oneof(
  fc
    .record({ value: fc.constantFrom(10, 20), updatedAt: when })
    .map((fields) => ({ type: 'setting' as const, id: 'dailyGoal', ...fields })),
  fc
    .record({ name: fc.constantFrom('Food', '食物'), ...edit })
    .map((fields) => ({ type: 'pack' as const, id: 'p', ...fields })),
  fc.record({ subjectId: glyph, ...edit }).map((fields) => ({
    type: 'membership' as const,
    id: `p:${fields.subjectId}`,
    packId: 'p',
    savedAt: NOW,
    ...fields,
  })),
  fc
    .tuple(glyph, fc.nat(6), fc.record({ lastReviewedAt: fc.option(when, { freq: 2 }), updatedAt: when }))
    .map(([subjectId, stage, fields]) => cardAt(subjectId, stage, { ...fields })),
  fc.tuple(fc.nat(5), fc.boolean()).map(([day, isUndone]) => ({
    ...logAt(`log-${day}`, NOW - day * 86_400_000),
    ...(isUndone && { undone: true as const }),
  })),
  fc.nat(2).map((month) => ({
    type: 'readingLog' as const,
    id: `read-${month}`,
    passageId: 'cats',
    comprehension: 75,
    readAt: NOW - month * 31 * 86_400_000,
    tappedCharacterIds: ['猫'],
  })),
  fc.nat(2).map((id) => ({ type: 'sessionLog' as const, id: `s-${id}`, finishedAt: NOW, cardsReviewed: 3 })),
  fc.record({ checkedAt: when, updatedAt: when, renews: fc.boolean() }).map((fields) => ({
    type: 'entitlement' as const,
    id: 'entitlement' as const,
    status: 'active' as const,
    plan: 'yearly' as const,
    expiresAt: NOW,
    ...fields,
  })),
);

/** As a later version of the app might write them. */
export const LATER_RECORDS = [
  { type: 'mnemonic', id: '好', story: { parts: ['女', '子'] }, updatedAt: NOW },
  { ...cardAt('学', 2), ease: [2.5] },
];
