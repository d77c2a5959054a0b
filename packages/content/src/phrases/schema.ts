import { unpackTokens } from '../annotate';
import { PHRASE_ORIGINS, type GrammarPattern, type Phrase } from './phrase';

export const PHRASES_PART = 'phrases';

/*
 * A phrase's id is its place among all, the most trusted first. `holder` lists, packed as ranks are, the phrases that
 * have an English stem or a simplified word.
 */
export const PHRASES_SCHEMA = `
  CREATE TABLE phrase (
    id INTEGER PRIMARY KEY, key TEXT, letters TEXT, tokens TEXT, english TEXT, note TEXT, origin INTEGER,
    wordings TEXT, related TEXT
  );
  CREATE INDEX phrase_key ON phrase (key);
  CREATE INDEX phrase_letters ON phrase (letters) WHERE letters IS NOT NULL;
  CREATE TABLE holder (key TEXT PRIMARY KEY, ids TEXT) WITHOUT ROWID;
  CREATE TABLE pattern (simplified TEXT, traditional TEXT, meaning TEXT, wordings TEXT, tokens TEXT, english TEXT)`;

export interface PhraseRecord {
  id: number;
  /** Its simplified text as `spellingKey` gives it. */
  key: string;
  /** Of its pinyin. Only a written phrase has them. */
  letters: string | null;
  tokens: string;
  english: string;
  note: string | null;
  origin: number;
  /** The stems of each way to say it in English, a line each. */
  wordings: string;
  /** The stems of its words' first senses that no wording has. */
  related: string;
}

export interface PatternRecord {
  simplified: string;
  traditional: string;
  meaning: string;
  wordings: string;
  /** Of its example. */
  tokens: string;
  english: string;
}

export const packWordings = (wordings: readonly (readonly string[])[]): string =>
  [...new Set(wordings.map((stems) => stems.join(' ')))].join('\n');

export const unpackWordings = (packed: string): string[][] => packed.split('\n').map((line) => line.split(' '));

export const fromPhraseRecord = ({ tokens, english, note, origin }: PhraseRecord): Phrase => ({
  tokens: unpackTokens(tokens),
  english,
  note: note ?? undefined,
  origin: PHRASE_ORIGINS[origin],
});

export const fromPatternRecord = (record: PatternRecord): GrammarPattern => ({
  structure: { simplified: record.simplified, traditional: record.traditional },
  meaning: record.meaning,
  example: { tokens: unpackTokens(record.tokens), english: record.english },
});

export const SENTENCE_INDEX_PART = 'sentence-index';

/*
 * Covers every level, so that a search can tell how many more sentences a download holds. Sentences are numbered by
 * level and then by rank, and `holder` is as above, in rising order.
 */
export const SENTENCE_INDEX_SCHEMA = `
  PRAGMA page_size = 16384;
  CREATE TABLE holder (key TEXT PRIMARY KEY, ids TEXT) WITHOUT ROWID;
  CREATE TABLE level (level INTEGER PRIMARY KEY, first INTEGER, count INTEGER)`;
