import type { Credit } from '@mandarin/content/pack';
import { baseForms } from '@mandarin/content/search';
import { groupBy } from '../collections';
import { requireData } from '../package-files';

export interface EnglishData {
  usSpellings: Map<string, string>;
  irregularForms: Map<string, string[]>;
  /** The real words that a word is an inflection of. */
  basesOf(word: string): readonly string[];
  /** Whether running text mostly uses a word as a verb. Undefined for a word that is too rare to tell. */
  isMostlyVerb(word: string): boolean | undefined;
}

export const ENGLISH_CREDITS: Credit[] = [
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

/** Which word class takes which ending: "corner" is not more "corn". */
const CLASS_BY_ENDING: readonly [RegExp, RegExp][] = [
  [/s$/, /^(noun|verb)/],
  [/(ed|ing)$/, /^verb/],
  [/(er|est)$/, /^adj/],
];
const NO_IRREGULARS = new Map<string, string[]>();
/** British words that the list of spellings lacks. */
const MORE_SPELLINGS = { mum: 'mom', maths: 'math', okay: 'ok' };

export function readEnglishData(): EnglishData {
  const wink: WinkLexicon = requireData('wink-lexicon');
  const british: Record<string, string> = requireData(
    'american-british-english-translator/data/british_spellings.json',
  );
  const classesOf = (word: string) =>
    Object.hasOwn(wink.wnWords, word) ? wink.wnWordSenses[wink.wnWords[word]].map((at) => wink.wnSenses[at]) : [];

  const exceptions = [wink.wnVerbExceptions, wink.wnNounExceptions, wink.wnAdjectiveExceptions]
    .flatMap((forms) => Object.entries(forms))
    .filter(([form, base]) => /^[a-z]+$/.test(form + base) && form !== base);
  const irregularForms = new Map(
    [...groupBy(exceptions, ([form]) => form)]
      .map(([form, pairs]): [string, string[]] => [form, [...new Set(pairs.map(([, base]) => base))]])
      .filter(([form, bases]) => !bases.every((base) => baseForms(form, NO_IRREGULARS).includes(base))),
  );

  const bases = new Map<string, readonly string[]>();
  function findBases(word: string): readonly string[] {
    const wordClass = CLASS_BY_ENDING.find(([ending]) => ending.test(word))?.[1];
    const takesEnding = (base: string) => classesOf(base).some((name) => wordClass?.test(name));
    return irregularForms.get(word) ?? baseForms(word, NO_IRREGULARS).filter(takesEnding).slice(0, 1);
  }

  return {
    usSpellings: new Map(
      Object.entries({ ...british, ...MORE_SPELLINGS }).filter((pair) => /^[a-z]+$/.test(pair.join(''))),
    ),
    irregularForms,
    basesOf(word) {
      const found = bases.get(word) ?? findBases(word);
      bases.set(word, found);
      return found;
    },
    isMostlyVerb: (word) => (Object.hasOwn(wink.lexicon, word) ? wink.lexicon[word]?.[0].startsWith('VB') : undefined),
  };
}
