import { hanGlyphs, type Script } from '../text';
import type { Entry } from './entry';
import { fromEntryRecord, type EntryRecord } from './entry-record';
import { selectRanks, type Dictionary } from './open-dictionary';
import { commonRanks, unpackRanks } from './ranks';
import { EVERYDAY_RANK, spellingKey } from './schema';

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
  /** A GLOB that the bare letters of the word's pinyin must also match, with u for ü. */
  lettersGlob?: string;
  /** In characters. */
  leastLength?: number;
}

const BARE_LETTERS = [' ', '1', '2', '3', '4', '5', ',', '·'].reduce(
  (sql, sign) => `replace(${sql}, '${sign}', '')`,
  "replace(lower(pinyin), 'ü', 'u')",
);

const PATTERN_TEST = `
  length(simplified) >= ?1 AND (?4 IS NULL OR pinyin LIKE ?5)
  AND (lower(simplified) GLOB ?2 OR lower(traditional) GLOB ?2 OR simplified GLOB ?3)
  AND (?4 IS NULL OR ${BARE_LETTERS} GLOB ?4)`;

/** The words of two or more characters that have all these glyphs, in rank order. */
async function ranksWithGlyphs({ database }: Dictionary, glyphs: readonly string[]): Promise<number[]> {
  const lists = await database.all<{ ranks: string | null }>(
    'SELECT ranks FROM json_each(?) AS wanted LEFT JOIN glyph ON glyph.key = wanted.value',
    [JSON.stringify([...new Set(glyphs)])],
  );
  return commonRanks(lists.map(({ ranks }) => unpackRanks(ranks ?? '')));
}

/**
 * The commonest entries whose spelling, in either script or a mix, matches a pattern. A pattern without characters
 * has no index to use, so it looks only through the everyday words.
 */
export async function ranksMatching(dictionary: Dictionary, pattern: SpellingPattern, limit: number) {
  const { glob, lettersGlob = null, leastLength = 1 } = pattern;
  const simplify = (glyph: string) => dictionary.simplifiedGlyphs.get(glyph) ?? glyph;
  const glyphs = hanGlyphs(glob).map(simplify);
  // A lone 髮 must not bring up the words of 發, which share its simplified form.
  const mixedGlob = glyphs.length > 1 ? [...glob].map(simplify).join('') : null;
  // Stripping pinyin to its letters is slow, so a loose test on it as it is rules out most words first.
  const loosely = `%${(lettersGlob?.match(/[a-tv-z]/g) ?? []).join('%')}%`;
  const params = [leastLength, glob, mixedGlob, lettersGlob, loosely, limit];
  if (!glyphs.length) {
    const sql = `SELECT rank FROM entry WHERE rank <= ${EVERYDAY_RANK} AND ${PATTERN_TEST} ORDER BY rank LIMIT ?6`;
    return selectRanks(dictionary, sql, params);
  }
  const candidates = await ranksWithGlyphs(dictionary, glyphs);
  if (!candidates.length) return [];
  // CROSS JOIN keeps the candidates' order, so the walk stops at the limit.
  return selectRanks(
    dictionary,
    `SELECT rank FROM json_each(?7) AS word CROSS JOIN entry ON entry.rank = word.value WHERE ${PATTERN_TEST} LIMIT ?6`,
    [...params, JSON.stringify(candidates)],
  );
}

/** The commonest longer words that hold this text. */
export async function ranksContaining(dictionary: Dictionary, text: string, limit: number): Promise<number[]> {
  if (!hanGlyphs(text).length) return [];
  const literal = text.toLowerCase().replace(/[*?[]/g, '[$&]');
  return ranksMatching(dictionary, { glob: `*${literal}*`, leastLength: [...text].length + 1 }, limit);
}

const SPELLING_COLUMN: Record<Script, string> = {
  simplified: 'simplified',
  traditional: 'coalesce(traditional, simplified)',
};

/** The same in one script alone, among the words that have a syllable which matches a GLOB. */
export async function ranksWrittenWith(
  dictionary: Dictionary,
  { text, script, syllable }: { text: string; script: Script; syllable: string },
  limit: number,
): Promise<number[]> {
  const glyphs = hanGlyphs(spellingKey(text, dictionary.simplifiedGlyphs));
  return selectRanks(
    dictionary,
    `SELECT rank FROM json_each(?1) AS word CROSS JOIN entry ON entry.rank = word.value
     WHERE instr(${SPELLING_COLUMN[script]}, ?2) AND length(simplified) > length(?2)
     AND ' ' || lower(pinyin) || ' ' GLOB ?3 LIMIT ?4`,
    [JSON.stringify(await ranksWithGlyphs(dictionary, glyphs)), text, `* ${syllable} *`, limit],
  );
}
