import { formOf, pinyinByCharacter, type WordLookup } from '@mandarin/content/annotate';
import { inRunningForms } from '@mandarin/content/text';
import type { Label } from './lesson';

/** A capital in the syllable asks for a proper noun. */
export const readingLabel = (at: number, syllable: string): Label => ({
  at,
  fits(word, place) {
    const own = pinyinByCharacter(word)?.split(' ')[place];
    return own === syllable || own?.toLowerCase() === syllable;
  },
});

export const formLabel = (at: number, glyph: string): Label => ({
  at,
  fits: (word, place) => [...formOf(word)][place] === inRunningForms(glyph),
});

/** Whether a character makes a word with a neighbour. The word then settles it, and a label would teach nothing. */
export const isInPair = (text: string, at: number, lookUp: WordLookup): boolean =>
  [at - 1, at].some((from) => from >= 0 && from + 2 <= text.length && lookUp(text.slice(from, from + 2)).length > 0);
