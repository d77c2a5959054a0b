const TONE_MARKS = '\u0304\u0301\u030c\u0300';
const TONE_MARK = new RegExp(`[${TONE_MARKS}]`, 'g');

export const withoutTones = (marked: string): string => marked.normalize('NFD').replace(TONE_MARK, '').normalize('NFC');

/** "hǎo" becomes "hao3". */
export function numberedSyllable(marked: string): string {
  const [mark] = marked.normalize('NFD').match(TONE_MARK) ?? [];
  return `${withoutTones(marked)}${mark ? TONE_MARKS.indexOf(mark) + 1 : 5}`;
}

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
    if (rest) return [numberedSyllable(letters.slice(0, sound.length)), ...rest];
  }
  return null;
}
