const DATED_OR_LOCAL = /^\((?:[^)]*\b)?(?:literary|archaic|classical|old|obsolete|dialect|Cantonese|slang|vulgar)\b/i;
const SURNAME = /^(?:\([^)]*\) )?(?:a |two-character |Japanese )?surname\b/i;
const FRAGMENT = /^(?:\([^)]*\) )?used in /;
const COARSE = /\((?:[^)]*\b)?(?:vulgar|slang|offensive)\b/i;

export const isSurname = (sense: string): boolean => SURNAME.test(sense);
export const isFragment = (sense: string): boolean => FRAGMENT.test(sense);
export const isMarginal = (sense: string): boolean => DATED_OR_LOCAL.test(sense) || COARSE.test(sense);

/** 0 for an everyday sense, and more for those that a learner needs less. */
export const rarity = (sense: string): number =>
  isSurname(sense) ? 3 : isFragment(sense) ? 2 : isMarginal(sense) ? 1 : 0;

/** Without repeats, and with everyday senses before literary ones and surnames. */
export const everydayFirst = (senses: readonly string[]): string[] =>
  [...new Set(senses)].sort((a, b) => rarity(a) - rarity(b));

export function withoutBrackets(sense: string): string {
  const bare = sense.replace(/\s*\([^()]*\)/g, '');
  return bare === sense ? bare.trim() : withoutBrackets(bare);
}

/** The ways in which a sense is put: "to be (sb); to exist" gives "to be" and "to exist". */
export const phrasesOf = (sense: string): string[] =>
  withoutBrackets(sense)
    .split(/\s*;\s*/)
    .filter(Boolean);

const FILLERS = new Set("a an the to be sb sth sb's one's oneself of etc".split(' '));

/** Crude, but the same for a word and its regular inflections: live, lives, lived, living. */
export const stemsOf = (english: string): string[] =>
  (english.toLowerCase().match(/[a-z']+/g) ?? [])
    .filter((word) => !FILLERS.has(word))
    .map((word) => word.replace(/(?<=...)(?:ing|ed|es|s|e|ly)$/, '').replace(/(.)\1$/, '$1'));
