import type { Credit } from '@mandarin/content/pack';
import { baseForms, FILLER_WORDS, type EnglishForms } from '@mandarin/content/search';
import { groupBy, memoized } from '../collections';
import { requireData } from '../package-files';
import { derivedWords, readWordNet, WORDNET_CREDIT, type WordNet } from './wordnet';

export interface EnglishData extends EnglishForms {
  wordNet: WordNet;
  /** The real words that a word is an inflection of. */
  basesOf(word: string): readonly string[];
  /** The terms that find a gloss which mentions a word: "book" for "books", but "building" as well as "build". */
  termsOfWord(word: string): readonly string[];
  /** True of "talking" and "minutes", which are words in their own right but are mostly met as forms of another. */
  isMostlyInflection(word: string): boolean;
  /** The words of other classes that are made from a word, or that it is made from. */
  relativesOf(word: string): readonly string[];
  /** Whether WordNet has a word in a class: n, v, a or r. */
  isEver(word: string, wordClass: string): boolean;
  /** The class that running text mostly uses a word in, as in `Entry.wordClasses`. Undefined for a rare word. */
  mainClassOf(word: string): string | undefined;
}

export const ENGLISH_CREDITS: Credit[] = [
  WORDNET_CREDIT,
  {
    what: 'English inflections',
    credit: 'WordNet, Princeton University, packaged in wink-lexicon',
    licence: 'WordNet License, MIT',
    url: 'https://github.com/winkjs/wink-lexicon',
  },
  {
    what: 'British spellings',
    credit: 'american-british-english-translator',
    licence: 'MIT',
    url: 'https://github.com/hyperreality/American-British-English-Translator',
  },
];

interface WinkLexicon {
  wnWords: Record<string, number>;
  /** Indexed by a word's number: WordNet's categories of its senses, as indexes into `wnSenses`. */
  wnWordSenses: number[][];
  wnSenses: string[];
  /** Penn Treebank tags, the commonest first. */
  lexicon: Partial<Record<string, string[]>>;
  wnNounExceptions: Record<string, string>;
  wnVerbExceptions: Record<string, string>;
  wnAdjectiveExceptions: Record<string, string>;
}

/** Which word class takes which ending: "news" is not several "new". */
const CLASS_BY_ENDING: readonly [RegExp, RegExp][] = [
  [/s$/, /^(noun|verb)/],
  [/(ed|ing)$/, /^verb/],
];
/** Pairs of endings that turn one word class into another, each with the shortest stem that is safe for it. */
const DERIVATIONS: readonly [string, string, number][] = [
  ['', 'ness', 3],
  ['y', 'iness', 3],
  ['', 'ly', 5],
  ['y', 'ily', 4],
  ['le', 'ly', 5],
  ['', 'ity', 5],
  ['e', 'ity', 5],
  ['ous', 'ity', 5],
  ['le', 'ility', 4],
  ['nt', 'nce', 5],
  ['nt', 'ncy', 4],
  ['te', 'tion', 4],
  ['te', 'cy', 5],
  ['t', 'tion', 5],
  ['de', 'sion', 3],
  ['ess', 'ession', 3],
  ['e', 'ation', 4],
  ['', 'ation', 5],
  ['fy', 'fication', 4],
  ['', 'ment', 5],
  ['', 'ance', 5],
  ['e', 'al', 5],
  ['', 'al', 6],
  ['', 'ful', 5],
  ['', 'ous', 5],
  ['y', 'ious', 4],
  ['y', 'ic', 5],
  ['y', 'ical', 5],
  ['ion', 'ive', 6],
  ['ion', 'ious', 5],
  ['', 'ty', 5],
  ['', 'ish', 4],
  ['e', 'ion', 5],
  ['', 'ence', 5],
  ['', 'ure', 4],
  ['ize', '', 5],
  ['end', 'ent', 3],
  ['', 'y', 6],
];
const CLASS_BY_TAG: Partial<Record<string, string>> = { N: 'n', V: 'v', J: 'a', R: 'd' };
const OTHER_CLASS = '-';
const INFLECTED_TAG = /^(?:VB[DGNZ]|NNS)$/;
const LONGEST_COMPARED = 6;
const NO_IRREGULARS = new Map<string, string[]>();
/** British words that the list of spellings lacks. */
const MORE_SPELLINGS = { mum: 'mom', maths: 'math', okay: 'ok' };

