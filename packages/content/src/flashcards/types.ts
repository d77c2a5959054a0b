import type { Region } from '../text';

/** A word that settles which character a prompt means. Neither field gives the character away. */
export interface PromptCue {
  /** With the character blanked: 其＿. */
  word: string;
  meaning: string;
}

/** What leaves a prompt with one answer. */
interface Hints {
  /** How many characters the answer has. */
  length: number;
  cue: PromptCue | null;
  /** Words that the rest of the prompt fits too, in the learner's script. */
  not: string[];
}

export type Prompt =
  | { shows: 'glyph' }
  | ({ shows: 'meaning'; meaning: string } & Hints)
  /** `meaning` is given where no cue tells the answer from others of the same sound. */
  | ({ shows: 'sound'; pinyin: string; meaning: string | null } & Hints);

interface ExampleWord {
  word: string;
  pinyin: string;
  meaning: string;
}

/** Both sides of a review card, in the learner's script. */
export interface Flashcard {
  prompt: Prompt;
  /** The character, word or phrase. */
  glyph: string;
  /** The one that is studied first. Empty where nothing is known of the subject. */
  readings: { pinyin: string; meaning: string }[];
  /** Only a character has one. */
  example: ExampleWord | null;
}

export interface FlashcardRequest {
  subjectId: string;
  shows: Prompt['shows'];
  /** Whose readings are heard, which decides what sounds alike. The card's own pinyin stays the dictionary's. */
  region?: Region;
  /** What the learner wrote for it, which comes before the dictionary. An empty field says nothing. */
  own?: { pinyin: string | null; meaning: string | null };
}
