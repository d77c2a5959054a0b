import * as z from 'zod/mini';
import { entitlementSchema } from './entitlement';
import { count, glyph, instant, madeUpId, plainText, versioned, wholeNumber } from './fields';

export const MODES = ['recognise', 'recall', 'pinyin', 'listening'] as const;
export const GRADES = ['again', 'good', 'easy'] as const;
export const TOP_STAGE = 6;
export const PACK_NAME_MAX_LENGTH = 40;
export const SUBJECT_MAX_LENGTH = 400;
export const SENTENCE_MAX_LENGTH = 150;
const MEANING_MAX_LENGTH = 500;
export const MAX_TAPPED_CHARACTERS = 1000;
export const ENTITLEMENT_ID = 'entitlement';
/** "Saved from reading" always exists, so only its memberships are records. */
export const READING_PACK_ID = 'reading';

export type Mode = (typeof MODES)[number];
export type Grade = (typeof GRADES)[number];

export const cardId = (subjectId: string, mode: Mode): string => `${subjectId}:${mode}`;
export const membershipId = (packId: string, subjectId: string): string => `${packId}:${subjectId}`;

/** The most that any record's id holds, in code points. */
export const recordId = plainText(SUBJECT_MAX_LENGTH + 100);

/**
 * What a card asks about, in both scripts: a simplified glyph for a character in its everyday form and reading (面),
 * and `simplified|traditional|pinyin` for any other form or reading, a word or a phrase (面|麵|mian4).
 */
const subjectId = plainText(SUBJECT_MAX_LENGTH);

export const isEverydayCharacter = (subject: string): boolean => !subject.includes('|');

export const stageSchema = wholeNumber(0, TOP_STAGE);
export const packNameSchema = plainText(PACK_NAME_MAX_LENGTH);

const sentenceText = plainText(SENTENCE_MAX_LENGTH);
export const sentenceSchema = z.object({ simplified: sentenceText, traditional: sentenceText });

/** One field of the profile, whose name is the id. */
const settingSchema = z.object({ type: z.literal('setting'), id: madeUpId, value: z.unknown(), ...versioned });

/** One of the learner's own packs. Deleting it leaves its memberships as they are, so it can come back whole. */
const packSchema = z.object({
  type: z.literal('pack'),
  id: madeUpId,
  name: packNameSchema,
  deleted: z.boolean(),
  ...versioned,
});

/** One subject's place in one pack. It is a record of its own so that additions on two devices both survive. */
const membershipSchema = z
  .object({
    type: z.literal('membership'),
    id: z.string(),
    packId: madeUpId,
    subjectId,
    /** Gives the pack its order. */
    savedAt: instant,
    /** The sentence that the subject was met in. */
    sentence: z.optional(sentenceSchema),
    deleted: z.boolean(),
    ...versioned,
  })
  .check(z.refine((place) => place.id === membershipId(place.packId, place.subjectId), { path: ['id'] }));

/** The numbered pinyin and the meaning of a subject that the dictionary lacks. The id is the subject's. */
const ownEntrySchema = z.object({
  type: z.literal('ownEntry'),
  id: subjectId,
  pinyin: z.nullable(plainText(SUBJECT_MAX_LENGTH)),
  meaning: z.nullable(plainText(MEANING_MAX_LENGTH)),
  ...versioned,
});

/** Progress alone. Whether the card is reviewed at all follows from the packs. */
const cardSchema = z
  .object({
    type: z.literal('card'),
    id: z.string(),
    subjectId,
    mode: z.enum(MODES),
    stage: stageSchema,
    dueAt: instant,
    lapses: count,
    lastReviewedAt: z.nullable(instant),
    /** Its first review, which tells cards that were begun separately apart. Missing on those begun in format 1. */
    startedAt: z.optional(instant),
    /** This version only takes back the one before it. */
    isUndo: z.optional(z.literal(true)),
    ...versioned,
  })
  .check(z.refine((card) => card.id === cardId(card.subjectId, card.mode), { path: ['id'] }));

/** The one change that a log can undergo. It is never reversed. */
const undone = z.optional(z.literal(true));

const reviewLogSchema = z.object({
  type: z.literal('reviewLog'),
  id: madeUpId,
  cardId: recordId,
  grade: z.enum(GRADES),
  reviewedAt: instant,
  stageBefore: stageSchema,
  stageAfter: stageSchema,
  undone,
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
  undone,
});

/** The records that this version understands. A record is known by its `type` and `id` together. */
export const studyRecordSchema = z.discriminatedUnion('type', [
  settingSchema,
  z.extend(entitlementSchema, { type: z.literal('entitlement'), id: z.literal(ENTITLEMENT_ID) }),
  packSchema,
  membershipSchema,
  ownEntrySchema,
  cardSchema,
  reviewLogSchema,
  readingLogSchema,
  sessionLogSchema,
]);

export type StudyRecord = z.infer<typeof studyRecordSchema>;
export type RecordType = StudyRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<StudyRecord, { type: Type }>;

export type Setting = RecordOf<'setting'>;
export type Pack = RecordOf<'pack'>;
export type Membership = RecordOf<'membership'>;
export type OwnEntry = RecordOf<'ownEntry'>;
export type Card = RecordOf<'card'>;
export type ReviewLog = RecordOf<'reviewLog'>;
export type ReadingLog = RecordOf<'readingLog'>;
export type SessionLog = RecordOf<'sessionLog'>;

/** Its `updatedAt` of 0 loses to any review, so saving 好 on a new phone can't wipe the stage that it has on the old one. */
export const newCard = (subject: string, mode: Mode): Card => ({
  type: 'card',
  id: cardId(subject, mode),
  subjectId: subject,
  mode,
  stage: 0,
  dueAt: 0,
  lapses: 0,
  lastReviewedAt: null,
  updatedAt: 0,
});
