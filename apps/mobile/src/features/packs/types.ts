import type { Spelling } from '@mandarin/content/text';

/** A pack that subjects can be saved to: "Saved from reading" or one of the learner's own. */
export interface SavedPack {
  id: string;
  name: string;
  /** In the order of saving. */
  subjectIds: readonly string[];
}

export interface LevelPack extends SavedPack {
  level: number;
  holds: 'characters' | 'words';
}

/** What a learner asks to save: characters as they are shown, or a word, phrase or character in one reading. */
export type Savable =
  | { glyphs: readonly string[] }
  | {
      word: Spelling & { pinyin: string | null };
      /** The sentence that it was met in. */
      sentence?: Spelling;
      /** Only for a phrase, whose meaning the dictionary doesn't have. */
      meaning?: string;
    };
