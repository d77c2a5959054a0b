import type { PinyinLetter } from '../pinyin';

/*
 * The index holds a reading as its bare letters and a shape of the same length, which gives each letter the tone of its
 * syllable: 1 to 5 on a syllable's last letter and a to e on the others. So "fang1 an4" is "fangan" and "aaa1d4". Typed
 * pinyin becomes letters and a GLOB over shapes, which tries every split at once without having to list them.
 */

const INNER_TONES = 'abcde';

interface ReadingKey {
  letters: string;
  shape: string;
}

const indexLetters = (text: string) =>
  text
    .toLowerCase()
    .replaceAll('ü', 'v')
    .replaceAll('ê', 'e')
    .replace(/[^a-z]/g, '');

export function readingKey(numbered: string): ReadingKey {
  const key = { letters: '', shape: '' };
  for (const syllable of numbered.split(' ')) {
    const letters = indexLetters(syllable);
    if (!letters) continue;
    // Erhua takes the tone before it, since the digit of "wanr2" comes after the r.
    const tone = syllable === 'r5' && key.shape ? key.shape.slice(-1) : (/[1-5]$/.exec(syllable)?.[0] ?? '5');
    key.letters += letters;
    key.shape += INNER_TONES[Number(tone) - 1].repeat(letters.length - 1) + tone;
  }
  return key;
}

export interface TypedPinyin {
  letters: string;
  /** For each letter, a GLOB of the shapes that its typed tone and syllable break allow. */
  shapeGlobs: string[];
  hasTones: boolean;
}

function letterGlob({ letter, tone, endsSyllable }: PinyinLetter, previous: PinyinLetter | undefined): string {
  const isErhua = letter === 'r' && tone === 5 && previous?.letter !== 'e';
  if (tone === null || isErhua) return endsSyllable ? '[1-5]' : '?';
  return endsSyllable ? `${tone}` : `[${INNER_TONES[tone - 1]}${tone}]`;
}

export function typedPinyin(typed: readonly PinyinLetter[]): TypedPinyin {
  return {
    // After j, q, x and y the ü is written u.
    letters: indexLetters(typed.map(({ letter }) => letter).join('')).replace(/([jqxy])v/g, '$1u'),
    shapeGlobs: typed.map((letter, index) => letterGlob(letter, typed[index - 1])),
    hasTones: typed.some(({ tone }) => tone !== null),
  };
}
