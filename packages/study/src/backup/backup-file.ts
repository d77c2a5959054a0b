import * as z from 'zod/mini';
import { recordKey, studyRecordSchema, type StudyRecord } from '../records';

const FORMAT = 'mandarin-reading-study';
const VERSION = 1;

export const BACKUP_MAX_MB = 50;
const MAX_BYTES = BACKUP_MAX_MB * 1024 * 1024;

type BackupFault = 'tooLarge' | 'wrongFile' | 'newerFormat' | 'damaged';

export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    /** Of a damaged file: the first record that is not valid, counted from 1. */
    readonly recordNumber = 0,
  ) {
    super(`The file can't be imported: ${fault}${recordNumber ? ` at record ${recordNumber}` : ''}`);
  }
}

/** An export is these fields and `records`. */
export const exportHeader = (now: number) => ({
  format: FORMAT,
  version: VERSION,
  exportedAt: new Date(now).toISOString(),
});

/** The same records give the same text, in whatever order they were stored. */
export function writeBackup(records: readonly StudyRecord[], now: number): string {
  const keyed = records.map((record) => ({ key: recordKey(record), record }));
  keyed.sort((a, b) => (a.key < b.key ? -1 : 1));
  return JSON.stringify({ ...exportHeader(now), records: keyed.map(({ record }) => record) });
}

/** Whether a file of this text would be refused for its size. */
export const isTooLargeToImport = (text: string): boolean => new TextEncoder().encode(text).length > MAX_BYTES;

interface BackupSource {
  bytes: number;
  text(): Promise<string>;
}

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().check(z.gte(1)),
  records: z.optional(z.unknown()),
});

function parseJson(text: string): unknown {
  try {
    // A phone's file reader keeps a byte-order mark, which `trim` counts as white space.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError('wrongFile');
  }
}

/** All the records of an export, or a `BackupError`. */
export async function readBackup(file: BackupSource): Promise<StudyRecord[]> {
  if (file.bytes > MAX_BYTES) throw new BackupError('tooLarge');
  const { data } = headerSchema.safeParse(parseJson(await file.text()));
  if (data && data.version > VERSION) throw new BackupError('newerFormat');
  if (!Array.isArray(data?.records)) throw new BackupError('wrongFile');
  return data.records.map((item: unknown, index) => {
    const parsed = studyRecordSchema.safeParse(item);
    if (!parsed.success) throw new BackupError('damaged', index + 1);
    return parsed.data;
  });
}
