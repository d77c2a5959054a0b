import type { Dictionary } from '../dictionary';
import { englishWords } from './english-words';

export type EnglishForms = Pick<Dictionary, 'usSpellings' | 'irregularForms'>;

const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(' '));
const sameAs = (stem: string, words: string) => words.split(' ').map((word): [string, string] => [word, stem]);

/** Chinese has no word for most of these, and a dictionary's "someone" stands for whatever is typed. */
const DROPPED = wordSet('a an the to sb sth someone somebody something oneself');
/** What no ending rule gets right. "left" and "bit" are seldom forms of "leave" and "bite" in a phrase. */
const SET_STEMS = new Map([
  ...sameAs('be', 'be am is are was were been being'),
  ...sameAs('do', 'do does did doing'),
  ...sameAs('have', 'have has had having'),
  ...sameAs('ones', 'my your his our their its ones someones somebodys sbs'),
  ...sameAs('can', 'can could'),
  ...sameAs('will', 'will would shall'),
  ...sameAs('this', 'this these'),
  ...sameAs('that', 'that those'),
  ...sameAs('not', 'not no'),
  ...sameAs('want', 'wanna'),
  ...sameAs('go', 'gonna'),
  ...'left bit us yes news better best more most less as please why nothing'
    .split(' ')
    .map((word): [string, string] => [word, word]),
]);
/** As in Porter's stemmer, a short word keeps its e, so that "care" is not "car", nor "note" "not". */
const ENDINGS: readonly [RegExp, string][] = [
  [/(.[^su])s$/, '$1'],
  [/^([^aeiou]*[aeiouy][^aeiouwxy])(?:ing|ed)$/, '$1e'],
  [/^(.*[aeiouy].*)(?:ing|(?<!e)ed)$/, '$1'],
  [/(..)([bdgmnprt])\2$/, '$1$2'],
  [/^(?![^aeiou]*[aeiouy][^aeiouwxy]e$)(.+[^e])e$/, '$1'],
  [/(.[^aeiou])y$/, '$1i'],
];

const stemsByForms = new WeakMap<EnglishForms, Map<string, string>>();

/** The same for every form of a word, though it may be no word itself: "charge" and "charging" are both "charg". */
export function stemOf(typed: string, forms: EnglishForms): string {
  // A search stems hundreds of words, nearly all of them met before.
  const known = stemsByForms.get(forms) ?? new Map<string, string>();
  const remembered = known.get(typed);
  if (remembered) return remembered;
  const word = forms.usSpellings.get(typed) ?? typed;
  const base = SET_STEMS.has(word) ? word : (forms.irregularForms.get(word)?.[0] ?? word);
  const stem = SET_STEMS.get(base) ?? ENDINGS.reduce((left, [ending, kept]) => left.replace(ending, kept), base);
  stemsByForms.set(forms, known.set(typed, stem));
  return stem;
}

/** An English text without its contractions, tenses, articles and owners: "I've lost my keys" is "i have lose ones key". */
export const stemsOf = (text: string, forms: EnglishForms): string[] =>
  englishWords(text)
    .filter((word) => !DROPPED.has(word))
    .map((word) => stemOf(word, forms));

const WEIGHT = { slight: 0.1, light: 0.25, middling: 0.6, full: 1 };
const WEIGHTS = new Map(
  (
    [
      [WEIGHT.slight, 'be do ones it please some ani'],
      [WEIGHT.light, 'i you he she we they me him her them us this that there one will have get of for at in on with'],
      [WEIGHT.light, 'and or as by from so veri realli just'],
      [WEIGHT.middling, 'not can may what where when who why how which here up down out off over back about into too'],
      [WEIGHT.middling, 'go take make give put want need like'],
    ] as const
  ).flatMap(([weight, stems]) => stems.split(' ').map((stem): [string, number] => [stem, weight])),
);

/** How much of a phrase's meaning a stem carries. */
export const weightOf = (stem: string): number => WEIGHTS.get(stem) ?? WEIGHT.full;

/** Only these stems are indexed. */
export const isTelling = (stem: string): boolean => weightOf(stem) >= WEIGHT.middling;

/** True of the words that name something, unlike "not", "where" or "take". */
export const isWeighty = (stem: string): boolean => weightOf(stem) === WEIGHT.full;

/** The telling stems, or all of them for a phrase such as "this one" that has none. */
export function keyStems(stems: readonly string[]): string[] {
  const distinct = [...new Set(stems)];
  return distinct.some(isTelling) ? distinct.filter(isTelling) : distinct;
}
