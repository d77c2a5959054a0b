import type { Entry } from '@mandarin/content/dictionary';
import { FILLER_WORDS, LONGEST_TERM } from '@mandarin/content/search';
import type { EnglishData } from './english-data';
import { glossesOf, type Gloss } from './glosses';

/** How an English term occurs in a gloss, the closest first. The first three are whole senses. */
export type Closeness = 'whole' | 'paraphrase' | 'inflected' | 'mention' | 'aside';

export interface Occurrence {
  term: string;
  closeness: Closeness;
  gloss: Gloss;
}

export const isWholeSense = (closeness: Closeness): boolean => closeness !== 'mention' && closeness !== 'aside';

function occurrencesIn(gloss: Gloss, english: EnglishData): Occurrence[] {
  const { words, paraphrases, asides } = gloss;
  const mentioned = (all: string[]) =>
    all.filter((word) => !FILLER_WORDS.has(word)).flatMap((word) => [word, ...english.basesOf(word)]);
  // "noodle" should find "noodles", but "interest" is not "interesting".
  const singulars = words.length === 1 && words[0].endsWith('s') ? english.basesOf(words[0]) : [];
  const terms: [Closeness, readonly string[]][] = [
    ['whole', words.length ? [words.join(' ')] : []],
    ['paraphrase', paraphrases],
    ['inflected', singulars],
    ['mention', mentioned(words)],
    ['aside', mentioned(asides)],
  ];
  return terms.flatMap(([closeness, found]) =>
    found.filter((term) => term.split(' ').length <= LONGEST_TERM).map((term) => ({ term, closeness, gloss })),
  );
}

/** Every English term that should find an entry, with where it occurs. A term may occur several times. */
export function occurrencesOf(entry: Entry, english: EnglishData): { glossCount: number; occurrences: Occurrence[] } {
  const glosses = glossesOf(entry, english.usSpellings);
  return { glossCount: glosses.length, occurrences: glosses.flatMap((gloss) => occurrencesIn(gloss, english)) };
}
