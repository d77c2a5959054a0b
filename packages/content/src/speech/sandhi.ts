import type { Token } from '../text';

export type SpokenWord = Pick<Token, 'simplified'> & { pinyin: string };

export interface Syllable {
  glyph: string;
  letters: string;
  /** As the dictionary gives it; 0 for what is no syllable, such as the T of T恤. */
  tone: number;
  /** The tone that is said. */
  said: number;
}

const NUMERALS = '〇零一二三四五六七八九十';
/** 一 keeps its first tone in ordinals, among other digits, and in dates. */
const KEEPS_YI_AFTER = new Set('第十零〇');
const KEEPS_YI_BEFORE = new Set(`月号${NUMERALS}`);
/** And where it closes a word inside a longer one: 统一体, 唯一性, 星期一早上. */
const YI_ENDS_WORD_AFTER = new Set('统唯惟单划专初周期之');
const DECIMAL = new RegExp(`^一点[${NUMERALS}]+$`);

export const isErhua = ({ letters, tone }: Syllable): boolean => letters === 'r' && tone === 5;

export const syllableKey = ({ letters, said }: Syllable): string => `${letters}${said}`;

function syllablesOf({ simplified, pinyin }: SpokenWord): Syllable[] {
  const glyphs = [...simplified];
  return pinyin
    .toLowerCase()
    .split(' ')
    .map((numbered, index) => {
      const [, letters = numbered, digit = '0'] = /^(\D+)([1-5])$/.exec(numbered) ?? [];
      return { glyph: glyphs[index] ?? '', letters, tone: Number(digit), said: Number(digit) };
    })
    .filter(({ letters }) => /[a-zê]/.test(letters));
}

function toneOfYi(word: Syllable[], index: number, previous: Syllable | undefined, next: Syllable): number {
  const endsWord = index > 0 && (index === word.length - 1 || YI_ENDS_WORD_AFTER.has(word[index - 1].glyph));
  const isDigit = KEEPS_YI_AFTER.has(previous?.glyph ?? '') || KEEPS_YI_BEFORE.has(next.glyph);
  const isDayOfMonth = previous?.glyph === '月' && next.glyph === '日';
  const isDecimal = DECIMAL.test(word.map(({ glyph }) => glyph).join(''));
  if (endsWord || isDigit || isDayOfMonth || isDecimal) return 1;
  // The neutral 个 of 一个 is a fourth tone underneath.
  return next.tone === 4 || next.tone === 5 ? 2 : 4;
}

function changeYiAndBu(words: Syllable[][]): void {
  words.forEach((word, wordIndex) =>
    word.forEach((syllable, index) => {
      const previous = word[index - 1] ?? words[wordIndex - 1]?.at(-1);
      const next: Syllable | undefined = word[index + 1] ?? words[wordIndex + 1]?.[0];
      if (!next) return;
      if (syllable.glyph === '不' && syllable.tone === 4 && next.tone === 4) syllable.said = 2;
      if (syllable.glyph === '一' && syllable.tone === 1) syllable.said = toneOfYi(word, index, previous, next);
    }),
  );
}

/**
 * Inside a word every third tone but the last rises: 展览馆 is zhán lán guǎn. Between words the change runs from the
 * end of the phrase, and a tone that has risen raises no other: 我很好 is wǒ hén hǎo.
 */
function raiseThirdTones(words: Syllable[][]): void {
  let following: Syllable | undefined;
  for (const word of [...words].reverse()) {
    const syllables = word.filter((syllable) => !isErhua(syllable));
    syllables.forEach((syllable, index) => {
      const nextTone = syllables[index + 1]?.tone ?? following?.said;
      if (syllable.tone === 3 && nextTone === 3) syllable.said = 2;
    });
    following = syllables[0] ?? following;
  }
}

/** The syllables of each word of a phrase that is said without a pause, with their tones as said. */
export function sayPhrase(phrase: readonly SpokenWord[]): Syllable[][] {
  const words = phrase.map(syllablesOf);
  changeYiAndBu(words);
  raiseThirdTones(words);
  return words;
}

/** Names the recording of a word that is said alone: 不是 is "bu2 shi4". Words that sound alike share one. */
export const recordingKey = (word: SpokenWord): string => sayPhrase([word])[0].map(syllableKey).join(' ');
