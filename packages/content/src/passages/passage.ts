import type { GlossedToken, Meanings } from '../senses';
import type { Spelling, Token } from '../text';

export const TIERS = [1, 2, 3, 4, 5] as const;
export type Tier = (typeof TIERS)[number];

export const TOPICS = [
  'animals',
  'arts',
  'culture',
  'everyday',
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
  /** For true beginners: see `STARTER_RULE`. */
  isStarter: boolean;
  /** Each of its sentences is one speaker's turn. */
  isDialogue: boolean;
  /** Its place, from 1, among passages that continue each other. They follow each other in the library. */
  series: { part: number; parts: number } | null;
}

/** The tokens from `start` up to, but not including, `end`. */
export interface TranslatedSentence {
  start: number;
  end: number;
  english: string;
}

export interface Passage extends PassageSummary {
  titleTokens: GlossedToken[];
  tokens: GlossedToken[];
  /** Covers all the tokens, or is empty where there is no translation. */
  translations: TranslatedSentence[];
  /** They travel with the passage, so that a tap never waits for the dictionary. */
  meanings: Meanings;
  /** The Wikipedia article that it is taken from; null for a model-written passage. */
  sourceUrl: string | null;
}

/** A passage as it is stored. The device works out its meanings, but for those that its author fixed. */
export interface StoredPassage extends Omit<Passage, 'titleTokens' | 'tokens' | 'meanings'> {
  titleTokens: Token[];
  tokens: Token[];
  /** By place among the title's tokens and then the text's. */
  fixedMeanings: [at: number, meaning: string][];
}

export const CATALOGUE_PART = 'passages';
/** The part that holds the text of one tier. */
export const tierPart = (tier: Tier): string => `passages-${tier}`;
