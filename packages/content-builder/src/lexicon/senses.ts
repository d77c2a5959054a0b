const DATED_OR_LOCAL = /^\((?:[^)]*\b)?(?:literary|archaic|classical|old|obsolete|dialect|Cantonese|slang|vulgar)\b/i;
const SURNAME = /^(?:\([^)]*\) )?(?:a |two-character |Japanese )?surname\b/i;
const FRAGMENT = /^(?:\([^)]*\) )?used in /;
const COARSE = /\((?:[^)]*\b)?(?:vulgar|slang|offensive)\b/i;

export const isSurname = (sense: string): boolean => SURNAME.test(sense);
export const isFragment = (sense: string): boolean => FRAGMENT.test(sense);
export const isMarginal = (sense: string): boolean => DATED_OR_LOCAL.test(sense) || COARSE.test(sense);

const rarity = (sense: string) => (isSurname(sense) ? 3 : isFragment(sense) ? 2 : isMarginal(sense) ? 1 : 0);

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

const SHORT_MEANING_LENGTH = 30;
const LONGEST_PHRASE = 48;

function shortened(phrase: string): string {
  if (phrase.length <= LONGEST_PHRASE) return phrase;
  const [clause] = phrase.split(/[,:] /);
  return clause.length <= LONGEST_PHRASE ? clause : `${clause.slice(0, clause.lastIndexOf(' ', LONGEST_PHRASE))}…`;
}

/** A few words from the first senses, for a tile or a card. No Chinese is left in it to give a quiz's answer away. */
export function shortMeaning(senses: readonly string[]): string {
  const leading = senses.filter((sense) => rarity(sense) === rarity(senses[0]));
  const phrases = leading.flatMap((sense) => {
    const quoted = isFragment(sense) && /“(.+?)”/.exec(sense);
    if (quoted) return [`(in “${quoted[1]}”)`];
    // Some senses are nothing but a description: "(completed action marker)".
    const plain = phrasesOf(sense);
    return plain.length > 0 ? plain : [sense.replace(/^\((.*)\)$/, '$1')];
  });
  const [first, ...others] = new Set(
    phrases.map((phrase) => shortened(withoutChinese(phrase))).filter((phrase) => /\w/.test(phrase)),
  );
  const chosen = [first ?? senses[0]];
  for (const phrase of others) {
    if (chosen.length === 3 || [...chosen, phrase].join('; ').length > SHORT_MEANING_LENGTH) break;
    chosen.push(phrase);
  }
  return chosen.join('; ');
}

const withoutChinese = (phrase: string) =>
  phrase
    .replace(/(?:,? (?:as in|in|e\.g\.|of|for|with))?\s*\p{Script=Han}+(?: \([^)]*\))?/gu, '')
    .replace(/^[\s,]+|[\s,]+$/g, '');
