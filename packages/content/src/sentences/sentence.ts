import type { Token } from '../text';

/** Those of conversation and daily life. */
const EVERYDAY_CORPORA = [
  'tatoeba-manythings',
  'tatoeba-challenge',
  'tatoeba-2025',
  'wiktionary-examples',
  'xcopa',
  'xstorycloze',
  'jec',
] as const;

/** In order of trust: where two have the same sentence, the earlier one's translation is kept. */
export const SENTENCE_CORPORA = [
  ...EVERYDAY_CORPORA,
  'flores',
  'ntrex',
  'ud-pud',
  'wmt24pp',
  'tico-19',
  'covost',
] as const;
export type SentenceCorpus = (typeof SENTENCE_CORPORA)[number];

/** A corpus, or the model-written sentences of this app's own passages and notes. */
export const SENTENCE_ORIGINS = [...SENTENCE_CORPORA, 'written'] as const;
export type SentenceOrigin = (typeof SENTENCE_ORIGINS)[number];

export const isEverydayCorpus = (corpus: SentenceCorpus): boolean => EVERYDAY_CORPORA.some((name) => name === corpus);

export interface Sentence {
  /** Its simplified text, which outlives a rebuild. */
  id: string;
  tokens: Token[];
  translation: string;
  /** That of its hardest character, and 9 if one is untaught. */
  level: number;
  source: 'news' | 'community';
  corpus: SentenceOrigin;
  /** Its number at Tatoeba, and who wrote it there, as far as they are known. */
  tatoeba: { id: number; author: string | null } | null;
}
