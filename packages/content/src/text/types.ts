export type Script = 'simplified' | 'traditional';

/** How readings are written. */
export type Notation = 'pinyin' | 'zhuyin';

/** Whose readings, words and stroke forms come first. */
export type Region = 'mainland' | 'taiwan';

/** One word or text in both scripts: `spelling[script]` is what the learner sees. */
export type Spelling = Record<Script, string>;

/** A `foreign` name is spelled by sound, and may be of a person or a place. */
export type NameKind = 'person' | 'surname' | 'place' | 'foreign';

/** A word, or a run of punctuation, digits or Latin letters, of annotated text. */
export interface Token extends Spelling {
  /** Numbered pinyin in dictionary tones, an item for each character (T恤 is `T xu4`); null without a reading. */
  pinyin: string | null;
  entryId: string | null;
  /** On a name that the dictionary lacks, and on a surname. */
  name?: NameKind;
}
