// What the model knows of a spelling without asking the dictionary, packed into 16 bits.
import type { AnnotatorModel } from './model';
import { mix, store, valueIn } from './table';
import type { Unit } from './units';

/** In units. Longer entries are sayings and titles, which read better word by word. */
export const LONGEST_WORD = 8;

/** Words of the dictionary, on an HSK list or not; then names and compounds that only the frequency list has. */
const LISTINGS = ['taught', 'word', 'name', 'compound'] as const;
/** None, the letters of `Entry.wordClasses`, then Latin letters and punctuation. */
const CLASSES = '-vandrmqpcuNxw';
const LEVELS_PER_NAT = 3;
const HIGHEST_LEVEL = 63;
/** Uses per billion words that are granted to a word never seen, so that it still beats two rare characters. */
const UNSEEN_FREQUENCY = 12;
const LOG_BILLION = Math.log(1e9);

export interface SpellingFacts {
  listing: (typeof LISTINGS)[number];
  /** Uses per billion words. */
  frequency: number;
  wordClasses: string;
}

export function packFacts({ listing, frequency, wordClasses }: SpellingFacts): number {
  const level = Math.min(HIGHEST_LEVEL, Math.round(LEVELS_PER_NAT * Math.log(frequency + UNSEEN_FREQUENCY)));
  const classAt = (at: number) => Math.max(0, CLASSES.indexOf(wordClasses[at] ?? '-'));
  return level | (LISTINGS.indexOf(listing) << 6) | (classAt(0) << 8) | (classAt(1) << 12);
}

export const listingOf = (facts: number): SpellingFacts['listing'] | null =>
  facts === 0 ? null : LISTINGS[(facts >> 6) & 3];
export const isInDictionary = (facts: number): boolean => facts !== 0 && (facts & 0x80) === 0;
export const logProbabilityOf = (facts: number): number => (facts & HIGHEST_LEVEL) / LEVELS_PER_NAT - LOG_BILLION;
/** Its listing and its rough frequency, as one small number. */
export const standingOf = (facts: number): number => facts & 0xfc;
export const mainClassOf = (facts: number): number => (facts >> 8) & 15;
export const bothClassesOf = (facts: number): number => (facts >> 8) & 255;
export const classNamed = (letter: string): number => CLASSES.indexOf(letter);

/** A spelling is found by two hashes of its units, since one alone would now and then see a word that isn't there. */
export const extendKey = (key: number, { code }: Unit): number => mix(key + 1, code);
export const extendCheck = (check: number, { code }: Unit): number => (check * 65_599 + code) | 0;

export const factsOf = ({ spellings }: AnnotatorModel, units: readonly Unit[]): number =>
  valueIn(spellings, units.reduce(extendKey, 0), units.reduce(extendCheck, 0));

export const storeFacts = ({ spellings }: AnnotatorModel, units: readonly Unit[], facts: number): void =>
  store(spellings, units.reduce(extendKey, 0), units.reduce(extendCheck, 0), facts);
