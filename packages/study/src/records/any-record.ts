import * as z from 'zod/mini';
import { versioned } from './fields';
import { recordId, studyRecordSchema, type RecordOf, type RecordType, type StudyRecord } from './schemas';

/** Three times the largest record of this version. */
const MAX_RECORD_CHARACTERS = 20_000;

const envelopeSchema = z.object({
  type: z.string().check(z.regex(/^[A-Za-z]\w{0,39}$/)),
  id: recordId,
  ...versioned,
  updatedAt: z.optional(versioned.updatedAt),
});

/** A record of this version or of a later one. Types and fields that this version doesn't know are kept and passed on. */
export type AnyRecord = z.infer<typeof envelopeSchema>;

const KNOWN_TYPES = new Set<unknown>(studyRecordSchema.def.options.flatMap(({ shape }) => shape.type.def.values));

export const isOfType = <Type extends RecordType>(record: AnyRecord, type: Type): record is RecordOf<Type> =>
  record.type === type;

export const isKnown = (record: AnyRecord): record is StudyRecord => KNOWN_TYPES.has(record.type);

/** Compiling the schema takes as long as checking about this many records without it. */
const CHECKS_BEFORE_COMPILING = 500;
let knownSchema = studyRecordSchema;
let checks = 0;

function schemaFor(value: unknown) {
  if (++checks === CHECKS_BEFORE_COMPILING) knownSchema = z.compile(studyRecordSchema);
  const type = typeof value === 'object' && value !== null && 'type' in value && value.type;
  return KNOWN_TYPES.has(type) ? knownSchema : envelopeSchema;
}

const issueOf = (value: unknown) => schemaFor(value).safeParse(value).error?.issues[0];

/** Checks without copying, since a parsed copy would lack the fields that this version doesn't know. */
export const isRecord = (value: unknown): value is AnyRecord => z.validate(schemaFor(value), value);

function isOfSaneSize(value: unknown): boolean {
  try {
    return JSON.stringify(value).length <= MAX_RECORD_CHARACTERS;
  } catch {
    // Nested too deeply to be written out.
    return false;
  }
}

/** A record that comes from outside: a request or a file. */
export const anyRecordSchema = z.custom<AnyRecord>().check(({ value, issues }) => {
  const tooLarge = { path: [], message: `A record holds at most ${MAX_RECORD_CHARACTERS} characters` };
  const issue = issueOf(value) ?? (isOfSaneSize(value) ? undefined : tooLarge);
  if (issue) issues.push({ code: 'custom', input: value, path: issue.path, message: issue.message });
});
