import type { Spelling, Token } from '../text';
import type { Meanings } from './look-up';

export const TIERS = [1, 2, 3, 4, 5] as const;
export type Tier = (typeof TIERS)[number];

export const TOPICS = [
  'animals',
  'arts',
  'culture',
  'food',
  'health',
  'history',
  'language',
  'nature',
  'people',
  'places',
  'science',
  'society',
  'sports',
  'technology',
  'transport',
] as const;
export type Topic = (typeof TOPICS)[number];

/** What the library shows of a passage before it is opened. */
export interface PassageSummary {
  /** Made from its source, so it outlives a rebuild. */
  id: string;
  tier: Tier;
  topic: Topic;
  title: Spelling;
  /** Only model-written passages have one. */
  englishTitle: string | null;
  /** Its first words. */
  opening: Spelling;
  /** Chinese characters, without punctuation, digits and letters. */
  characterCount: number;
}

/** The tokens from `start` up to, but not including, `end`. */
export interface TranslatedSentence {
  start: number;
  end: number;
  english: string;
}

export interface Passage extends PassageSummary {
  titleTokens: Token[];
  tokens: Token[];
  /** Covers all the tokens, or is empty where there is no translation. */
  translations: TranslatedSentence[];
  meanings: Meanings;
  /** The Wikipedia article that it is taken from; null for a model-written passage. */
  sourceUrl: string | null;
}

export const CATALOGUE_PART = 'passages';
/** The part that holds the text of one tier. */
export const tierPart = (tier: Tier): string => `passages-${tier}`;
