import { LONGEST_TERM } from '@mandarin/content/search';
import type { EnglishData } from './english-data';
import type { EnglishGloss } from './glosses';

export const WHOLE_SENSE_TIERS = [['whole', 'paraphrase', 'singular'], ['derived']] as const;
/** How an English term occurs in a gloss, the closest first. Within a tier, the earlier gloss wins. */
const TIERS = [...WHOLE_SENSE_TIERS, ['mention'], ['aside']] as const;
export type MatchCloseness = (typeof TIERS)[number][number];

export interface Occurrence {
  closeness: MatchCloseness;
  gloss: EnglishGloss;
  /** Among the glosses of which the term is a whole sense. */
  isEverVerb: boolean;
}

export const isWholeSense = (occurrence: Occurrence | undefined): boolean =>
  occurrence !== undefined && occurrence.closeness !== 'mention' && occurrence.closeness !== 'aside';

function termsIn(
  { words, paraphrases, asides }: EnglishGloss,
  closeness: MatchCloseness,
  english: EnglishData,
): readonly string[] {
  switch (closeness) {
    case 'whole':
      return words.length && words.length <= LONGEST_TERM ? [words.join(' ')] : [];
    case 'paraphrase':
      return paraphrases.filter((other) => other.length <= LONGEST_TERM).map((other) => other.join(' '));
    case 'singular':
      // "noodle" should find "noodles", but "interest" is not "interesting".
      return words.length === 1 && words[0].endsWith('s') ? english.basesOf(words[0]) : [];
    case 'derived':
      // Chinese doesn't change a word's form for its class, so 傲慢, "arrogant", is also "arrogance".
      if (words.length === 1) return [words[0], ...english.basesOf(words[0])].flatMap(english.relativesOf);
      // "neat and tidy" is each of them.
      return words.length === 3 && /^(?:and|or)$/.test(words[1]) ? [words[0], words[2]] : [];
    default:
      return (closeness === 'mention' ? words : asides).flatMap(english.termsOfWord);
  }
}

/** Every English term that some glosses should be found by, with its first and closest occurrence. */
export function occurrencesIn(
  glosses: readonly EnglishGloss[],
  english: EnglishData,
  tiers: readonly (readonly MatchCloseness[])[] = TIERS,
): Map<string, Occurrence> {
  const occurrences = new Map<string, Occurrence>();
  for (const closenesses of tiers) {
    for (const gloss of glosses) {
      for (const closeness of closenesses) {
        for (const term of termsIn(gloss, closeness, english)) {
          const occurrence = occurrences.get(term) ?? { closeness, gloss, isEverVerb: false };
          occurrence.isEverVerb ||= gloss.marker === 'to' && closeness === 'whole';
          occurrences.set(term, occurrence);
        }
      }
    }
  }
  return occurrences;
}
