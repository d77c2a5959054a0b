import * as z from 'zod/mini';
import { entitlementSchema } from '../entitlement/entitlement';
import { glyph, instant, madeUpId, plainText, wholeNumber } from './fields';

export const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export const DAILY_GOAL = { min: 10, max: 200, initial: 20 } as const;
export const MODES = ['recognise', 'recall', 'pinyin', 'listening'] as const;
export const GRADES = ['again', 'good', 'easy'] as const;
export const TOP_STAGE = 6;
export const PACK_NAME_MAX_LENGTH = 40;
export const MAX_TAPPED_CHARACTERS = 1000;
export const PROFILE_ID = 'profile';
export const ENTITLEMENT_ID = 'entitlement';
/** "Saved from reading" always exists, so only its memberships are records. */
export const READING_PACK_ID = 'reading';

export type Mode = (typeof MODES)[number];
export type Grade = (typeof GRADES)[number];

export const cardId = (characterId: string, mode: Mode): string => `${characterId}:${mode}`;
export const membershipId = (packId: string, characterId: string): string => `${packId}:${characterId}`;

const stage = wholeNumber(0, TOP_STAGE);
const count = wholeNumber(0, 1_000_000);

export const dailyGoalSchema = wholeNumber(DAILY_GOAL.min, DAILY_GOAL.max);
export const packNameSchema = plainText(PACK_NAME_MAX_LENGTH);

const profileSchema = z.object({
  type: z.literal('profile'),
  id: z.literal(PROFILE_ID),
  accountId: z.nullable(madeUpId),
  script: z.enum(['simplified', 'traditional']),
  startLevel: wholeNumber(1, LEVELS.length),
  dailyGoal: dailyGoalSchema,
  audioStyle: wholeNumber(1, 4),
  timezone: plainText(64),
  createdAt: instant,
  updatedAt: instant,
});

/** One of the learner's own packs. */
const packSchema = z.object({
  type: z.literal('pack'),
  id: madeUpId,
  name: packNameSchema,
  updatedAt: instant,
  deleted: z.boolean(),
});

/** One character's place in one pack. It is a record of its own so that additions on two devices both survive. */
const membershipSchema = z
  .object({
    type: z.literal('membership'),
    id: z.string(),
    packId: madeUpId,
    characterId: glyph,
    updatedAt: instant,
    deleted: z.boolean(),
  })
  .check(z.refine(({ id, packId, characterId }) => id === membershipId(packId, characterId), { path: ['id'] }));

const cardSchema = z
  .object({
    type: z.literal('card'),
    id: z.string(),
    /** The simplified glyph. */
    characterId: glyph,
    /** The traditional form that was saved (麵 for 面), or null for the character's everyday one. */
    form: z.nullable(glyph),
    mode: z.enum(MODES),
    stage,
    dueAt: instant,
    lapses: count,
    lastReviewedAt: z.nullable(instant),
    updatedAt: instant,
    deleted: z.boolean(),
  })
  .check(z.refine(({ id, characterId, mode }) => id === cardId(characterId, mode), { path: ['id'] }));

const reviewLogSchema = z.object({
  type: z.literal('reviewLog'),
  id: madeUpId,
  cardId: plainText(16),
  grade: z.enum(GRADES),
  reviewedAt: instant,
  stageBefore: stage,
  stageAfter: stage,
});

const readingLogSchema = z.object({
  type: z.literal('readingLog'),
  id: madeUpId,
  passageId: plainText(200),
  comprehension: wholeNumber(0, 100),
  readAt: instant,
  tappedCharacterIds: z.array(glyph).check(z.maxLength(MAX_TAPPED_CHARACTERS)),
});

/** A review session that was finished. */
const sessionLogSchema = z.object({
  type: z.literal('sessionLog'),
  id: madeUpId,
  finishedAt: instant,
  cardsReviewed: count,
});

/** Anything that is stored, exported or synced. A record is known by its `type` and `id` together. */
export const studyRecordSchema = z.discriminatedUnion('type', [
  profileSchema,
  z.extend(entitlementSchema, { type: z.literal('entitlement'), id: z.literal(ENTITLEMENT_ID) }),
  packSchema,
  membershipSchema,
  cardSchema,
  reviewLogSchema,
  readingLogSchema,
  sessionLogSchema,
]);

export type StudyRecord = z.infer<typeof studyRecordSchema>;
export type RecordType = StudyRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<StudyRecord, { type: Type }>;

export type Profile = RecordOf<'profile'>;
export type Pack = RecordOf<'pack'>;
export type Membership = RecordOf<'membership'>;
export type Card = RecordOf<'card'>;
export type ReviewLog = RecordOf<'reviewLog'>;
export type ReadingLog = RecordOf<'readingLog'>;
export type SessionLog = RecordOf<'sessionLog'>;
