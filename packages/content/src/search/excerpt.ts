import { everydaySenses, labelledSenses } from '../senses';
import { baseForms, englishPhrase, englishWords, FILLER_WORDS } from './english-words';

export interface ExcerptPiece {
  text: string;
  isMatch: boolean;
}

/** The English that found an entry. */
export interface Highlight {
  /** The query's words, with their other spellings and base forms. */
  words: readonly string[];
  /** The query's last word, where it is only a beginning. */
  beginning?: string;
}

/** In characters: a little more than two lines of a row hold on a phone. */
const EXCERPT_LENGTH = 110;
/** A match that lies further into its gloss than this would fall off the row's first line. */
const LONGEST_LEAD_IN = 36;
const LEAST_STEM = 6;
const WORD = /([\p{Script=Latin}\d]+(?:['’][a-z]+)?)/u;
/** An explanation, unlike a label such as (Tw) or (vulgar). */
const LONG_ASIDE = /\s*\([^()]{14,}\)/g;
const NO_IRREGULARS = new Map<string, string[]>();

/** True of "arrogant" and "arrogance", which the index also takes for each other. */
function sharesStem(a: string, b: string): boolean {
  const stem = Math.max(LEAST_STEM, Math.min(a.length, b.length) - 2);
  return a === b || (a.length >= stem && a.slice(0, stem) === b.slice(0, stem));
}

function isMatch(text: string, { words, beginning }: Highlight): boolean {
  // Every regular form keeps its first letter, which rules out most words before their endings are tried.
  const mayMatch = (own: string) => words.some((word) => word[0] === own[0]) || own[0] === beginning?.[0];
  const forms = englishWords(text)
    .filter(mayMatch)
    .flatMap((word) => [word, ...baseForms(word, NO_IRREGULARS)]);
  return forms.some(
    (form) => words.some((word) => sharesStem(word, form)) || (beginning !== undefined && form.startsWith(beginning)),
  );
}

/** A gloss that is the query beats one that mentions it, which beats one that has it only in brackets. */
function closeness(gloss: string, highlight: Highlight): number {
  const { words } = englishPhrase(gloss.replace(/\([^)]*\)/g, ''));
  const matched = words.filter((word) => isMatch(word, highlight));
  const telling = matched.filter((word) => !FILLER_WORDS.has(word) || matched.length === words.length);
  return telling.length ? telling.length + matched.length / words.length : Number(isMatch(gloss, highlight)) / 2;
}

function closestFirst(glosses: string[], highlight: Highlight): string[] {
  const scores = glosses.map((gloss) => closeness(gloss, highlight));
  const closest = scores.indexOf(Math.max(...scores));
  return [glosses[closest], ...glosses.filter((_, index) => index !== closest)];
}

function inBrief(glosses: readonly string[]): string {
  // Some glosses are nothing but an explanation: "(completed action marker)".
  const brief = glosses.map((gloss) => gloss.replace(LONG_ASIDE, '').trim() || gloss);
  return [...new Set(brief)].join('; ').slice(0, EXCERPT_LENGTH);
}

/** The everyday senses, and a rarer one under its label only where that is what matched. */
function sensesToShow(senses: readonly string[], highlight: Highlight | undefined): string[] {
  const everyday = everydaySenses(senses);
  if (!highlight || everyday.some((sense) => isMatch(sense, highlight))) return everyday;
  const matched = labelledSenses(senses).find(({ text }) => isMatch(text, highlight));
  return matched ? [matched.label ? `(${matched.label}) ${matched.text}` : matched.text, ...everyday] : everyday;
}

/** Some English, cut where the words that matched start and end. */
export function markedPieces(english: string, highlight: Highlight): ExcerptPiece[] {
  const pieces: ExcerptPiece[] = [];
  english.split(WORD).forEach((text, index) => {
    const piece = { text, isMatch: index % 2 === 1 && isMatch(text, highlight) };
    const last = pieces.at(-1);
    if (last?.isMatch === piece.isMatch) last.text += text;
    else if (text) pieces.push(piece);
  });
  return pieces;
}

/** The start of an entry's senses for a result row: the gloss that matched comes first, with the match marked. */
export function excerptOf(senses: readonly string[], highlight?: Highlight): ExcerptPiece[] {
  const glosses = sensesToShow(senses, highlight).flatMap((sense) => sense.split(/; (?![^(]*\))/));
  if (!highlight || !glosses.length) return [{ text: inBrief(glosses), isMatch: false }];
  const [closest, ...others] = closestFirst(glosses, highlight);
  const pieces = markedPieces(closest, highlight);
  const [leadIn] = pieces;
  if (pieces.length > 1 && !leadIn.isMatch && leadIn.text.length > LONGEST_LEAD_IN) {
    leadIn.text = leadIn.text.slice(-LONGEST_LEAD_IN).replace(/^\S*\s/, '…');
  }
  return others.length ? [...pieces, { text: `; ${inBrief(others)}`, isMatch: false }] : pieces;
}
