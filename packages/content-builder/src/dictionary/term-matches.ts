import type { Entry, SenseRecord } from '@mandarin/content/dictionary';
import type { Marker } from '@mandarin/content/search';
import type { EnglishData } from './english-data';
import { isWholeSense } from './english-matches';
import { compoundScore, isTranslation, translationScore, type TranslationCandidate } from './english-score';
import { termsOf, type EntryTerms } from './meanings';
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
  meaningsOf(entry: Entry): EntryTerms;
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

/** What the entries' own senses match. */
export function matchesByTerm(ranked: readonly Entry[], sources: MatchSources): MatchesByTerm {
  const byTerm = new Map<string, Match[]>();
  const { english, written } = sources;
  ranked.forEach((entry, index) => {
    const meanings = sources.meaningsOf(entry);
    const renderings = sources.renderings.get(entry.id);
    for (const term of termsOf(meanings)) {
      const own = meanings.own.get(term);
      const occurrence = isWholeSense(own) ? own : (meanings.second?.get(term) ?? own);
      if (!occurrence) continue;
      const { closeness, gloss, isEverVerb } = occurrence;
      const isLoose = closeness === 'aside' || closeness === 'derived';
      if (isLoose && index >= REACH.looseMatches) continue;
      const matches = byTerm.get(term) ?? [];
      const isPhrase = term.includes(' ');
      if (isPhrase && matches.length === 0 && index >= REACH.phrases && !written.has(term)) continue;
      const candidate: TranslationCandidate = {
        term,
        entry,
        meanings,
        occurrence,
        renderings,
        termClass: english.mainClassOf(term),
        isEverNoun: english.isEver(term, 'n'),
        isInflection: renderings !== undefined && !isPhrase && english.basesOf(term).length > 0,
      };
      matches.push({
        entry,
        rank: index + 1,
        score: translationScore(candidate),
        isWhole: isTranslation(candidate),
        marker: gloss.marker,
        isEverVerb,
      });
      if (matches.length === 1) byTerm.set(term, matches);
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
