import { numberedPinyin } from '../pinyin';
import { hanGlyphs } from '../text';
import { hasLetters, hasTones } from './headword';

const ALTERNATIVES = /[,，;；、|｜\n]|(?<!\/)\/(?!\/)/;
const LONGEST_SYLLABLE_AS_TYPED = 10;

/** Leaves what pinyin is made of, and moves the digit of nar3 before its r. */
const tidy = (text: string) =>
  text.replace(/[^\p{L}\p{M}\d'’:]+|(?<![uU]):/gu, ' ').replace(/(?<=[a-z]{2})r([1-4])/g, '$1r');

function parse(text: string, syllables: number): string | null {
  if (text.length > syllables * LONGEST_SYLLABLE_AS_TYPED) return null;
  // Tones show how many syllables there are. Asked for two, the parser would stretch tǐng to "ti3 ng5".
  const reading = numberedPinyin(tidy(text), hasTones(text) ? undefined : syllables);
  return reading?.split(' ').length === syllables ? reading : null;
}

/** The numbered readings that a cell gives for a word, as in "jiao1, jiao4". None unless it holds only those. */
export function readingsIn(cell: string, word: string): string[] {
  const syllables = hanGlyphs(word).length;
  const whole = parse(cell, syllables) ?? parse(cell.replace(/[(（].*?[)）]/g, ''), syllables);
  if (whole) return [whole];
  const readings = cell.split(ALTERNATIVES).map((part) => parse(part, syllables));
  return readings.every((reading) => reading !== null) ? readings : [];
}

/** The same, or else pinyin of another length, as a word with digits in it has. */
export function looseReadingsIn(cell: string, word: string): string[] {
  const readings = readingsIn(cell, word);
  if (readings.length > 0 || !/\d/.test(word) || cell.length > word.length * 2 * LONGEST_SYLLABLE_AS_TYPED)
    return readings;
  return [numberedPinyin(tidy(cell))].filter((reading) => reading !== null);
}

export const PINYIN_THEN_MEANING = ' – ';

/** What is left of a line once its word or its pinyin is taken out, without the signs that joined them. */
export function remainder(text: string): string {
  const trimmed = text
    .replace(/^(?:[\s,，;；:：=–—/|)）\]]|-\s|"(?=[^"]*$))+/, '')
    .replace(/[\s,，;；:：=–—/|(（-]{1,20}$/, '');
  return hasLetters(trimmed) ? trimmed : '';
}

/** Parts the pinyin from the meaning in a text that may hold both: "háng – a row", "(háng) row", "row (háng)". */
export function splitGloss(gloss: string, word: string): { readings: string[]; meaning: string } {
  const [beforeDash] = gloss.split(PINYIN_THEN_MEANING);
  if (word && beforeDash !== gloss && (hasTones(beforeDash) || readingsIn(beforeDash, word).length > 0)) {
    return {
      readings: looseReadingsIn(beforeDash, word),
      meaning: gloss.slice(beforeDash.length + PINYIN_THEN_MEANING.length),
    };
  }

  const syllables = hanGlyphs(word).length;
  const starts = [...gloss.matchAll(/[\p{L}\p{M}\d'’]+(?::[\de]\w*)?/gu)]
    .slice(0, syllables)
    .map(({ index, 0: last }) => gloss.slice(0, index + last.length));
  for (const part of [...starts.reverse(), ...(gloss.match(/[(（[][^)）\]]*[)）\]]/g) ?? [])]) {
    const reading = parse(part, syllables);
    // Without tones it may as well be English, as "panda" is.
    if (reading) return { readings: [reading], meaning: hasTones(part) ? remainder(gloss.replace(part, '')) : gloss };
  }
  return { readings: [], meaning: gloss };
}
