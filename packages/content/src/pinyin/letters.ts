import type { Tone } from './display';

/** A letter of written pinyin, with what the marks and signs around it say. */
export interface PinyinLetter {
  /** Lower case, with ü for v and u:. */
  letter: string;
  capital: boolean;
  /** From a mark on the letter or a digit after it. */
  tone: Tone | null;
  /** A digit, space, hyphen or apostrophe follows, so no syllable runs on past this letter. */
  endsSyllable: boolean;
}

// The breve is a common stand-in for the caron.
const TONE_SIGNS: Partial<Record<string, Tone>> = {
  '\u0304': 1,
  '\u0301': 2,
  '\u030c': 3,
  '\u0306': 3,
  '\u0300': 4,
  1: 1,
  2: 2,
  3: 3,
  4: 4,
  5: 5,
  0: 5,
};
const SEPARATOR = /[\s'’‘`´·,-]/;
const LOOK_ALIKE_LETTERS: Partial<Record<string, string>> = { v: 'ü', ɑ: 'a', ɡ: 'g', ı: 'i' };

/** Null when the text holds a sign that pinyin has no use for, or two tones on one letter. */
export function pinyinLetters(text: string): PinyinLetter[] | null {
  const letters: PinyinLetter[] = [];
  for (const sign of text.normalize('NFD')) {
    const last = letters.at(-1);
    const lower = sign.toLowerCase();
    const tone = TONE_SIGNS[sign];
    if (/[a-zɑɡı]/.test(lower)) {
      const letter = LOOK_ALIKE_LETTERS[lower] ?? lower;
      letters.push({ letter, capital: lower !== sign, tone: null, endsSyllable: false });
    } else if (SEPARATOR.test(sign)) {
      if (last) last.endsSyllable = true;
    } else if (last && tone && last.tone === null) {
      last.tone = tone;
      last.endsSyllable ||= /\d/.test(sign);
    } else if (last?.letter === 'u' && (sign === '\u0308' || sign === ':')) last.letter = 'ü';
    else if (last?.letter === 'e' && sign === '\u0302') last.letter = 'ê';
    else return null;
  }
  return letters;
}

interface SyllableSpan {
  spelling: string;
  tone: Tone | null;
}

/** The letters from `start` to before `end` as one syllable; null when a boundary or a second tone lies within. */
export function syllableSpan(letters: readonly PinyinLetter[], start: number, end: number): SyllableSpan | null {
  let spelling = '';
  let tone: Tone | null = null;
  for (let index = start; index < end; index++) {
    const current = letters[index];
    if ((current.endsSyllable && index < end - 1) || (current.tone && tone)) return null;
    // After j, q, x and y the ü is written u.
    spelling += current.letter === 'ü' && /^[jqxy]$/.test(spelling) ? 'u' : current.letter;
    tone ??= current.tone;
  }
  return { spelling, tone };
}
