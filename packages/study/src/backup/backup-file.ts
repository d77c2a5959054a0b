import * as z from 'zod/mini';
import { chunksOf, eachBatch, RECORDS_PER_BATCH } from '../batches';
import { anyRecordSchema, type AnyRecord } from '../records';
import { OWN_TEXT_TYPE, ownTextSchema, type OwnText } from '../texts';
import { readFormat1, RECORD_FORMAT, upgradeRecords } from '../upgrade';

const FORMAT = 'mandarin-reading-study';

/** As long a text as JavaScript can hold, and so more than any export. */
export const BACKUP_MAX_MB = 512;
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

/** An export is JSON with one record a line, so that it can be read a few lines at a time. */
export const EXPORT_SEPARATOR = ',\n';
export const EXPORT_CLOSING = '\n]}';
const RECORDS_OPENING = '"records":[';

/** All that comes before the first record. */
export function exportOpening(now: number, otherFields: object = {}): string {
  const header = { format: FORMAT, version: RECORD_FORMAT, exportedAt: new Date(now).toISOString(), ...otherFields };
  return `${JSON.stringify(header).slice(0, -1)},${RECORDS_OPENING}\n`;
}

export async function writeBackup(
  records: readonly AnyRecord[],
  now: number,
  texts: readonly OwnText[] = [],
): Promise<string> {
  const pieces: string[] = [];
  await eachBatch(chunksOf(records, RECORDS_PER_BATCH), (batch) =>
    pieces.push(batch.map((record) => JSON.stringify(record)).join(EXPORT_SEPARATOR)),
  );
  await eachBatch(chunksOf(texts, 1), ([text]) => pieces.push(JSON.stringify(text)));
  return exportOpening(now) + pieces.join(EXPORT_SEPARATOR) + EXPORT_CLOSING;
}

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
    return JSON.parse(text);
  } catch {
    throw new BackupError('wrongFile');
  }
}

const CHARACTERS_PER_BATCH = 300_000;

/** Found only between two records. Version 1 was all on one line, but had no objects inside its records. */
const boundaryOf = (version: number) => (version === 1 ? '},{"type":"' : `}${EXPORT_SEPARATOR}{"`);

function* inBatches(list: string, boundary: string): Generator<unknown[]> {
  for (let start = 0; start < list.length;) {
    const cut = list.indexOf(boundary, start + CHARACTERS_PER_BATCH);
    const end = cut < 0 ? list.length : cut + '}'.length;
    yield [parseJson(`[${list.slice(start, end)}]`)].flat();
    start = end + ','.length;
  }
}

/** Only a file that an editor has laid out anew is parsed in one go. */
function openExport(text: string): { version: number; batches: Iterable<unknown[]> } {
  const closing = EXPORT_CLOSING.trim();
  const opening = text.endsWith(closing) ? text.indexOf(RECORDS_OPENING) : -1;
  const start = opening + RECORDS_OPENING.length;
  const { data } = headerSchema.safeParse(parseJson(opening < 0 ? text : text.slice(0, start) + closing));
  if (data && data.version > RECORD_FORMAT) throw new BackupError('newerFormat');
  if (!Array.isArray(data?.records)) throw new BackupError('wrongFile');
  const batches =
    opening < 0
      ? chunksOf(data.records, RECORDS_PER_BATCH)
      : inBatches(text.slice(start, -closing.length), boundaryOf(data.version));
  return { version: data.version, batches };
}

async function readAll<Item>(batches: Iterable<unknown[]>, read: (value: unknown) => Item | null | undefined) {
  const items: Item[] = [];
  await eachBatch(batches, (batch) => {
    for (const value of batch) {
      const item = read(value);
      if (!item) throw new BackupError('damaged', items.length + 1);
      items.push(item);
    }
  });
  return items;
}

function readItem(value: unknown): AnyRecord | OwnText | undefined {
  const isText = typeof value === 'object' && value !== null && 'type' in value && value.type === OWN_TEXT_TYPE;
  return (isText ? ownTextSchema : anyRecordSchema).safeParse(value).data;
}

const isOwnText = (item: AnyRecord | OwnText): item is OwnText => item.type === OWN_TEXT_TYPE;

/**
 * All the records of an export, in the present format, or a `BackupError`. A file signs nobody in or out. The learner's
 * own texts go to `onTexts` alone, since any record would be synced.
 */
export async function readBackup(file: BackupSource, onTexts?: (texts: OwnText[]) => void): Promise<AnyRecord[]> {
  if (file.bytes > MAX_BYTES) throw new BackupError('tooLarge');
  // A phone's file reader keeps a byte-order mark, which `trim` counts as white space.
  const { version, batches } = openExport((await file.text()).trim());
  const items: (AnyRecord | OwnText)[] =
    version < RECORD_FORMAT ? upgradeRecords(await readAll(batches, readFormat1)) : await readAll(batches, readItem);
  onTexts?.(items.filter(isOwnText));
  return items.filter(({ type, id }) => type !== OWN_TEXT_TYPE && !(type === 'setting' && id === 'accountId'));
}
