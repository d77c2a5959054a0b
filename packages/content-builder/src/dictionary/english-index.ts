import { isEveryday, packRanks, type Entry } from '@mandarin/content/dictionary';
import { skeletonOf, type Marker } from '@mandarin/content/search';
import { groupBy, uniqueBy } from '../collections';
import type { EnglishData } from './english-data';
import { isWholeSense } from './english-matches';
import { compoundScore, isTranslation, translationScore, type Candidate } from './english-score';
import { termsOf, type Meanings } from './meanings';
import type { Renderings } from './translation-counts';

interface Match {
  entry: Entry;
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
  /** By term, the ranks of its usual translations. */
  usual: ReadonlyMap<string, readonly number[]>;
}

/** Whole senses of unheard-of words stay ahead of mentions only while there are this few whole senses before them. */
const OBSCURE = { fromRank: 80_000, leadingRows: 3 };
const BORROWED = { rows: 5, penalty: 1.5, belowOwn: 0.01 };
/** Its least score is that of a fairly common word, since a term's best score is also its place among terms. */
const USUAL = { leastScore: 7, step: 0.1 };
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
    const termClass = sources.english.mainClassOf(term);
    const isInflection = renderings !== undefined && !term.includes(' ') && sources.english.basesOf(term).length > 0;
    return occurrence ? { term, entry, meanings, occurrence, renderings, termClass, isInflection } : [];
  });
}

/** Each term's matches, the best first. */
function matchesByTerm(ranked: readonly Entry[], sources: EnglishSources) {
  const byTerm = new Map<string, Match[]>();
  ranked.forEach((entry, index) => {
    for (const candidate of candidatesOf(entry, sources.meaningsOf(entry), sources)) {
      const { closeness, gloss, isEverVerb } = candidate.occurrence;
      const isLoose = closeness === 'aside' || closeness === 'derived';
      if (isLoose && index >= REACH.looseMatches) continue;
      const matches = byTerm.get(candidate.term) ?? [];
      const isNewPhrase = matches.length === 0 && candidate.term.includes(' ') && !sources.usual.has(candidate.term);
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

/** Puts these ranks first, whether or not their senses have the term. */
function withUsualFirst(ranks: readonly number[], matches: readonly Match[], ranked: readonly Entry[]): Match[] {
  const best = Math.max(USUAL.leastScore, matches.at(0)?.score ?? 0);
  const usual = ranks.map((rank, at): Match => {
    const entry = ranked[rank - 1];
    const known = matches.find((match) => match.rank === rank && match.isWhole);
    const { marker, isEverVerb } = known ?? { marker: null, isEverVerb: entry.wordClasses.includes('v') };
    return { entry, rank, score: best + USUAL.step * (ranks.length - at), isWhole: true, marker, isEverVerb };
  });
  return uniqueBy([...usual, ...matches], ({ rank }) => rank);
}

/** "running" is a sense of a few words itself, but mostly it is a form of "run". */
function withBorrowed(
  term: string,
  own: Match[],
  byTerm: ReadonlyMap<string, Match[]>,
  { english, usual }: EnglishSources,
) {
  const bases = term.includes(' ') ? [] : english.basesOf(term);
  if (!bases.length) return own;
  // "building" and "goods" are words in their own right, so an everyday translation of their own stays first.
  const isForm = english.isMostlyInflection(term) && (!term.endsWith('s') || bases.some((base) => usual.has(base)));
  const keepsLead = !isForm && own[0].isWhole && isEveryday(own[0].rank);
  const penalty = isForm ? 0 : BORROWED.penalty;
  const leaders = usual.get(term)?.length ?? Number(keepsLead);
  const ceiling = leaders > 0 ? own[leaders - 1].score - BORROWED.belowOwn : Infinity;
  const borrowed = bases.flatMap((base) =>
    translationsAmong(byTerm.get(base))
      .slice(0, BORROWED.rows)
      .map((match, at) => ({ ...match, score: Math.min(match.score - penalty, ceiling - at) })),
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
  const byTerm = matchesByTerm(ranked, sources);
  for (const [term, ranks] of sources.usual) byTerm.set(term, withUsualFirst(ranks, byTerm.get(term) ?? [], ranked));
  const plain = [...byTerm]
    .map(([term, matches]) => listsOf(term, withBorrowed(term, matches, byTerm, sources)))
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
