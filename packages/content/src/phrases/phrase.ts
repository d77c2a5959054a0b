import type { Script, Spelling, Token } from '../text';

/** In order of trust. The last are mined from the translated sentences. */
export const PHRASE_ORIGINS = ['written', 'wiktionary', 'sentences'] as const;
export type PhraseOrigin = (typeof PHRASE_ORIGINS)[number];

/** Some words that are said together, with their English. */
export interface Phrase {
  tokens: Token[];
  english: string;
  /** When it is used, in both scripts as a note is. */
  note?: string;
  origin?: PhraseOrigin;
}

export interface GrammarPattern {
  /** Chinese words with gaps or placeholders: "太…了", "连 O 也/都 V". */
  structure: Spelling;
  meaning: string;
  example: Phrase;
}

export const textOf = (tokens: readonly Spelling[], script: Script = 'simplified'): string =>
  tokens.map((token) => token[script]).join('');
