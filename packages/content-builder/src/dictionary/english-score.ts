import { isProperNoun } from '@mandarin/content/annotate';
import type { Entry } from '@mandarin/content/dictionary';
import { SYLLABLES } from '@mandarin/content/pinyin';
import { isSingleGlyph } from '../entries/draft';
import { isWholeSense, type Occurrence } from './english-matches';
import type { EntryTerms } from './meanings';
import type { Renderings } from './translation-counts';

/** An entry as the translation of one English term. */
export interface TranslationCandidate {
  term: string;
  entry: Entry;
  meanings: EntryTerms;
  /** The closest place where the term occurs: in the entry's own senses, or failing that in Wiktionary's. */
  occurrence: Occurrence;
  renderings: Renderings | undefined;
  /** The class that English mostly uses the term in, as in `Entry.wordClasses`. */
  termClass: string | undefined;
  /** WordNet has the term as a noun. */
  isEverNoun: boolean;
  /** Translators use the word, and the term can be a form of another. */
  isInflection: boolean;
}

/** Beyond this, more uses come from grammar and not from the meaning that is asked for. */
const FREQUENCY_CEILING = 300_000;
/** A mention counts as a whole sense when translators use it this often. */
const USUAL_RENDERING = { leastCount: 2, leastShare: 0.35 };

const renderedCount = ({ renderings, term }: TranslationCandidate) => renderings?.byTerm.get(term) ?? 0;
const secondOpinion = ({ meanings, term }: TranslationCandidate) => meanings.second?.get(term);
const placeOf = ({ gloss }: Occurrence) => 1 + gloss.senseIndex + gloss.index / 2;

/** True of "Chinese" for 中文, but not of "driving" for 驾校, which is only ever part of "driving school". */
function isUsualRendering(candidate: TranslationCandidate): boolean {
  const { renderings, term, isInflection } = candidate;
  // Every sentence with 刷牙 has "teeth", and with 戒烟 "smoking".
  if (!renderings || isInflection || renderedCount(candidate) < USUAL_RENDERING.leastCount) return false;
  const inPhrases = [...renderings.byTerm].filter(([other]) => other !== term && ` ${other} `.includes(` ${term} `));
  const alone = renderedCount(candidate) - Math.max(0, ...inPhrases.map(([, count]) => count));
  return alone >= Math.max(USUAL_RENDERING.leastCount, USUAL_RENDERING.leastShare * renderings.uses);
}

export function isTranslation(candidate: TranslationCandidate): boolean {
  const { term, occurrence } = candidate;
  // That a river is called Shi doesn't make "shi" an English word.
  const isRomanisedName = occurrence.gloss.isCapitalised && SYLLABLES.has(term);
  return !isRomanisedName && (isWholeSense(occurrence) || isUsualRendering(candidate));
}

type Signal<Subject = TranslationCandidate> = [weight: number, measure: (subject: Subject) => number | boolean];

/** What speaks for and against a word, whatever it translates. */
const WORD_SIGNALS: Record<string, Signal<Entry>> = {
  frequency: [1.1, (entry) => Math.log10(Math.min(entry.frequency, FREQUENCY_CEILING) + 30)],
  listed: [0.5, (entry) => entry.hskLevel !== null],
  elementary: [0.3, (entry) => (7 - (entry.hskLevel ?? 7)) / 6],
  oneCharacter: [-1, isSingleGlyph],
  basicCharacter: [0.4, (entry) => isSingleGlyph(entry) && entry.hskLevel === 1],
  boundCharacter: [-0.8, (entry) => isSingleGlyph(entry) && entry.hskLevel === null],
  saying: [-0.2, (entry) => entry.simplified.length > 3],
  addition: [-0.8, (entry) => entry.source !== 'cedict'],
  variant: [-0.3, (entry) => entry.variantOf.length > 0],
  name: [-0.2, isProperNoun],
};

/**
 * What speaks for and against a translation. The weights were fitted to the model-written English test cases, and so
 * that a pack without the corpora agrees with one that has them.
 */
