import { englishWords, LONGEST_TERM } from '@mandarin/content/search';
import { addTo } from '../collections';
import type { EnglishData } from './english-data';

interface TranslatedSentence {
  entryIds: readonly string[];
  english: string;
}

/** How translators have rendered one entry. */
export interface Renderings {
  /** The sentences that have the entry. */
  uses: number;
  /** Of those, how many more have each of its terms in their English than chance would give. */
  byTerm: Map<string, number>;
}

/** Every run of words that could be a term, also with any one word uninflected. */
function termsInSentence(text: string, english: EnglishData): Set<string> {
  const words = englishWords(text).map((word) => english.usSpellings.get(word) ?? word);
  const terms = new Set<string>();
  words.forEach((first, start) => {
    for (let term of [first, ...english.basesOf(first)]) {
      terms.add(term);
      for (const next of words.slice(start + 1, start + LONGEST_TERM - 1)) terms.add((term += ` ${next}`));
    }
  });
  return terms;
}

/** Counts, by entry id, how often each of an entry's English terms is in the translation of a sentence that has it. */
export function countRenderings(
  sentences: readonly TranslatedSentence[],
  termsOfEntry: (id: string) => Iterable<string>,
  english: EnglishData,
): Map<string, Renderings> {
  const renderings = new Map<string, Renderings>();
  const sentencesWithWord = new Map<string, number>();
  for (const sentence of sentences) {
    const terms = termsInSentence(sentence.english, english);
    for (const term of terms) if (!term.includes(' ')) addTo(sentencesWithWord, term);
    for (const id of new Set(sentence.entryIds)) {
      const rendering = renderings.get(id) ?? { uses: 0, byTerm: new Map<string, number>() };
      rendering.uses++;
      for (const term of termsOfEntry(id)) if (terms.has(term)) addTo(rendering.byTerm, term);
      renderings.set(id, rendering);
    }
  }
  for (const { uses, byTerm } of renderings.values()) {
    for (const [term, count] of byTerm) {
      byTerm.set(term, Math.max(0, count - (uses * (sentencesWithWord.get(term) ?? 0)) / sentences.length));
    }
  }
  return renderings;
}
