export type Script = 'simplified' | 'traditional';

/** One word or text in both scripts: `spelling[script]` is what the learner sees. */
export type Spelling = Record<Script, string>;

/** A word, or a run of punctuation, digits or Latin letters, of annotated text. */
export interface Token extends Spelling {
  /** Numbered pinyin in dictionary tones, one syllable for each character; null where there is no reading. */
  pinyin: string | null;
  entryId: string | null;
}