const SIGNALS: Record<string, Signal> = {
  // The gloss
  paraphrased: [-0.5, ({ occurrence }) => occurrence.closeness !== 'whole'],
  derived: [-1.2, ({ occurrence }) => occurrence.closeness === 'derived'],
  // 傍晚 is dusk, but nothing is dusky by being 傍晚.
  derivedFromNoun: [
    -2,
    ({ occurrence, entry, isEverNoun }) =>
      occurrence.closeness === 'derived' && !isEverNoun && entry.wordClasses[0] === 'n',
  ],
  narrowed: [-0.2, ({ occurrence }) => occurrence.gloss.isNarrowed],
  restricted: [-0.5, ({ occurrence }) => occurrence.gloss.usage === 'restricted'],
  marginal: [-1.5, ({ occurrence }) => occurrence.gloss.usage === 'marginal'],
  lateSense: [-1.4, ({ occurrence }) => Math.log10(1 + occurrence.gloss.senseIndex)],
  lateInSense: [-0.8, ({ occurrence }) => Math.log10(1 + occurrence.gloss.index)],
  manyGlosses: [-0.9, ({ meanings }) => Math.log10(Math.max(1, meanings.glossCount))],
  otherWordClass: [
    -0.5,
    ({ termClass, occurrence }) =>
      termClass !== undefined && (termClass === 'v') === (occurrence.gloss.marker !== 'to'),
  ],
  sameWordClass: [0.2, ({ termClass, entry }) => termClass !== undefined && entry.wordClasses.includes(termClass)],
  amongOtherWords: [
    -1.5,
    (candidate) => (isTranslation(candidate) ? 0 : Math.log10(1 + candidate.occurrence.gloss.words.length)),
  ],
  inBrackets: [-1.5, ({ occurrence }) => occurrence.closeness === 'aside'],

  // Wiktionary
  seconded: [0.5, (candidate) => secondOpinion(candidate) !== undefined],
  secondedEarly: [
    1,
    (candidate) => {
      const second = secondOpinion(candidate);
      return second ? 1 / placeOf(second) : 0;
    },
  ],
  adopted: [
    -1.8,
    (candidate) => !isWholeSense(candidate.meanings.own.get(candidate.term)) && !isUsualRendering(candidate),
  ],

  // Translated sentences
  rendered: [2.3, (candidate) => Math.log10(1 + renderedCount(candidate))],
  renderedShare: [
    1,
    (candidate) => Math.log10((renderedCount(candidate) + 0.5) / ((candidate.renderings?.uses ?? 0) / 4 + 0.5)),
  ],
};

function scorer<Subject>(named: Record<string, Signal<Subject>>) {
  const signals = Object.values(named);
  return (subject: Subject): number =>
    signals.reduce((score, [weight, measure]) => score + weight * Number(measure(subject)), 0);
}

export const wordScore = scorer(WORD_SIGNALS);
const fitScore = scorer(SIGNALS);

export const translationScore = (candidate: TranslationCandidate): number =>
  wordScore(candidate.entry) + fitScore(candidate);

/** Any character is part of many words, so that says less for it. */
const COMPOUND_WEIGHT = { word: 1, character: 0.4 };

/**
 * The usual word for a thing names its kinds too: 医院 is in dozens of words whose senses have "hospital".
 * `wordsWithTerm` has a space on each side of each word.
 */
export function compoundScore(entry: Entry, wordsWithTerm: string): number {
  const { simplified } = entry;
  let compounds = 0;
  for (let at = wordsWithTerm.indexOf(simplified); at >= 0;) {
    const end = wordsWithTerm.indexOf(' ', at);
    if (wordsWithTerm[at - 1] !== ' ' || end > at + simplified.length) compounds++;
    at = wordsWithTerm.indexOf(simplified, end);
  }
  return COMPOUND_WEIGHT[isSingleGlyph(entry) ? 'character' : 'word'] * Math.log10(1 + compounds);
}