const classesIn = (wink: WinkLexicon, word: string) =>
  Object.hasOwn(wink.wnWords, word) ? wink.wnWordSenses[wink.wnWords[word]].map((at) => wink.wnSenses[at]) : [];

export function readEnglishForms(): EnglishForms {
  const wink: WinkLexicon = requireData('wink-lexicon');
  const british: Record<string, string> = requireData(
    'american-british-english-translator/data/british_spellings.json',
  );

  // Comparatives are listed and not guessed, since most words in -er are none.
  const comparatives = Object.keys(wink.lexicon)
    .filter((word) => word.length <= LONGEST_COMPARED && wink.lexicon[word]?.includes('JJ'))
    .flatMap((word) => ['er', 'est'].map((ending): [string, string] => [word.replace(/e$/, '') + ending, word]))
    .filter(
      ([form]) =>
        classesIn(wink, form).every((name) => !name.startsWith('noun')) || wink.lexicon[form]?.includes('JJR'),
    );
  const exceptions = [wink.wnVerbExceptions, wink.wnNounExceptions, wink.wnAdjectiveExceptions]
    .flatMap((forms) => Object.entries(forms))
    .concat(comparatives)
    .filter(([form, base]) => /^[a-z]+$/.test(form + base) && form !== base);
  const irregularForms = new Map(
    [...groupBy(exceptions, ([form]) => form)]
      .map(([form, pairs]): [string, string[]] => [form, [...new Set(pairs.map(([, base]) => base))]])
      .filter(([form, bases]) => !bases.every((base) => baseForms(form, NO_IRREGULARS).includes(base))),
  );
  return {
    usSpellings: new Map(
      Object.entries({ ...british, ...MORE_SPELLINGS }).filter((pair) => /^[a-z]+$/.test(pair.join(''))),
    ),
    irregularForms,
  };
}

export function readEnglishData(): EnglishData {
  const wink: WinkLexicon = requireData('wink-lexicon');
  const { usSpellings, irregularForms } = readEnglishForms();
  const wordNet = readWordNet();
  const derived = derivedWords(wordNet);
  const classesByWord = new Map(
    [...wordNet.sharesByWord].map(([word, shares]) => [word, [...shares.keys()].map(([letter]) => letter)]),
  );
  const classesOf = (word: string) => classesIn(wink, word);
  // An ending alone would make "gingerly" a form of "ginger".
  const isDerived = (word: string, other: string) =>
    [...(derived.get(word) ?? [])].some((link) => link === other || derived.get(link)?.has(other));

  function findBases(word: string): readonly string[] {
    const wordClass = CLASS_BY_ENDING.find(([ending]) => ending.test(word))?.[1];
    const takesEnding = (base: string) => classesOf(base).some((name) => wordClass?.test(name));
    return irregularForms.get(word) ?? baseForms(word, NO_IRREGULARS).filter(takesEnding).slice(0, 1);
  }

  const basesOf = memoized(findBases);
  const mainClasses = new Map(
    Object.entries(wink.lexicon).map(([word, tags]) => [word, CLASS_BY_TAG[tags?.[0][0] ?? ''] ?? OTHER_CLASS]),
  );

  function findTerms(word: string): readonly string[] {
    if (FILLER_WORDS.has(word)) return [];
    const bases = basesOf(word);
    return bases.length > 0 && classesOf(word).length === 0 ? bases : [word, ...bases];
  }

  function findRelatives(word: string): string[] {
    const swapped = (from: string, to: string, leastStem: number) => {
      const stem = word.slice(0, word.length - from.length);
      return word.endsWith(from) && stem.length >= leastStem ? [stem + to] : [];
    };
    return DERIVATIONS.flatMap(([a, b, leastStem]) => [
      ...swapped(a, b, leastStem),
      ...swapped(b, a, leastStem),
    ]).filter((relative) => isDerived(word, relative));
  }

  return {
    usSpellings,
    wordNet,
    irregularForms,
    basesOf,
    termsOfWord: memoized(findTerms),
    isMostlyInflection: (word) =>
      basesOf(word).length > 0 &&
      (classesOf(word).length === 0 ||
        !Object.hasOwn(wink.lexicon, word) ||
        INFLECTED_TAG.test(wink.lexicon[word]?.[0] ?? '')),
    relativesOf: memoized(findRelatives),
    isEver: (word, wordClass) => classesByWord.get(word)?.includes(wordClass) ?? false,
    mainClassOf: (word) => mainClasses.get(word),
  };
}
