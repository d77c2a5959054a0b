import type { Entry } from '../dictionary/entry';

/** What the annotator needs of a dictionary entry. */
export type Word = Pick<Entry, 'id' | 'simplified' | 'traditional' | 'pinyin' | 'frequency' | 'wordClasses'>;

/**
 * The words spelled so in either script, the commonest first. It may answer `undefined` instead of an empty list
 * when no word even starts so, which saves trying longer spellings.
 */
export type WordLookup = (spelling: string) => readonly Word[] | undefined;

/** A stretch of the text on its way to becoming a token. */
export interface Piece {
  /** As the text has it. */
  written: string;
  /** The words that it may be, the likeliest first. Empty for punctuation, digits, letters and unknown glyphs. */
  candidates: readonly Word[];
  /** The candidate chosen so far. */
  word: Word | null;
}

export const simplifiedOf = (piece: Piece): string => piece.word?.simplified ?? piece.written;

export const isProperNoun = (word: Word): boolean => /^[A-Z]/.test(word.pinyin);
