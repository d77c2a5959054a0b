import { isEveryday, type Entry } from '@mandarin/content/dictionary';
import { numberedPinyin } from '@mandarin/content/pinyin';
import { LONGEST_TERM } from '@mandarin/content/search';
import { addTo, groupBy } from '../collections';
import type { EnglishData } from './english-data';
import { wordScore } from './english-score';
import { termWords } from './glosses';
import { bestFirst, translationsAmong, type Match, type MatchesByTerm } from './term-matches';
import type { TranslatedSense } from './wiktionary-english';
import type { WordNet } from './wordnet';

/** What Wiktionary's listing adds to a translation that the dictionary also gives, to one that it only mentions or lacks, and for being a sense's first. */
const LISTED = { agreed: 1.3, mentioned: 0.3, unknown: -0.4, first: 0.5 };
/** How much a word that is related in each way says about a term. A derived noun is often a thing, not the quality. */
const KINSHIP = { synonym: 1, derived: 0.8, noun: 0.3, broader: 0.25 };
const KIN = {
  /** So many of each related word's translations are heard. */
  rows: 5,
  /** A word's translations say nothing of a sense that is less than this share of its uses. */
  leastShare: 0.15,
  weight: 1.6,
  /** A translation that only related words have needs this much support, and starts so far behind. */
  leastSupport: 0.2,
  handicap: 2,
  mostAdded: 4,
  /** A term with this many everyday translations of its own takes no others. */
  enough: 4,
};

const ABSTRACT_NOUN = /(?:ion|ment|ness|ity|[ae]nc[ey]|ism|ude|ure|age|al)$/;

const unlistedMatch = (entry: Entry, rank: number, score: number, isVerb: boolean): Match => ({
  entry,
  rank,
  score: wordScore(entry) + score,
  isWhole: true,
  marker: isVerb ? 'to' : null,
  isEverVerb: isVerb,
});

/** Raises, or adds, the words that Wiktionary's translation tables give for each term. */
export function addListedTranslations(
  byTerm: MatchesByTerm,
  senses: readonly TranslatedSense[],
  ranked: readonly Entry[],
  { usSpellings }: EnglishData,
): void {
  const ranksBySpelling = groupBy(ranked.keys(), (index) => ranked[index].simplified);
  for (const [term, own] of groupBy(senses, ({ english }) => termWords(english, usSpellings).join(' '))) {
    const matches = byTerm.get(term) ?? [];
    if (!term || term.split(' ').length > LONGEST_TERM || (!matches.length && numberedPinyin(term, 1))) continue;
    const raised = new Set<string>();
    for (const { translations, wordClass } of own) {
      translations.forEach((text, place) => {
        // An adjective is listed with its 的, and an adverb with its 地.
        const spelling = [text.replace(/(?<=.)的$|(?<=..)地$/, ''), text].find((one) => ranksBySpelling.has(one));
        const [index] = ranksBySpelling.get(spelling ?? '') ?? [];
        if (!spelling || raised.has(spelling)) return;
        raised.add(spelling);
        const lead = place === 0 ? LISTED.first : 0;
        const at = matches.findIndex(({ entry }) => entry.simplified === spelling);
        const known = at < 0 ? null : matches[at];
        if (known?.isWhole) known.score += LISTED.agreed + lead;
        else if (known)
          matches[at] = unlistedMatch(known.entry, known.rank, LISTED.mentioned + lead, wordClass === 'v');
        else matches.push(unlistedMatch(ranked[index], index + 1, LISTED.unknown + lead, wordClass === 'v'));
      });
    }
    if (matches.length) byTerm.set(term, bestFirst(matches));
  }
}

