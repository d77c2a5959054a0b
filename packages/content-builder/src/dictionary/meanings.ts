import type { Entry } from '@mandarin/content/dictionary';
import { readStarDict } from '../lexicon/stardict';
import { dictionaryPath, wiktionarySenses } from '../lexicon/wiktionary';
import type { EnglishData } from './english-data';
import { occurrencesIn, WHOLE_SENSE_TIERS, type Occurrence } from './english-matches';
import { glossesOf } from './glosses';

/** The English terms of one entry, by its own senses and by Wiktionary's. */
export interface EntryTerms {
  own: ReadonlyMap<string, Occurrence>;
  glossCount: number;
  /** Whole senses only. Null where Wiktionary has no second opinion. */
  second: ReadonlyMap<string, Occurrence> | null;
  /** An article covers every reading of a spelling, so only the commonest may take terms that it lacks itself. */
  adoptsSecond: boolean;
}

/** Makes a function that gives an entry's English terms. `entries` has the commonest first. */
export function meaningsReader(entries: readonly Entry[], english: EnglishData, wiktionary: string | null) {
  const articles = new Map(wiktionary ? readStarDict(dictionaryPath(wiktionary, 'Chinese')) : []);
  const commonest = new Map(entries.toReversed().map((entry) => [entry.traditional, entry]));

  return (entry: Entry): EntryTerms => {
    const glosses = glossesOf(entry, english.usSpellings);
    const senses = entry.source === 'cedict' ? wiktionarySenses(articles.get(entry.traditional) ?? '') : [];
    const secondGlosses = glossesOf({ senses, source: 'wiktionary' }, english.usSpellings);
    const second = occurrencesIn(secondGlosses, english, WHOLE_SENSE_TIERS);
    return {
      own: occurrencesIn(glosses, english),
      glossCount: glosses.length,
      second: second.size > 0 ? second : null,
      adoptsSecond: commonest.get(entry.traditional) === entry,
    };
  };
}

export const termsOf = ({ own, second, adoptsSecond }: EntryTerms): Iterable<string> =>
  adoptsSecond && second ? new Set([...own.keys(), ...second.keys()]) : own.keys();
