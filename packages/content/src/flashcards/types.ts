/** A word that settles which character a prompt means. Neither field gives the character away. */
export interface Cue {
  /** With the character blanked: 其＿. */
  word: string;
  meaning: string;
}

export type Prompt =
  | { shows: 'glyph' }
  | { shows: 'meaning'; meaning: string; cue: Cue | null }
  /** `meaning` is given where no word tells the character from others of the same sound. */
  | { shows: 'sound'; pinyin: string; cue: Cue | null; meaning: string | null };

interface ExampleWord {
  word: string;
  pinyin: string;
  meaning: string;
}

/** Both sides of a review card, in the learner's script. */
export interface Flashcard {
  prompt: Prompt;
  glyph: string;
  /** The commonest first. Empty for a character that this content pack lacks. */
  readings: { pinyin: string; meaning: string }[];
  example: ExampleWord | null;
}

export interface FlashcardRequest {
  characterId: string;
  /** The traditional form that was saved, which also narrows the meanings: 麵 is only noodles. */
  form: string | null;
  shows: Prompt['shows'];
}
