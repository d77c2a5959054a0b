import { zipSync } from 'fflate';
import { writeDatabase } from '../sqlite';

export interface SampleNote {
  fields: string[];
  noteType?: number;
  deck?: string;
  /** Left out for a new card. */
  review?: { intervalDays: number; dueInDays: number };
}

const DAY_SECONDS = 86_400;
const AGE_DAYS = 1000;
const FIRST_ID = 1_700_000_000_000;
const ZSTD_BLOCK_BYTES = 65_536;

const TABLES = `CREATE TABLE col (crt INTEGER, decks TEXT);
  CREATE TABLE notes (id INTEGER PRIMARY KEY, mid INTEGER, flds TEXT);
  CREATE TABLE cards (nid INTEGER, did INTEGER, type INTEGER, ivl INTEGER, due INTEGER, odid INTEGER, odue INTEGER)`;
// Padded to the length of the collation that replaces it.
const NEWER_TABLES = `${TABLES}; CREATE TABLE decks (id INTEGER PRIMARY KEY, name TEXT COLLATE NOCASE , common BLOB);
  CREATE UNIQUE INDEX idx_decks_name ON decks (name)`;

async function collection(notes: readonly SampleNote[], isNewer: boolean): Promise<Uint8Array> {
  const decks = [...new Set(notes.map(({ deck = 'Default' }) => deck))];
  const decksById = Object.fromEntries(decks.map((name, index) => [FIRST_ID + index, { name }]));
  const bytes = await writeDatabase(isNewer ? NEWER_TABLES : TABLES, {
    col: [[Math.floor(Date.now() / 1000) - AGE_DAYS * DAY_SECONDS, isNewer ? '' : JSON.stringify(decksById)]],
    notes: notes.map(({ fields, noteType = 1 }, index) => [FIRST_ID + index, noteType, fields.join('\u001f')]),
    cards: notes.map(({ deck = 'Default', review }, index) => {
      const schedule = review ? [2, review.intervalDays, AGE_DAYS + review.dueInDays] : [0, 0, index];
      return [FIRST_ID + index, FIRST_ID + decks.indexOf(deck), ...schedule, 0, 0];
    }),
    ...(isNewer && { decks: decks.map((name, index) => [FIRST_ID + index, name.replaceAll('::', '\u001f'), null]) }),
  });
  // Anki's own files name a collation that only it has, and may be in write-ahead mode.
  const asAnkiSaves = Buffer.from(bytes).toString('latin1').replace('COLLATE NOCASE ', 'COLLATE unicase');
  return Buffer.from(asAnkiSaves, 'latin1').fill(2, 18, 20);
}

/** A zstd frame whose blocks are stored as they are. */
function zstdFrame(bytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd, 0, 0x38)];
  for (let start = 0; start < bytes.length; start += ZSTD_BLOCK_BYTES) {
    const block = bytes.subarray(start, start + ZSTD_BLOCK_BYTES);
    const header = (block.length << 3) | Number(start + block.length === bytes.length);
    parts.push(Uint8Array.of(header, header >> 8, header >> 16), block);
  }
  return Buffer.concat(parts);
}

/** An Anki package for tests and benchmarks, with only the columns that an import reads. */
export async function sampleDeck(
  notes: readonly SampleNote[],
  version: 'anki2' | 'anki21' | 'anki21b' = 'anki21b',
): Promise<Uint8Array> {
  const stub = await collection([{ fields: ['Please update to the latest Anki version'] }], false);
  const real = await collection(notes, version === 'anki21b');
  return zipSync({
    'collection.anki2': stub,
    [`collection.${version}`]: version === 'anki21b' ? zstdFrame(real) : real,
    0: Uint8Array.of(1, 2, 3),
  });
}
