import * as z from 'zod/mini';
import {
  cardId,
  isRecord,
  membershipId,
  MODES,
  recordKey,
  stageSchema,
  USUAL_READINGS,
  type AnyRecord,
  type Card,
  type Membership,
  type Setting,
} from '../records';
import { count, glyph, instant, madeUpId } from '../records/fields';
import { otherSubject } from './other-forms';

/** The format of the records in a device's store, an export and the server's database, and the version of sync. */
export const RECORD_FORMAT = 2;

/** Format 2 changed only these. A record of any other type is the same in both formats. */
export const CHANGED_TYPES = ['profile', 'membership', 'card'] as const;

const changedSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('profile'),
    id: z.literal('profile'),
    accountId: z.nullable(madeUpId),
    script: z.string(),
    startLevel: z.int(),
    dailyGoal: z.int(),
    audioStyle: z.int(),
    timezone: z.string(),
    createdAt: instant,
    updatedAt: instant,
  }),
  z.object({
    type: z.literal('membership'),
    id: z.string(),
    packId: madeUpId,
    characterId: glyph,
    updatedAt: instant,
    deleted: z.boolean(),
  }),
  z.object({
    type: z.literal('card'),
    id: z.string(),
    characterId: glyph,
    form: z.nullable(glyph),
    mode: z.enum(MODES),
    stage: stageSchema,
    dueAt: instant,
    lapses: count,
    lastReviewedAt: z.nullable(instant),
    updatedAt: instant,
  }),
]);

type Changed = z.infer<typeof changedSchema>;
type Old<Type extends Changed['type']> = Extract<Changed, { type: Type }>;

export type Format1Record = { changed: Changed } | { unchanged: AnyRecord };

/** Null if the value is no valid record. */
export function readFormat1(value: unknown): Format1Record | null {
  const { data } = changedSchema.safeParse(value);
  if (data) return { changed: data };
  return isRecord(value) && value.type !== 'profile' ? { unchanged: value } : null;
}

const settingsAt = (updatedAt: number, values: Record<string, Setting['value']>): Setting[] =>
  Object.entries(values).map(([id, value]) => ({ type: 'setting', id, value, updatedAt }));

/** The settings that format 1 lacked are older than any choice of them, however late the profile was edited. */
function upgradedSettings({ type: _type, id: _id, updatedAt, ...fields }: Old<'profile'>): Setting[] {
  return [...settingsAt(0, USUAL_READINGS), ...settingsAt(updatedAt, fields)];
}

const upgradedMembership = ({ packId, updatedAt, deleted }: Old<'membership'>, subjectId: string): Membership => ({
  type: 'membership',
  id: membershipId(packId, subjectId),
  packId,
  subjectId,
  savedAt: updatedAt,
  deleted,
  updatedAt,
});

const upgradedCard = ({ mode, stage, dueAt, lapses, lastReviewedAt }: Old<'card'>, subjectId: string): Card => ({
  type: 'card',
  id: cardId(subjectId, mode),
  subjectId,
  mode,
  stage,
  dueAt: stage > 0 ? dueAt : 0,
  lapses,
  lastReviewedAt,
  // Saving or dropping a card moved its `updatedAt` too, and must no longer outrank a review.
  updatedAt: lastReviewedAt ?? 0,
});

/** Format 1's order of two versions. */
function later(held: Changed | undefined, other: Changed): Changed {
  const reviewed = (record: Changed) => Number(record.type === 'card' && record.lastReviewedAt !== null);
  return held && (reviewed(held) - reviewed(other) || held.updatedAt - other.updatedAt) > 0 ? held : other;
}

/**
 * All of one learner's records in format 2.
 *
 * One card served all forms of a character and remembered only the last that was saved, so nothing says which form a
 * pack was given. A character whose card remembers another form therefore becomes both subjects, in each of its packs.
 */
export function upgradeRecords(records: readonly Format1Record[]): AnyRecord[] {
  const changed = new Map<string, Changed>();
  const unchanged: AnyRecord[] = [];
  for (const record of records) {
    if ('unchanged' in record) unchanged.push(record.unchanged);
    else changed.set(recordKey(record.changed), later(changed.get(recordKey(record.changed)), record.changed));
  }

  function subjectsOf(characterId: string): string[] {
    const card = changed.get(recordKey({ type: 'card', id: cardId(characterId, 'recognise') }));
    const other = card?.type === 'card' && otherSubject(characterId, card.form);
    return other ? [characterId, other] : [characterId];
  }

  return unchanged.concat(
    [...changed.values()].flatMap((record): AnyRecord[] => {
      if (record.type === 'profile') return upgradedSettings(record);
      return subjectsOf(record.characterId).map((subjectId) =>
        record.type === 'card' ? upgradedCard(record, subjectId) : upgradedMembership(record, subjectId),
      );
    }),
  );
}
