import { numberedPinyin, toneless } from '../pinyin';

export const BLANK = '＿';

/** What a prompt must not show. */
export interface Answer {
  /** The character in each of its forms. */
  glyphs: readonly string[];
  /** Numbered. */
  pinyin: string;
}

// Senses quote other words as "环保 (huánbǎo)".
const QUOTED_PINYIN = /(\p{Script=Han}) \([\p{Script=Latin}\p{M}’', ]*[À-ǜ][\p{Script=Latin}\p{M}’', ]*\)/gu;
const LATIN_WORD = /[\p{Script=Latin}\p{M}]+[1-5]?/gu;
// Blanking these would point at the pinyin of 啊, 按 or 有 more than leaving them does.
const EVERYDAY_ENGLISH = /^(a|an|he|she|me|you)$/i;

/** True of "yuan" for 元, and of "Beijing" for 京. A plain lower-case word is English, so "change" is not cháng + e. */
function spellsOut(word: string, syllable: string): boolean {
  if (EVERYDAY_ENGLISH.test(word)) return false;
  const syllables = numberedPinyin(word.toLowerCase())?.split(' ').map(toneless) ?? [];
  return syllables.includes(syllable) && (syllables.length === 1 || /[^a-z]/.test(word));
}

export const blankGlyphs = (text: string, glyphs: readonly string[]): string =>
  [...text].map((glyph) => (glyphs.includes(glyph) ? BLANK : glyph)).join('');

/** A sense with the answer blanked wherever it is quoted, in characters or in pinyin. */
export function conceal(sense: string, { glyphs, pinyin }: Answer): string {
  const syllable = toneless(pinyin);
  return blankGlyphs(sense.replace(QUOTED_PINYIN, '$1'), glyphs).replace(LATIN_WORD, (word) =>
    spellsOut(word, syllable) ? BLANK : word,
  );
}

/** The senses that need no blank or, when every one does, all of them concealed. */
export function safeSenses(senses: readonly string[], answer: Answer): string[] {
  const concealed = senses.map((sense) => conceal(sense, answer));
  const whole = concealed.filter((sense) => !sense.includes(BLANK));
  return whole.length > 0 ? whole : concealed;
}
