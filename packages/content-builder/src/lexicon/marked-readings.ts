import { numberedPinyin } from '@mandarin/content/pinyin';

const TONE_MARK = /[\u0304\u0301\u030c\u0300]/g;

export const withoutTones = (marked: string): string => marked.normalize('NFD').replace(TONE_MARK, '').normalize('NFC');

/** Only the letters of marked pinyin, each with its mark. */
export const pinyinLetters = (marked: string): string => marked.normalize('NFC').replace(/\P{L}/gu, '');

/**
 * Cuts a word's marked pinyin into one numbered syllable for each character, given the syllables that each can have.
 * The characters settle what spelling alone can't (fangan). Null when they don't fit.
 */
export function alignReading(marked: string, choices: readonly (readonly string[])[]): string[] | null {
  const letters = pinyinLetters(marked);
  if (choices.length === 0) return letters ? null : [];
  const plain = withoutTones(letters).toLowerCase();
  for (const choice of choices[0]) {
    const sound = choice.slice(0, -1);
    const rest = plain.startsWith(sound) && alignReading(letters.slice(sound.length), choices.slice(1));
    if (!rest) continue;
    // The r of erhua is no syllable on its own.
    const syllable = sound === 'r' ? choice : numberedPinyin(letters.slice(0, sound.length), 1);
    if (syllable) return [syllable, ...rest];
  }
  return null;
}
