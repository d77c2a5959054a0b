import type { Entry } from '@mandarin/content/dictionary';
import { isName } from './commonness';
import { isWholeSense, type Closeness, type Occurrence } from './english-matches';
import type { Gloss } from './glosses';

/* Every part of a score is in powers of ten: a point is worth as much as being ten times commoner. */

const CLOSENESS: Record<Closeness, number> = { whole: 0, paraphrase: -0.3, inflected: -0.5, mention: -2.5, aside: -4 };
const USAGE: Record<Gloss['usage'], number> = { everyday: 0, restricted: -0.5, marginal: -1.5 };
const SOURCE: Record<Entry['source'], number> = { cedict: 0, wiktionary: -0.6, unihan: -1.2 };
/** By HSK level, 0 for none. */
const LEVEL = [0, 0.9, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4];
/** Beyond this, more uses come from grammar and not from the meaning that is asked for. */
const FREQUENCY_CEILING = 300_000;

export interface Evidence {
  entry: Entry;
  glossCount: number;
  /** Whether English mostly uses the term as a verb. */
  isMostlyVerb: boolean | undefined;
  /** In how many translated sentences the entry stands for the term. */
  translations: number;
}

/** How often the word is met, as a word by itself. */
function familiarity({ entry }: Evidence): number {
  const isBoundCharacter = entry.hskLevel === null && [...entry.simplified].length === 1;
  const frequency = Math.log10(Math.min(entry.frequency, FREQUENCY_CEILING) + 30);
  return 0.7 * frequency + LEVEL[entry.hskLevel ?? 0] + SOURCE[entry.source] + (isBoundCharacter ? -0.8 : 0);
}

/** How much of the word's meaning this gloss is: the first of a few, or the last of many. */
function prominence({ gloss, closeness }: Occurrence, { glossCount }: Evidence): number {
  const position = 1.1 * Math.log10(1 + gloss.senseIndex + 0.5 * gloss.index);
  const dilution = isWholeSense(closeness) ? 0 : 1.5 * Math.log10(gloss.words.length + gloss.asides.length / 2);
  return -position - 0.6 * Math.log10(glossCount) - dilution - (gloss.isNarrowed ? 0.2 : 0);
}

/** Whether the gloss uses the term as English mostly does: "book" is seldom a verb or a name. */
function agreement({ gloss }: Occurrence, { entry, isMostlyVerb }: Evidence): number {
  const differsInClass = isMostlyVerb !== undefined && isMostlyVerb !== (gloss.marker === 'to');
  return (differsInClass ? -0.4 : 0) + (gloss.isCapitalised && isName(entry) ? -0.3 : 0);
}

/** How well an entry translates a term, given one place where the term occurs in its senses. */
export const translationScore = (occurrence: Occurrence, evidence: Evidence): number =>
  CLOSENESS[occurrence.closeness] +
  USAGE[occurrence.gloss.usage] +
  familiarity(evidence) +
  prominence(occurrence, evidence) +
  agreement(occurrence, evidence) +
  Math.log10(1 + evidence.translations);
