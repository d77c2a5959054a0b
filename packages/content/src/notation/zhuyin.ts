import { NASAL_SYLLABLES, SYLLABLES, type Tone } from '../pinyin';
import type { Token } from '../text';

export interface WrittenSyllable {
  /** With its tone, and with whatever parts it from the syllable before. */
  text: string;
  tone: Tone;
}

const signsBySpelling = (spellings: string, signs: string): Partial<Record<string, string>> =>
  Object.fromEntries(spellings.split(' ').map((spelling, index) => [spelling, signs[index]]));

const INITIALS = signsBySpelling(
  'b p m f d t n l g k h j q x zh ch sh r z c s ng',
  'ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙㄫ',
);
const VOWELS = signsBySpelling('i u ü a o e ê ai ei ao ou an en ang eng er', 'ㄧㄨㄩㄚㄛㄜㄝㄞㄟㄠㄡㄢㄣㄤㄥㄦ');

/** Undoes pinyin's short spellings, in order, which leaves an initial, a medial and an ending. */
const IN_FULL: readonly [RegExp, string][] = [
  [/^([zcs]h?|r)i$/, '$1'],
  [/^yu/, 'ü'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1ü'],
  [/iong$/, 'üeng'],
  [/ong$/, 'ueng'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/([iuü])(ng?)$/, '$1e$2'],
  [/([iü])e$/, '$1ê'],
];

const TONES: readonly Tone[] = [1, 2, 3, 4, 5];
const TONE_SIGNS = ['', 'ˊ', 'ˇ', 'ˋ'];
const NEUTRAL_DOT = '˙';
const ERHUA = 'ㄦ';

/** An en space. A plain one already parts the syllables of a word. */
const WORD_GAP = '\u2002';

/** Stands unseen between the signs of a syllable. Without it a line may break there, as between characters. */
export const SIGN_JOINER = '\u2060';

const unbroken = (signs: string): string => [...signs].join(SIGN_JOINER);

export const zhuyinInitial = (initial: string): string => INITIALS[initial] ?? initial;

/** One syllable without its tone: "zhuang" is ㄓㄨㄤ. Null for what is no syllable. */
function zhuyinSigns(spelling: string): string | null {
  if (spelling === 'r') return ERHUA;
  if (NASAL_SYLLABLES.has(spelling)) return spelling.replace(/ng|./g, zhuyinInitial);
  if (!SYLLABLES.has(spelling)) return null;
  const full = IN_FULL.reduce((text, [short, long]) => text.replace(short, long), spelling);
  const [, initial = '', medial = '', ending = ''] = /^([zcs]h|[^aeêiouü]?)([iuü]?)(.*)$/.exec(full) ?? [];
  return zhuyinInitial(initial) + (VOWELS[medial] ?? '') + (VOWELS[ending] ?? '');
}

function writeSyllable(numbered: string): WrittenSyllable {
  const [, letters, digit] = /^(\D+)([1-5])$/.exec(numbered) ?? [];
  // Without a tone it is a letter or a sign: the A of AA制 is not ㄚ.
  if (!letters) return { text: numbered === ',' ? '，' : numbered, tone: 5 };
  const tone = TONES[Number(digit) - 1];
  const signs = zhuyinSigns(letters.toLowerCase());
  if (signs === null || numbered === 'r5') return { text: signs ?? letters, tone };
  return { text: unbroken(tone === 5 ? NEUTRAL_DOT + signs : signs + TONE_SIGNS[tone - 1]), tone };
}

// A page of the Reader asks for hundreds, and there are only some 1,500.
const written = new Map<string, WrittenSyllable>();

/** As Taiwan's dictionaries print a word in a row: no sign for the first tone, a dot before, and ㄦ after the tone. */
export function zhuyinSyllables(numbered: string): WrittenSyllable[] {
  const syllables: WrittenSyllable[] = [];
  for (const syllable of numbered.split(' ').filter(Boolean)) {
    const own = written.get(syllable) ?? writeSyllable(syllable);
    written.set(syllable, own);
    const previous = syllables.at(-1);
    const isParted = previous && syllable !== ',' && previous.text !== '，';
    if (previous && syllable === 'r5') previous.text += SIGN_JOINER + ERHUA;
    else syllables.push({ text: isParted ? ` ${own.text}` : own.text, tone: own.tone });
  }
  return syllables;
}

/** "ni3 hao3" becomes "ㄋㄧˇ ㄏㄠˇ". */
export const zhuyinWord = (numbered: string): string =>
  zhuyinSyllables(numbered)
    .map(({ text }) => text)
    .join('');

const GAP_AT_PUNCTUATION = /\s*([，。、！？：；（）「」『』《》…—])\s*|(?<=[“‘])\s+|\s+(?=[”’,.!?])/g;

/** The zhuyin of annotated text: words set apart, with the text's own punctuation. */
export const runningZhuyin = (tokens: readonly Token[]): string =>
  tokens
    .map(({ traditional, pinyin }) => (pinyin ? zhuyinWord(pinyin) : traditional.trim()))
    .filter(Boolean)
    .join(WORD_GAP)
    .replace(GAP_AT_PUNCTUATION, '$1');
