import { isEveryday, packRanks, type Entry, type SenseRecord } from '@mandarin/content/dictionary';
import { skeletonOf, type Marker } from '@mandarin/content/search';
import { groupBy, uniqueBy } from '../collections';
import { addKinTranslations, addListedTranslations } from './english-support';
import { bestFirst, matchesByTerm, translationsAmong, type Match, type MatchSources } from './term-matches';
import type { TranslatedSense } from './wiktionary-english';

interface EnglishSources extends MatchSources {
  listed: readonly TranslatedSense[];
}

/** Whole senses of unheard-of words stay ahead of mentions only while there are this few whole senses before them. */
const OBSCURE = { fromRank: 80_000, leadingRows: 3 };
const BORROWED = { rows: 5, penalty: 1.5, belowOwn: 0.01, afterWritten: 2 };
/** Its least score is that of a fairly common word, since a term's best score is also its place among terms. */
const USUAL = { leastScore: 7, lead: 0.5 };
const LONGEST_LIST = 2000;
const MARKER = { leaning: 1.5, otherClass: 10, comparedRows: 3 };
const SKELETONS = { terms: 25_000, perKey: 12 };

const ranksIn = (senses: readonly SenseRecord[]) => [
  ...new Set(senses.flatMap(([, , words]) => words.flatMap(([word]) => (typeof word === 'number' ? word : [])))),
];

/** Puts the words of the written senses first, whether or not their own senses have the term. */
function withUsualFirst(senses: readonly SenseRecord[], matches: readonly Match[], ranked: readonly Entry[]): Match[] {
  const ranks = ranksIn(senses);
  const best = Math.max(USUAL.leastScore, matches.at(0)?.score ?? 0);
  const usual = ranks.map((rank, at): Match => {
    const entry = ranked[rank - 1];
    const known = matches.find((match) => match.rank === rank && match.isWhole);
    const { marker, isEverVerb } = known ?? { marker: null, isEverVerb: entry.wordClasses.includes('v') };
    return { entry, rank, score: best + USUAL.lead / (1 + at), isWhole: true, marker, isEverVerb };
  });
  return uniqueBy([...usual, ...matches], ({ rank }) => rank);
}

/** "running" is a sense of a few words itself, but mostly it is a form of "run". */
function withBorrowed(
  term: string,
  own: Match[],
  byTerm: ReadonlyMap<string, Match[]>,
  { english, written }: EnglishSources,
) {
  const bases = term.includes(' ') ? [] : english.basesOf(term);
  if (!bases.length || !own.length) return own;
  const lent = bases.map((base) => translationsAmong(byTerm.get(base)).slice(0, BORROWED.rows));
  // A term with written senses is a word in its own right, so its base only follows.
  if (written.has(term)) {
    const leading = translationsAmong(own).slice(0, ranksIn(written.get(term) ?? []).length + BORROWED.afterWritten);
    return uniqueBy([...leading, ...lent.flat(), ...own], ({ rank }) => rank);
  }
  // "building" and "goods" are words in their own right, so an everyday translation of their own stays first.
  const isForm = english.isMostlyInflection(term) && (!term.endsWith('s') || bases.some((base) => written.has(base)));
  const keepsLead = !isForm && own[0].isWhole && isEveryday(own[0].rank);
  const penalty = isForm ? 0 : BORROWED.penalty;
  const ceiling = keepsLead ? own[0].score - BORROWED.belowOwn : Infinity;
  const borrowed = lent.flatMap((matches) =>
    matches.map((match, at) => ({ ...match, score: Math.min(match.score - penalty, ceiling - at) })),
  );
  // "cultivated" and "becoming" are adjectives too, whose word must not be lost behind all of the verb's.
  const isAdjective = english.isEver(term, 'a');
  const [best, ...rest] = bestFirst([...own, ...borrowed]);
  const kept = translationsAmong(own).filter(
    ({ rank }) => isAdjective && !borrowed.some((match) => match.rank === rank),
  );
  return uniqueBy([best, ...(keepsLead ? [] : kept.slice(0, 1)), ...rest], ({ rank }) => rank);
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
  return { term, senses: matches.filter(leads), mentions, score: matches.at(0)?.score ?? USUAL.leastScore };
}

export function englishTables(ranked: readonly Entry[], sources: EnglishSources) {
  const byTerm = matchesByTerm(ranked, sources);
  addListedTranslations(byTerm, sources.listed, ranked, sources.english);
  const usualTerms = () =>
    [...sources.written].map(
      ([term, senses]) => [term, withUsualFirst(senses, byTerm.get(term) ?? [], ranked)] as const,
    );
  addKinTranslations(byTerm, sources.english, new Map(usualTerms()));
  for (const [term, matches] of usualTerms()) byTerm.set(term, matches);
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
      sources.written.has(term) ? JSON.stringify(sources.written.get(term)) : null,
    ]),
    skeleton: [...groupBy(words.slice(0, SKELETONS.terms), skeletonOf)].map(([key, terms]) => [
      key,
      terms.slice(0, SKELETONS.perKey).join(' '),
    ]),
  };
}
