/*
 * The pack stores numbered pinyin: syllables parted by spaces, each ending in its tone (5 is neutral), with ü
 * written out, proper nouns capitalised and erhua as its own syllable: "lü4 se4", "Bei3 jing1", "wan2 r5".
 */

export type Tone = 1 | 2 | 3 | 4 | 5;

interface MarkedSyllable {
  /** With its tone mark, and with the apostrophe or space that parts it from the syllable before. */
  text: string;
  tone: Tone;
}

const TONES: readonly Tone[] = [1, 2, 3, 4, 5];
const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];
// In order: a or e; the o of ou; the last vowel; the nasal of a syllable without one (ń, ḿ).
const MARK_BEARERS = [/[aeê]/i, /o(?=u)/i, /[iouü](?![iouü])/i, /[mn]/i];

function markTone(letters: string, tone: Tone): string {
  const bearer = MARK_BEARERS.find((pattern) => pattern.test(letters));
  return bearer ? letters.replace(bearer, (letter) => letter + TONE_MARKS[tone - 1]).normalize('NFC') : letters;
}

/** A saying of more syllables can't be read, or wrapped, as one word. */
const LONGEST_JOINED = 6;

function separatorBefore(syllable: string, previous: string, isSaying: boolean): string {
  if (syllable === ',') return '';
  const isSyllable = (text: string) => /[1-5]$/.test(text) && text.length > 1;
  if (isSaying || !isSyllable(syllable) || !isSyllable(previous) || /^[A-Z]/.test(syllable)) return ' ';
  return /^[aeo]/.test(syllable) ? '’' : '';
}

/** Splits the numbered pinyin of one word into the syllables that a reader sees. Erhua joins its syllable. */
export function markedSyllables(numbered: string): MarkedSyllable[] {
  const marked: MarkedSyllable[] = [];
  const syllables = numbered.split(' ').filter(Boolean);
  syllables.forEach((syllable, index) => {
    const previous = marked.at(-1);
    if (syllable === 'r5' && previous) {
      previous.text += 'r';
      return;
    }
    const [, letters = syllable, digit = '5'] = /^(\D+)([1-5])$/.exec(syllable) ?? [];
    const tone = TONES[Number(digit) - 1];
    const separator = previous
      ? separatorBefore(syllable, syllables[index - 1], syllables.length > LONGEST_JOINED)
      : '';
    marked.push({ text: separator + markTone(letters, tone), tone });
  });
  return marked;
}

/** "ni3 hao3" becomes "nǐhǎo". */
export const markedPinyin = (numbered: string): string =>
  markedSyllables(numbered)
    .map(({ text }) => text)
    .join('');
