import type { Entry, SenseRecord } from '@mandarin/content/dictionary';
import type { Marker } from '@mandarin/content/search';
import type { EnglishData } from './english-data';
import { isWholeSense } from './english-matches';
import { compoundScore, isTranslation, translationScore, type Candidate } from './english-score';
import { termsOf, type Meanings } from './meanings';
import type { Renderings } from './translation-counts';

export interface Match {
  entry: Entry;
  rank: number;
  score: number;
  isWhole: boolean;
  marker: Marker | null;
  isEverVerb: boolean;
}

/** Each term's matches, the best first. */
export type MatchesByTerm = Map<string, Match[]>;

export interface MatchSources {
  english: EnglishData;
  meaningsOf(entry: Entry): Meanings;
  /** By entry id. */
  renderings: ReadonlyMap<string, Renderings>;
  /** By term. */
  written: ReadonlyMap<string, readonly SenseRecord[]>;
}

/**
 * To save room, only the entries up to these ranks are indexed by their phrases (the others are found by the words in
 * those), and by what is in their brackets or is derived from their senses.
 */
const REACH = { phrases: 35_000, looseMatches: 60_000 };

export const bestFirst = (matches: readonly Match[]): Match[] =>
  matches.toSorted((a, b) => Number(b.isWhole) - Number(a.isWhole) || b.score - a.score || a.rank - b.rank);

export const translationsAmong = (matches: readonly Match[] = []): Match[] => matches.filter(({ isWhole }) => isWhole);

function candidatesOf(entry: Entry, meanings: Meanings, sources: MatchSources): Candidate[] {
  const renderings = sources.renderings.get(entry.id);
  return [...termsOf(meanings)].flatMap((term) => {
    const [own, second] = [meanings.own.get(term), meanings.second?.get(term)];
    const occurrence = isWholeSense(own) ? own : (second ?? own);
    const termClass = sources.english.mainClassOf(term);
    const isEverNoun = sources.english.isEver(term, 'n');
    const isInflection = renderings !== undefined && !term.includes(' ') && sources.english.basesOf(term).length > 0;
    return occurrence ? { term, entry, meanings, occurrence, renderings, termClass, isEverNoun, isInflection } : [];
  });
}

/** What the entries' own senses match. */
export function matchesByTerm(ranked: readonly Entry[], sources: MatchSources): MatchesByTerm {
  const byTerm = new Map<string, Match[]>();
  ranked.forEach((entry, index) => {
    for (const candidate of candidatesOf(entry, sources.meaningsOf(entry), sources)) {
      const { closeness, gloss, isEverVerb } = candidate.occurrence;
      const isLoose = closeness === 'aside' || closeness === 'derived';
      if (isLoose && index >= REACH.looseMatches) continue;
      const matches = byTerm.get(candidate.term) ?? [];
      const isNewPhrase = matches.length === 0 && candidate.term.includes(' ') && !sources.written.has(candidate.term);
      if (isNewPhrase && index >= REACH.phrases) continue;
      const score = translationScore(candidate);
      matches.push({
        entry,
        rank: index + 1,
        score,
        isWhole: isTranslation(candidate),
        marker: gloss.marker,
        isEverVerb,
      });
      if (matches.length === 1) byTerm.set(candidate.term, matches);
    }
  });
  for (const [term, matches] of byTerm) {
    if (matches.length === 1) continue;
    const words = ` ${matches.map(({ entry }) => entry.simplified).join(' ')} `;
    for (const match of translationsAmong(matches)) match.score += compoundScore(match.entry, words);
    byTerm.set(term, bestFirst(matches));
  }
  return byTerm;
}
