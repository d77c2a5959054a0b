/** The classes of an English word, as the written senses abbreviate them. */
export const ENGLISH_CLASSES = [
  'n',
  'v',
  'adj',
  'adv',
  'prep',
  'conj',
  'pron',
  'det',
  'num',
  'interj',
  'modal',
] as const;
export type EnglishClass = (typeof ENGLISH_CLASSES)[number];

/** A rank, or the packed tokens of what is no single entry, and when it is used. */
export type SenseWord = [word: number | string, note?: string];

/** One sense of an English term with its usual translations. The `english` table holds a term's senses as JSON. */
export type SenseRecord = [wordClass: EnglishClass, label: string, words: SenseWord[]];
