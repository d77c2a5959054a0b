import { charactersOf, entriesSpelled, entryById, referredEntries, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import { usageOf, type WordUsage } from './word-usage';

/** By the letters of `Entry.wordClasses`. */
const WORD_CLASSES = {
  v: 'verb',
  a: 'adjective',
  n: 'noun',
  N: 'name',
  d: 'adverb',
  r: 'pronoun',
  m: 'number',
  q: 'measure word',
  p: 'preposition',
  c: 'conjunction',
  u: 'particle',
} as const;
export type WordClass = (typeof WORD_CLASSES)[keyof typeof WORD_CLASSES];

const CLASS_BY_LETTER = new Map<string, WordClass>(Object.entries(WORD_CLASSES));

/** All that the Word screen shows but its sentences and notes. */
export interface WordDetails {
  entry: Entry;
  /** The main one first. */
  classes: WordClass[];
  usage: WordUsage;
  /** Each with the reading that it has in the word. */
  characters: Entry[];
  otherReadings: Entry[];
  variantOf: Entry[];
  seeAlso: Entry[];
}

export async function wordDetails(pack: ContentPack, id: string): Promise<WordDetails | null> {
  const entry = await entryById(pack, id);
  if (!entry) return null;
  const [usage, spelledAlike, characters, variantOf, seeAlso] = await Promise.all([
    usageOf(pack, entry),
    entriesSpelled(pack, entry.simplified),
    referredEntries(pack, charactersOf(entry)),
    referredEntries(pack, entry.variantOf),
    referredEntries(pack, entry.seeAlso),
  ]);
  const classes = [...entry.wordClasses].flatMap((letter) => CLASS_BY_LETTER.get(letter) ?? []);
  return {
    entry,
    // The syllabus gives a separable verb no class.
    classes: usage.isSeparable && !classes.includes('verb') ? ['verb', ...classes] : classes,
    usage,
    characters,
    otherReadings: spelledAlike.filter((other) => other.pinyin !== entry.pinyin),
    variantOf,
    seeAlso,
  };
}