/** The words that share a sense with a term, by how much of the term's use and of their own that sense is. */
function kinOf(term: string, { synsets, sharesByWord }: WordNet) {
  const kin: { word: string; wordClass: string; weight: number }[] = [];
  const hear = (word: string, id: string, weight: number) => {
    const share = sharesByWord.get(word)?.get(id) ?? 0;
    if (word !== term && share >= KIN.leastShare)
      kin.push({ word, wordClass: id[0], weight: weight * Math.sqrt(share) });
  };
  for (const [id, share] of sharesByWord.get(term) ?? []) {
    const { words = [], derivations = [], broader = [] } = synsets.get(id) ?? {};
    const weight = Math.sqrt(share);
    for (const word of words) hear(word, id, weight * KINSHIP.synonym);
    for (const { word, synset, place } of derivations) {
      const relative = synsets.get(synset)?.words[place] ?? '';
      // A teacher is not a way to say "teach".
      const isDoer = [term, relative].some((one) => /(?:[eo]r|ist|ee|ian)$/.test(one));
      if (word === term && !isDoer)
        hear(relative, synset, weight * (synset.startsWith('n') ? KINSHIP.noun : KINSHIP.derived));
    }
    // A trout is a fish, but 鱼 is no word for it.
    for (const other of id.startsWith('n') ? [] : broader) {
      for (const word of synsets.get(other)?.words ?? [])
        hear(word, other, (weight * KINSHIP.broader) / broader.length);
    }
  }
  return kin;
}

/** Raises the translations that a term shares with its synonyms and derived words, and lends it theirs if it has few. */
export function addKinTranslations(
  byTerm: MatchesByTerm,
  english: EnglishData,
  usual: ReadonlyMap<string, readonly Match[]>,
): void {
  const { wordNet } = english;
  const leaders = new Map(
    [...byTerm, ...usual].map(([term, matches]) => [term, translationsAmong(matches).slice(0, KIN.rows)]),
  );
  for (const [term, shares] of wordNet.sharesByWord) {
    const matches = byTerm.get(term) ?? [];
    const isVerb = [...shares.keys()].every((id) => id.startsWith('v'));
    // WordNet's nouns are mostly the names of species and substances, and its phrases too.
    const isNoun = [...shares.keys()].every((id) => id.startsWith('n'));
    const isInUse = term.includes(' ')
      ? isVerb
      : term.length > 3 && (!isNoun || ABSTRACT_NOUN.test(term) || english.mainClassOf(term));
    const isNew = isInUse && !english.basesOf(term).length && !english.usSpellings.has(term);
    if (numberedPinyin(term, 1) || (!matches.length && !isNew)) continue;

    const support = new Map<number, number>();
    const lent = new Map<number, Entry>();
    for (const { word, wordClass, weight } of kinOf(term, wordNet)) {
      // The verb "book" has nothing to learn from 书.
      const ofClass = (leaders.get(word) ?? []).filter(({ isEverVerb }) => isEverVerb === (wordClass === 'v'));
      (ofClass.length ? ofClass : leaders.get(word))?.forEach(({ rank, entry }, place) => {
        addTo(support, rank, weight / (1 + place / 2));
        lent.set(rank, entry);
      });
    }
    const bonusOf = (rank: number) => KIN.weight * Math.log(1 + (support.get(rank) ?? 0));
    const own = translationsAmong(matches);
    const wanted = own.filter(({ rank }) => isEveryday(rank)).length < KIN.enough ? KIN.mostAdded : 0;
    const added = [...lent]
      .filter(([rank]) => (support.get(rank) ?? 0) >= KIN.leastSupport && !own.some((match) => match.rank === rank))
      .map(([rank, entry]) => unlistedMatch(entry, rank, bonusOf(rank) - KIN.handicap, isVerb));
    const taken = bestFirst(added).slice(0, wanted);
    const kept = matches
      .filter(({ rank }) => !taken.some((match) => match.rank === rank))
      .map((match) => ({ ...match, score: match.score + bonusOf(match.rank) }));
    if (kept.length + taken.length > 0) byTerm.set(term, bestFirst([...kept, ...taken]));
  }
}
