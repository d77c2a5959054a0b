import type { Dictionary } from '../dictionary';

/** "to" marks a verb, and "a" stands for any article. */
export type Marker = 'to' | 'a';

export interface EnglishPhrase {
  marker: Marker | null;
  /** In lower case, without the marker. */
  words: string[];
}

const CONTRACTIONS: readonly [RegExp, string][] = [
  [/\bcan'?t\b|\bcannot\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/\b(do|does|did|is|are|was|were|has|have|could|should|would)nt\b/g, '$1 not'],
  [/'re\b/g, ' are'],
  [/\b(you|they)re\b/g, '$1 are'],
  [/\bi'?m\b/g, 'i am'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/\b(it|that|what|where|who|how|there|he|she)'s\b/g, '$1 is'],
];
const WORD = /[a-z\d]+/g;
/** Most text has no accent, dot or contraction, and the builder reads half a million glosses. */
const NEEDS_CARE = /[^a-z ;()-]|nt\b|cannot|(?:you|they)re|\bim\b/;
const MARKERS = new Map<string, Marker>([
  ['to', 'to'],
  ['a', 'a'],
  ['an', 'a'],
  ['the', 'a'],
]);
const PLACEHOLDERS = new Set(['sb', 'sth', 'someone', 'somebody', 'something']);

/** In words. A longer phrase is found by the words in it. */
export const LONGEST_TERM = 4;

/** Too common in definitions to say anything about them. They count only within a whole sense. */
export const FILLER_WORDS: ReadonlySet<string> = new Set(
  'a an and as at be by etc eg for from ie in is it its of on one ones or sb sbs sth that the to with'.split(' '),
);

/** The words of an English text in lower case, without accents or apostrophes. */
export function englishWords(text: string): string[] {
  const lower = text.toLowerCase();
  if (!NEEDS_CARE.test(lower)) return lower.match(WORD) ?? [];
  const plain = lower.normalize('NFD').replace(/\p{M}/gu, '').replace(/[’‘`]/g, "'");
  const expanded = CONTRACTIONS.reduce((result, [short, full]) => result.replace(short, full), plain);
  return expanded.replace(/'|\.(?=[a-z]\b)|,(?=\d{3})/g, '').match(WORD) ?? [];
}

/** Reads a gloss or a query the same way: "to look after sb" is the verb "look after". */
export function englishPhrase(text: string): EnglishPhrase {
  const all = englishWords(text);
  const marker = (all.length > 1 && MARKERS.get(all[0])) || null;
  const words = marker ? all.slice(1) : all;
  const kept = words.filter((word, index) => index === 0 || !PLACEHOLDERS.has(word));
  return { marker, words: kept };
}

const QUESTION_FRAMES = [
  /^(?:how (?:do (?:you|i)|to) (?:say|write)|(?:what is )?(?:the )?(?:chinese|mandarin|(?:chinese )?word) for|meaning of) (.+)$/,
  /^what does (.+) mean$/,
  /^(?:what is )?(.+) in (?:chinese|mandarin)$/,
];

/** What a question asks the dictionary for: "how do you say cat in Chinese" asks for "cat". */
export const askedFor = (text: string): string =>
  QUESTION_FRAMES.reduce((asked, frame) => frame.exec(englishWords(asked).join(' '))?.[1] ?? asked, text);

const SUFFIX_RULES: readonly [RegExp, string][] = [
  [/(..)i(?:es|ed)$/, '$1y'],
  [/(.[^su])s$/, '$1'],
  [/(.(?:s|x|z|ch|sh|o))es$/, '$1'],
  [/(..[^e]|.[^e]|.ee)(?:ed|ing)$/, '$1e'],
  [/(.ee)d$/, '$1'],
  [/(..)(?:ed|ing)$/, '$1'],
  [/(..([bdglmnprt]))\2(?:ed|ing)$/, '$1'],
];

/** What a word would be an inflection of. Regular endings are only guessed, so some guesses are no words. */
export function baseForms(word: string, irregularForms: Dictionary['irregularForms']): readonly string[] {
  return (
    irregularForms.get(word) ??
    SUFFIX_RULES.filter(([suffix]) => suffix.test(word)).map(([suffix, base]) => word.replace(suffix, base))
  );
}

/** What is left of a word when the usual misspellings are ignored: "tommorow" and "tomorrow" are both "tmrw". */
export const skeletonOf = (word: string): string =>
  word
    .replace(/ph/g, 'f')
    .replace(/s?c(?=[eiy])|z/g, 's')
    .replace(/ck?|q/g, 'k')
    .replace(/^[aeiou]/, '_')
    .replace(/[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
