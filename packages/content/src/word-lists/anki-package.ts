import { unzipSync } from 'fflate/browser';
import { Decompress } from 'fzstd';
import type { ContentDatabase } from '../pack';
import { checkRowCount, checkSize, WordListError } from './limits';
import type { Pace } from './pace';
import type { RowProgress, TableRow } from './types';

/** Opens a SQLite file in memory for as long as `read` takes. */
export type WithDatabase = <Result>(
  bytes: Uint8Array,
  read: (database: ContentDatabase) => Promise<Result>,
) => Promise<Result>;

/** The newest first. Beside a newer one, the last is a stub that tells old versions of Anki to update. */
const COLLECTIONS = ['collection.anki21b', 'collection.anki21', 'collection.anki2'];
const ZSTD_CHUNK_BYTES = 32_768;
const NOTES_PER_QUERY = 1000;
const DAY_MS = 86_400_000;
const [NEW_CARD, REVIEW_CARD] = [0, 2];
const SEPARATOR = '\u001f';

async function unzstd(packed: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const stream = new Decompress((chunk) => {
    checkSize((size += chunk.length));
    chunks.push(chunk);
  });
  for (let start = 0; start < packed.length; start += ZSTD_CHUNK_BYTES) {
    stream.push(packed.subarray(start, start + ZSTD_CHUNK_BYTES), start + ZSTD_CHUNK_BYTES >= packed.length);
    await pace();
  }
  const whole = new Uint8Array(size);
  chunks.reduce((offset, chunk) => (whole.set(chunk, offset), offset + chunk.length), 0);
  return whole;
}

/** Nothing else in the archive is unpacked. */
async function collectionIn(archive: Uint8Array, pace: Pace): Promise<Uint8Array> {
  const sizes = new Map<string, number>();
  unzipSync(archive, { filter: ({ name, originalSize }) => !sizes.set(name, originalSize) });
  const wanted = COLLECTIONS.find((name) => sizes.has(name));
  if (!wanted) throw new WordListError('archiveWithoutAnkiDeck');
  checkSize(sizes.get(wanted) ?? 0);
  const stored = unzipSync(archive, { filter: ({ name }) => name === wanted })[wanted];
  const collection = wanted === COLLECTIONS[0] ? await unzstd(stored, pace) : stored;
  // These two bytes of the header ask for a write-ahead log, which a database in memory can't have.
  return collection.fill(1, 18, 20);
}

async function deckNames(database: ContentDatabase, oldDecks: string): Promise<Map<string, string>> {
  const [hasTable] = await database.all("SELECT 1 FROM sqlite_master WHERE name = 'decks'");
  // The index on names needs a collation that only Anki has.
  const decks = await (hasTable
    ? database.all<Deck>('SELECT CAST(id AS TEXT) AS id, name FROM decks NOT INDEXED')
    : database.all<Deck>("SELECT key AS id, json_extract(value, '$.name') AS name FROM json_each(?)", [oldDecks]));
  return new Map(decks.map(({ id, name }) => [id, name.replaceAll('::', '/').replaceAll(SEPARATOR, '/')]));
}

interface Deck {
  id: string;
  name: string;
}

interface Card {
  note: string;
  deck: string;
  type: number;
  /** In days. */
  ivl: number;
  /** For a review card, in days since the collection was made. */
  due: number;
}

// Ids are read as text because they pass 32 bits. A card in a filtered deck keeps its own deck and day in odid and odue.
const CARDS = `SELECT CAST(nid AS TEXT) AS note, CAST(iif(odid, odid, did) AS TEXT) AS deck, type,
  max(ivl) AS ivl, iif(odid, odue, due) AS due FROM cards GROUP BY nid`;
const NOTES =
  'SELECT CAST(id AS TEXT) AS note, CAST(mid AS TEXT) AS kind, flds FROM notes ORDER BY id LIMIT ? OFFSET ?';

function progressOf({ type, ivl, due }: Card, createdAt: number): RowProgress | undefined {
  if (type === NEW_CARD) return undefined;
  // A card that is being learned, or learned again, starts over and is due.
  return type === REVIEW_CARD ? { interval: ivl * DAY_MS, dueAt: createdAt + due * DAY_MS } : { interval: 0, dueAt: 0 };
}

async function notesIn(database: ContentDatabase, pace: Pace): Promise<TableRow[]> {
  const [{ count }] = await database.all<{ count: number }>('SELECT count(*) AS count FROM notes');
  checkRowCount(count);
  const [{ crt, decks }] = await database.all<{ crt: number; decks: string }>('SELECT crt, decks FROM col');
  const names = await deckNames(database, decks);
  const cards = new Map((await database.all<Card>(CARDS)).map((card) => [card.note, card]));
  const rows: TableRow[] = [];
  for (let offset = 0; offset < count; offset += NOTES_PER_QUERY) {
    const notes = await database.all<Record<'note' | 'kind' | 'flds', string>>(NOTES, [NOTES_PER_QUERY, offset]);
    for (const { note, kind, flds } of notes) {
      const card = cards.get(note);
      const deck = card && names.get(card.deck);
      const progress = card && progressOf(card, crt * 1000);
      rows.push({ line: rows.length + 1, kind, groups: deck ? [deck] : [], progress, cells: flds.split(SEPARATOR) });
    }
    await pace();
  }
  return rows;
}

/** A row for each note, with the deck and the progress of its best-known card. */
export async function ankiRows(archive: Uint8Array, withDatabase: WithDatabase, pace: Pace): Promise<TableRow[]> {
  try {
    return await withDatabase(await collectionIn(archive, pace), (database) => notesIn(database, pace));
  } catch (error) {
    throw error instanceof WordListError ? error : new WordListError('damaged');
  }
}
