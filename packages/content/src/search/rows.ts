import type { EnglishClass, Entry } from '../dictionary';
import { textOf, type GrammarPattern, type Phrase } from '../phrases';
import type { Sentence } from '../sentences';
import type { Highlight } from './excerpt';

/** The sense of an English word that a row translates. The rows of one sense share the object. */
export interface EnglishSense {
  wordClass: EnglishClass;
  /** Empty where the class says enough. */
  label: string;
}

export interface WordRow {
  type: 'word';
  entry: Entry;
  sense?: EnglishSense;
  /** When it is used, in both scripts as a note is. */
  note?: string;
  /** What it means in the sentence that was typed. */
  meaning?: string;
}

export interface PhraseRow {
  type: 'phrase';
  phrase: Phrase;
  sense?: EnglishSense;
}

export interface PatternRow {
  type: 'pattern';
  pattern: GrammarPattern;
}

export interface SentenceMatch {
  type: 'sentence';
  sentence: Sentence;
  /** The places of the tokens that were asked for, or that translate what was. */
  matchedTokens: number[];
  /** The same in its English. */
  highlight: Highlight;
}

export type ResultRow = WordRow | PhraseRow | PatternRow | SentenceMatch;

/** The Chinese of a row, simplified. */
export function textOfRow(row: ResultRow): string {
  switch (row.type) {
    case 'word':
      return row.entry.simplified;
    case 'phrase':
      return textOf(row.phrase.tokens);
    case 'pattern':
      return row.pattern.structure.simplified;
    case 'sentence':
      return row.sentence.id;
  }
}
