import fc from 'fast-check';
import { newProfile } from '../profile';
import {
  EMPTY_SNAPSHOT,
  recordKey,
  snapshotWith,
  type Card,
  type ReviewLog,
  type Snapshot,
  type StudyRecord,
} from '../records';
import { newCard } from '../review';

export const NOW = Date.parse('2027-03-10T12:00:00Z');

export const PROFILE = newProfile({ script: 'simplified', startLevel: 1, dailyGoal: 20, timezone: 'UTC' }, NOW);

/** Distinct characters, for as many cards as a test needs. */
export const nthGlyph = (index: number): string => String.fromCodePoint(0x4e00 + index);

/** A reviewed card that is due. */
export const cardAt = (characterId: string, stage: number, fields: Partial<Card> = {}): Card => ({
  ...newCard(characterId, fields.mode ?? 'recognise', NOW - 1000),
  stage,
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

export const inKeyOrder = (records: readonly StudyRecord[]): StudyRecord[] =>
  [...records].sort((a, b) => (recordKey(a) < recordKey(b) ? -1 : 1));

// Few ids and few instants, so that versions of one record meet and tie.
const when = fc.integer({ min: NOW, max: NOW + 2 });
const glyph = fc.constantFrom('好', '面');
const edit = { updatedAt: when, deleted: fc.boolean() };

export const anyRecord: fc.Arbitrary<StudyRecord> = fc.oneof(
  fc.record({ dailyGoal: fc.constantFrom(10, 20), updatedAt: when }).map((fields) => ({ ...PROFILE, ...fields })),
  fc
    .record({ name: fc.constantFrom('Food', '食物'), ...edit })
    .map((fields) => ({ type: 'pack' as const, id: 'p', ...fields })),
  fc
    .record({ characterId: glyph, ...edit })
    .map((fields) => ({ type: 'membership' as const, id: `p:${fields.characterId}`, packId: 'p', ...fields })),
  fc
    .tuple(glyph, fc.nat(6), fc.record({ lastReviewedAt: fc.option(when, { freq: 2 }), ...edit }))
    .map(([characterId, stage, fields]) => cardAt(characterId, stage, { ...fields })),
  fc.nat(5).map((day) => logAt(`log-${day}`, NOW - day * 86_400_000)),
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
