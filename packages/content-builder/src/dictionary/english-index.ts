import { isEveryday, packRanks, type Entry } from '@mandarin/content/dictionary';
import { skeletonOf, type Marker } from '@mandarin/content/search';
import { groupBy, uniqueBy } from '../collections';
import type { EnglishData } from './english-data';
import { isWholeSense } from './english-matches';
import { isTranslation, translationScore, type Candidate } from './english-score';
import { termsOf, type Meanings } from './meanings';
import type { Renderings } from './translation-counts';

interface Match {
  rank: number;
  score: number;
  isWhole: boolean;
  marker: Marker | null;
  isEverVerb: boolean;
}

interface EnglishSources {
  english: EnglishData;
  meaningsOf(entry: Entry): Meanings;
  /** By entry id. */
  renderings: ReadonlyMap<string, Renderings>;
}

/** Whole senses of unheard-of words stay ahead of mentions only while there are this few whole senses before them. */
const OBSCURE = { fromRank: 80_000, leadingRows: 3 };
const BORROWED = { rows: 5, penalty: 1.2, belowOwn: 0.01 };
const LONGEST_LIST = 2000;
/**
 * To save room, only the entries up to these ranks are indexed by their phrases (the others are found by the words in
 * those), and by what is in their brackets or is derived from their senses.
 */
const REACH = { phrases: 35_000, looseMatches: 60_000 };
const MARKER = { leaning: 1.5, otherClass: 10, comparedRows: 3 };
const SKELETONS = { terms: 25_000, perKey: 12 };

const bestFirst = (matches: readonly Match[]) =>
  matches.toSorted((a, b) => Number(b.isWhole) - Number(a.isWhole) || b.score - a.score || a.rank - b.rank);

const translationsAmong = (matches: readonly Match[] = []) => matches.filter(({ isWhole }) => isWhole);

function candidatesOf(entry: Entry, meanings: Meanings, sources: EnglishSources): Candidate[] {
  const renderings = sources.renderings.get(entry.id);
  return [...termsOf(meanings)].flatMap((term) => {
    const [own, second] = [meanings.own.get(term), meanings.second?.get(term)];
    const occurrence = isWholeSense(own) ? own : (second ?? own);
    const isMostlyVerb = sources.english.isMostlyVerb(term);
    return occurrence ? { term, entry, meanings, occurrence, renderings, isMostlyVerb } : [];
  });
}

/** Each term's matches, the best first. */
function matchesByTerm(ranked: readonly Entry[], sources: EnglishSources) {
  const byTerm = new Map<string, Match[]>();
  ranked.forEach((entry, index) => {
    for (const candidate of candidatesOf(entry, sources.meaningsOf(entry), sources)) {
      const { closeness, gloss, isEverVerb } = candidate.occurrence;
      const isLoose = closeness === 'aside' || closeness === 'derived';
      const isNewPhrase = candidate.term.includes(' ') && !byTerm.has(candidate.term);
      if ((isLoose && index >= REACH.looseMatches) || (isNewPhrase && index >= REACH.phrases)) continue;
      const matches = byTerm.get(candidate.term) ?? [];
      const score = translationScore(candidate);
      matches.push({ rank: index + 1, score, isWhole: isTranslation(candidate), marker: gloss.marker, isEverVerb });
      byTerm.set(candidate.term, matches);
    }
  });
  return new Map([...byTerm].map(([term, matches]) => [term, bestFirst(matches)]));
}

/** "running" is a sense of a few words itself, but mostly it is a form of "run". */
function withBorrowed(term: string, own: Match[], byTerm: ReadonlyMap<string, Match[]>, english: EnglishData) {
  const bases = term.includes(' ') ? [] : english.basesOf(term);
  if (!bases.length) return own;
  // "left" and "goods" are words in their own right, so an everyday translation of their own stays first.
  const keepsLead =
    own[0].isWhole && isEveryday(own[0].rank) && (term.endsWith('s') || !english.isMereInflection(term));
  const ceiling = keepsLead ? own[0].score - BORROWED.belowOwn : Infinity;
  const borrowed = bases.flatMap((base) =>
    translationsAmong(byTerm.get(base))
      .slice(0, BORROWED.rows)
      .map((match, at) => ({ ...match, score: Math.min(match.score - BORROWED.penalty, ceiling - at) })),
  );
  return uniqueBy(bestFirst([...own, ...borrowed]), ({ rank }) => rank);
}

/** "to book" and "a book" get lists of their own, where the marker changes what comes first. */
function markedTerms(term: string, matches: readonly Match[]): [string, Match[]][] {
  const wholes = translationsAmong(matches);
  if (wholes.length < 2) return [];
  const bonus: Record<Marker, (match: Match) => number> = {
    to: ({ marker, isEverVerb }) => (marker === 'to' ? 0 : isEverVerb ? -MARKER.leaning : -MARKER.otherClass),
    a: ({ marker }) => (marker === 'a' ? MARKER.leaning : marker === 'to' ? -MARKER.otherClass : 0),
  };
  return Object.entries(bonus).flatMap(([marker, bonusOf]): [string, Match[]][] => {
    const marked = bestFirst(wholes.map((match) => ({ ...match, score: match.score + bonusOf(match) })));
    const isSame = marked.slice(0, MARKER.comparedRows).every(({ rank }, at) => rank === wholes[at].rank);
    return isSame ? [] : [[`${marker} ${term}`, marked]];
  });
}

function listsOf(term: string, matches: readonly Match[]) {
  const leads = (match: Match, at: number) =>
    match.isWhole && (at < OBSCURE.leadingRows || match.rank < OBSCURE.fromRank);
  const mentions = matches.filter((match, at) => !leads(match, at)).sort((a, b) => b.score - a.score);
  return { term, senses: matches.filter(leads), mentions, score: matches[0].score };
}

export function englishTables(ranked: readonly Entry[], sources: EnglishSources) {
  const { english } = sources;
  const byTerm = matchesByTerm(ranked, sources);
  const plain = [...byTerm]
    .map(([term, matches]) => listsOf(term, withBorrowed(term, matches, byTerm, english)))
    .sort((a, b) => b.score - a.score);
  const marked = [...byTerm]
    .flatMap(([term, matches]) => markedTerms(term, matches))
    .filter(([term]) => !byTerm.has(term))
    .map(([term, matches]) => listsOf(term, matches));

  const packed = (matches: Match[]) => packRanks(matches.slice(0, LONGEST_LIST).map(({ rank }) => rank));
  const words = plain.map(({ term }) => term).filter((term) => /^[a-z]{4,}$/.test(term));
  return {
    english: [...plain, ...marked].map(({ term, senses, mentions }, at) => [
      term,
      at + 1,
      packed(senses),
      packed(mentions),
    ]),
    skeleton: [...groupBy(words.slice(0, SKELETONS.terms), skeletonOf)].map(([key, terms]) => [
      key,
      terms.slice(0, SKELETONS.perKey).join(' '),
    ]),
  };
}
