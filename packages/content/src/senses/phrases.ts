/** Rewrites each outermost bracket of a sense, given what it holds. */
export function mapAsides(sense: string, rewrite: (aside: string, at: number) => string | null): string {
  if (!sense.includes('(')) return sense;
  let [written, depth, from] = ['', 0, 0];
  for (let at = 0; at < sense.length; at++) {
    if (sense[at] === '(' && depth++ === 0) {
      written += sense.slice(from, at);
      from = at;
    } else if (sense[at] === ')' && depth > 0 && --depth === 0) {
      const aside = rewrite(sense.slice(from + 1, at), from);
      written = aside ? `${written}(${aside})` : written.trimEnd();
      from = at + 1;
    }
  }
  return (written + sense.slice(from)).trim();
}

export const withoutBrackets = (sense: string): string => mapAsides(sense, () => null);

/** The ways in which a sense is put, with their asides: "to be (sb); to exist" gives "to be (sb)" and "to exist". */
export const wordingsOf = (sense: string): string[] => sense.split(/\s*;\s*(?![^(]*\))/).filter(Boolean);

/** The same without the asides. */
export const phrasesOf = (sense: string): string[] => wordingsOf(withoutBrackets(sense));

export const isVerb = (sense: string): boolean => /^(?:\([^)]*\) )*to [a-z(]/.test(sense);

const FILLERS = new Set("a an the to be sb sth sb's one's oneself of etc".split(' '));

/** Crude, but the same for a word and its regular inflections: live, lives, lived, living. */
export const stemsOf = (english: string): string[] =>
  (english.toLowerCase().match(/[a-z']+/g) ?? [])
    .filter((word) => !FILLERS.has(word))
    .map((word) => word.replace(/(?<=...)(?:ing|ed|es|s|e|ly)$/, '').replace(/(.)\1$/, '$1'));

/** The first of these, and as many more as fit in `room` letters, without repeats. */
export function joinWithin(phrases: readonly string[], room: number, most = Infinity): string {
  const shown: string[] = [];
  for (const phrase of new Set(phrases)) {
    if (shown.length > 0 && (shown.length === most || [...shown, phrase].join('; ').length > room)) break;
    shown.push(phrase);
  }
  return shown.join('; ');
}
