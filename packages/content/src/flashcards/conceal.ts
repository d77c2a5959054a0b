import { numberedPinyin, toneless } from '../pinyin';
import { wordingsOf } from '../senses';

export const BLANK = '＿';

/** What a prompt must not show. */
export interface ConcealedAnswer {
  /** Its characters, in each of their forms. */
  glyphs: readonly string[];
  /** Numbered. */
  pinyin: string;
}

const LATIN_WORD = /[\p{Script=Latin}\p{M}]+[1-5]?/gu;
// Blanking these would point at the pinyin of 啊, 按 or 有 more than leaving them does.
const EVERYDAY_ENGLISH = /^(a|an|he|she|me|you)$/i;

/**
 * True of "yuan" for 元, "Beijing" for 京 and "jiaozi" for 饺子. A plain lower-case word is English unless it is the
 * whole answer, so "change" is not cháng + e.
 */
function spellsOut(word: string, answer: readonly string[]): boolean {
  if (EVERYDAY_ENGLISH.test(word)) return false;
  const syllables = numberedPinyin(word.toLowerCase())?.split(' ').map(toneless) ?? [];
  if (word.toLowerCase() === answer.join('') || syllables.join('') === answer.join('')) return true;
  return /[^a-z]/.test(word) && ` ${syllables.join(' ')} `.includes(` ${answer.join(' ')} `);
}

export const blankGlyphs = (text: string, glyphs: readonly string[]): string =>
  [...text].map((glyph) => (glyphs.includes(glyph) ? BLANK : glyph)).join('');

/** A meaning with the answer blanked wherever it is quoted, in characters or in pinyin. */
export function conceal(meaning: string, { glyphs, pinyin }: ConcealedAnswer): string {
  const syllables = pinyin.toLowerCase().split(' ').map(toneless);
  return blankGlyphs(meaning, glyphs).replace(LATIN_WORD, (word) => (spellsOut(word, syllables) ? BLANK : word));
}

/** A concealed meaning, without the wordings that were nothing but the answer. Empty when all were. */
export const safeMeaning = (meaning: string, answer: ConcealedAnswer): string =>
  wordingsOf(conceal(meaning, answer).replaceAll(`${BLANK}, `, ''))
    .filter((wording) => /[\p{L}\d]/u.test(wording))
    .join('; ');
