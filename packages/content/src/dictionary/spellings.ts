import { hanGlyphs } from '../text';
import type { Entry } from './entry';
import { selectRanks, type Dictionary } from './open-dictionary';
import { fromEntryRecord, spellingKey, type EntryRecord } from './schema';

export interface RankedEntry {
  rank: number;
  entry: Entry;
}

/** The entries that have the same key as any of these spellings, the commonest first. */
export async function entriesKeyedAs(dictionary: Dictionary, spellings: readonly string[]): Promise<RankedEntry[]> {
  const keys = spellings.map((spelling) => spellingKey(spelling, dictionary.simplifiedGlyphs));
  const records = await dictionary.database.all<EntryRecord>(
    `SELECT * FROM entry
     WHERE rank IN (SELECT rank FROM spelling WHERE key IN (SELECT value FROM json_each(?))) ORDER BY rank`,
    [JSON.stringify(keys)],
  );
  return records.map((record) => ({ rank: record.rank, entry: fromEntryRecord(record) }));
}

export interface SpellingPattern {
  /** Characters, with * for any run and ? for any one. */
  glob: string;
  /** A GLOB that the word's pinyin, in lower case and with u for ü, must also match. */
  pinyinGlob?: string;
  /** In characters. */
  leastLength?: number;
}

/** A pattern without characters has no index to use, so it looks through this many of the commonest entries. */
const UNANCHORED_REACH = 40_000;

const PATTERN_TEST = `
  length(simplified) >= ?5 AND (lower(simplified) GLOB ?1 OR lower(traditional) GLOB ?1 OR simplified GLOB ?2)
  AND (?3 IS NULL OR replace(lower(pinyin), 'ü', 'u') GLOB ?3)`;

/** The commonest entries whose spelling, in either script or a mix, matches a pattern. */
export function ranksMatching(dictionary: Dictionary, pattern: SpellingPattern, limit: number): Promise<number[]> {
  const { glob, pinyinGlob = null, leastLength = 1 } = pattern;
  const simplify = (glyph: string) => dictionary.simplifiedGlyphs.get(glyph) ?? glyph;
  const glyphs = hanGlyphs(glob).map(simplify);
  // A lone 髮 must not bring up the words of 發, which share its simplified form.
  const mixedGlob = glyphs.length > 1 ? [...glob].map(simplify).join('') : null;
  const test = [glob, mixedGlob, pinyinGlob, limit, leastLength];
  if (!glyphs.length) {
    const sql = `SELECT rank FROM entry WHERE rank <= ${UNANCHORED_REACH} AND ${PATTERN_TEST} ORDER BY rank LIMIT ?4`;
    return selectRanks(dictionary, sql, test);
  }
  // Walks the words of the pattern's rarest character. CROSS JOIN keeps their order, which is by rank.
  return selectRanks(
    dictionary,
    `SELECT rank FROM json_each((
       SELECT ranks FROM glyph WHERE key = (
         SELECT value FROM json_each(?6) AS wanted LEFT JOIN glyph ON glyph.key = wanted.value ORDER BY words LIMIT 1
       )
     )) AS word CROSS JOIN entry ON entry.rank = word.value
     WHERE ${PATTERN_TEST} LIMIT ?4`,
    [...test, JSON.stringify(glyphs)],
  );
}

/** The commonest longer words that hold this text. */
export async function ranksContaining(dictionary: Dictionary, text: string, limit: number): Promise<number[]> {
  if (!hanGlyphs(text).length) return [];
  const literal = text.toLowerCase().replace(/[*?[]/g, '[$&]');
  return ranksMatching(dictionary, { glob: `*${literal}*`, leastLength: [...text].length + 1 }, limit);
}
