export const DICTIONARY_PART = 'dictionary';

/** The entries up to this rank are everyday words: about the HSK lists and as many more. */
export const EVERYDAY_RANK = 16_000;

export const isEveryday = (rank: number | undefined): boolean => rank !== undefined && rank <= EVERYDAY_RANK;

/*
 * An entry's rank is its place among all entries, the commonest first, and is what every index holds. So "best first"
 * is an index's own order, and a query can stop after one page. Lists of ranks are packed as in ranks.ts.
 * Large pages hold those lists with a megabyte less slack.
 */
export const DICTIONARY_SCHEMA = `
  PRAGMA page_size = 16384;
  CREATE TABLE entry (
    rank INTEGER PRIMARY KEY, simplified TEXT, traditional TEXT, pinyin TEXT, senses TEXT,
    level INTEGER, frequency INTEGER, source INTEGER, classes TEXT, extras TEXT
  );
  CREATE TABLE spelling (key TEXT, rank INTEGER, PRIMARY KEY (key, rank)) WITHOUT ROWID;
  CREATE TABLE glyph (key TEXT PRIMARY KEY, ranks TEXT) WITHOUT ROWID;
  CREATE TABLE reading (
    letters TEXT, shape TEXT, rank INTEGER, handicap INTEGER, PRIMARY KEY (letters, shape, rank, handicap)
  ) WITHOUT ROWID;
  CREATE INDEX everyday_reading ON reading (letters) WHERE rank <= ${EVERYDAY_RANK};
  CREATE TABLE initials (key TEXT PRIMARY KEY, ranks TEXT) WITHOUT ROWID;
  CREATE TABLE english (term TEXT PRIMARY KEY, place INTEGER, senses TEXT, mentions TEXT, written TEXT) WITHOUT ROWID;
  CREATE INDEX everyday_english ON english (term, place) WHERE place <= ${EVERYDAY_RANK};
  CREATE TABLE skeleton (key TEXT PRIMARY KEY, terms TEXT) WITHOUT ROWID;
  CREATE TABLE regional_lead (region TEXT PRIMARY KEY, json TEXT);
  CREATE TABLE word_list (name TEXT PRIMARY KEY, json TEXT)`;

/** The `handicap` of Taiwan's readings and of no others, so that a search with Taiwan usage can lift it. */
export const TAIWAN_READING_HANDICAP = 21;

/** What puts one side's words first for English. Ranks are packed, and English is as `leadKey` gives it. */
export interface RegionalLeads {
  first: [english: string, ranks: string][];
  /** Words that go just before one of the other side's: for any English, or only for some. */
  before: [rank: number, ranks: string, english?: string[]][];
}

/** The small tables that stay in memory, by their names in `word_list`. */
export interface WordLists {
  /** Each traditional glyph with its usual simplified one. */
  simplifiedGlyphs: [string, string][];
  /** Each British spelling with the US one, which the index uses. */
  usSpellings: [string, string][];
  /** Each irregular English form with its base forms. */
  irregularForms: [string, readonly string[]][];
}

/** One key for a word in either script, or in a mix of both: 學习 and 学习 are 学习. Punctuation and case are dropped. */
export const spellingKey = (text: string, simplifiedGlyphs: ReadonlyMap<string, string>): string =>
  (text.toLowerCase().match(/[\p{L}\p{N}]/gu) ?? []).map((glyph) => simplifiedGlyphs.get(glyph) ?? glyph).join('');
