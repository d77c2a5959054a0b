import { packTokens, unpackTokens } from '../annotate';
import type { SqlValue } from '../pack';
import { SENTENCE_ORIGINS, type Sentence } from './sentence';

export const sentencesPart = (level: number): string => `sentences-${level}`;
/** Bundled, so that a learner can be told which download holds more. */
export const SENTENCE_LEVELS_PART = 'sentence-levels';

/*
 * A `word` is simplified and may be one character; its `form` is the traditional spelling, or empty where that is
 * the same. A sentence's rank is its place in its level, the most useful first.
 */
export const SENTENCES_SCHEMA = `
  CREATE TABLE sentence (
    rank INTEGER PRIMARY KEY, tokens TEXT, translation TEXT, corpus INTEGER, isNews INTEGER, tatoebaId INTEGER, author TEXT
  );
  CREATE TABLE usage (word TEXT, form TEXT, pinyin TEXT, places BLOB, PRIMARY KEY (word, form, pinyin)) WITHOUT ROWID`;

/** `levels` has bit n set when level n has a sentence with that word. */
export const SENTENCE_LEVELS_SCHEMA =
  'CREATE TABLE usage (word TEXT, form TEXT, pinyin TEXT, levels INTEGER, PRIMARY KEY (word, form, pinyin)) WITHOUT ROWID';

export interface SentenceRow {
  rank: number;
  tokens: string;
  translation: string;
  corpus: number;
  isNews: number;
  tatoebaId: number | null;
  author: string | null;
}

export const packSentence = ({ tokens, translation, corpus, source, tatoeba }: Sentence, rank: number): SqlValue[] => [
  rank,
  packTokens(tokens),
  translation,
  SENTENCE_ORIGINS.indexOf(corpus),
  Number(source === 'news'),
  tatoeba?.id ?? null,
  tatoeba?.author ?? null,
];

export function unpackSentence(row: SentenceRow, level: number): Sentence {
  const tokens = unpackTokens(row.tokens);
  return {
    id: tokens.map((token) => token.simplified).join(''),
    tokens,
    translation: row.translation,
    level,
    source: row.isNews ? 'news' : 'community',
    corpus: SENTENCE_ORIGINS[row.corpus],
    tatoeba: row.tatoebaId === null ? null : { id: row.tatoebaId, author: row.author },
  };
}

/** A sentence in the list of a word. Lists of one word merge by `order`, the lowest first. */
export interface ListedSentence {
  rank: number;
  /** From 0 to 255. */
  order: number;
}

const PLACE_BYTES = 3;
export const MOST_SENTENCES_IN_LEVEL = 2 ** 16;

export const packPlaces = (places: readonly ListedSentence[]): Uint8Array =>
  Uint8Array.from(places.flatMap(({ rank, order }) => [order, rank >> 8, rank & 0xff]));

/** The first `most` places of a list. */
export const unpackPlaces = (bytes: Uint8Array, most: number): ListedSentence[] =>
  Array.from({ length: Math.min(most, bytes.length / PLACE_BYTES) }, (_, index) => {
    const at = index * PLACE_BYTES;
    return { order: bytes[at], rank: (bytes[at + 1] << 8) | bytes[at + 2] };
  });
