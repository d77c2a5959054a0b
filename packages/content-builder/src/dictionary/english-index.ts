import { packRanks, type Entry } from '@mandarin/content/dictionary';
import { skeletonOf, type Marker } from '@mandarin/content/search';
import { groupBy, uniqueBy } from '../collections';
import type { EnglishData } from './english-data';
import { isWholeSense, occurrencesOf } from './english-matches';
import { translationScore } from './english-score';

interface Match {
  rank: number;
  score: number;
  isWhole: boolean;
  marker: Marker | null;
}

/** By English term, then by entry id: in how many translated sentences the one stands for the other. */
export type TranslationCounts = ReadonlyMap<string, ReadonlyMap<string, number>>;

/** Whole senses of unheard-of words stay ahead of mentions only while there are this few whole senses before them. */
const OBSCURE = { fromRank: 80_000, leadingRows: 3 };
const BORROWED = { rows: 5, penalty: 1.2 };
const LONGEST_LIST = 2000;
/** A phrase that only rarer words have takes no room here: it is found by the words in it. */
const PHRASE_REACH = 50_000;
const MARKER_BONUS = 2;
const SKELETONS = { terms: 25_000, perKey: 12 };

const bestFirst = (matches: readonly Match[]) =>
  uniqueBy(
    matches.toSorted((a, b) => Number(b.isWhole) - Number(a.isWhole) || b.score - a.score || a.rank - b.rank),
    ({ rank }) => rank,
  );

function matchesByTerm(ranked: readonly Entry[], english: EnglishData, counts: TranslationCounts) {
  const byTerm = new Map<string, Match[]>();
  ranked.forEach((entry, index) => {
    const { glossCount, occurrences } = occurrencesOf(entry, english);
    for (const occurrence of occurrences) {
      const { term, closeness, gloss } = occurrence;
      const translations = counts.get(term)?.get(entry.id) ?? 0;
      const evidence = { entry, glossCount, translations, isMostlyVerb: english.isMostlyVerb(term) };
      const matches = byTerm.get(term) ?? [];
      const score = translationScore(occurrence, evidence);
      matches.push({ rank: index + 1, score, isWhole: isWholeSense(closeness), marker: gloss.marker });
      byTerm.set(term, matches);
    }
  });
  return byTerm;
}

/** "running" is a sense of a few words itself, but mostly it is a form of "run". */
function borrowedFromBases(term: string, byTerm: ReadonlyMap<string, Match[]>, english: EnglishData): Match[] {
  if (term.includes(' ')) return [];
  return english.basesOf(term).flatMap((base) =>
    bestFirst((byTerm.get(base) ?? []).filter(({ isWhole }) => isWhole))
      .slice(0, BORROWED.rows)
      .map((match) => ({ ...match, score: match.score - BORROWED.penalty })),
  );
}

/** "to book" and "a book" get lists of their own, where the marker changes what comes first. */
function markedTerms(term: string, matches: readonly Match[]): [string, Match[]][] {
  const wholes = matches.filter(({ isWhole }) => isWhole);
  if (wholes.length < 2) return [];
  const fit: Record<Marker, (match: Match) => number> = {
    to: ({ marker }) => (marker === 'to' ? 1 : 0),
    a: ({ marker }) => (marker === 'a' ? 0.3 : marker === 'to' ? -1 : 0),
  };
  const order = (list: readonly Match[]) =>
    String(
      bestFirst(list)
        .map(({ rank }) => rank)
        .slice(0, 3),
    );
  return Object.entries(fit).flatMap(([marker, fitOf]): [string, Match[]][] => {
    const marked = wholes.map((match) => ({ ...match, score: match.score + MARKER_BONUS * fitOf(match) }));
    return order(marked) === order(wholes) ? [] : [[`${marker} ${term}`, marked]];
  });
}

function listsOf(matches: readonly Match[]) {
  const sorted = bestFirst(matches);
  const leads = (match: Match, at: number) =>
    match.isWhole && (at < OBSCURE.leadingRows || match.rank < OBSCURE.fromRank);
  const mentions = sorted.filter((match, at) => !leads(match, at)).sort((a, b) => b.score - a.score);
  return { senses: sorted.filter(leads), mentions, score: sorted[0].score };
}

export function englishTables(ranked: readonly Entry[], english: EnglishData, counts: TranslationCounts) {
  const byTerm = matchesByTerm(ranked, english, counts);
  const plain = [...byTerm]
    .filter(([term, [commonest]]) => !term.includes(' ') || commonest.rank <= PHRASE_REACH)
    .map(([term, matches]) => ({ term, ...listsOf([...matches, ...borrowedFromBases(term, byTerm, english)]) }))
    .sort((a, b) => b.score - a.score);
  const marked = [...byTerm]
    .flatMap(([term, matches]) => markedTerms(term, matches))
    .filter(([term]) => !byTerm.has(term))
    .map(([term, matches]) => ({ term, ...listsOf(matches) }));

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
