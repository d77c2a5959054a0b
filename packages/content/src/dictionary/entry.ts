import type { Region, Spelling } from '../text';

export { entryId, parseEntryId } from '../text';

/** A word that an entry points at. Without pinyin it means every reading of that spelling. */
export interface WordReference extends Spelling {
  pinyin: string | null;
}

/** What one side says for a sense of a word. */
export interface Counterpart {
  region: Region;
  /** A few English words. */
  sense: string;
  words: WordReference[];
}

/** How the mainland and Taiwan differ over a word. */
export interface RegionalUse {
  /** Null where both sides use it, if only in other senses. */
  side: Region | null;
  counterparts: Counterpart[];
  /** What it means on each side, where that could mislead. */
  meanings: Record<Region, string> | null;
}

/** One spelling in each script with one reading. No field holds CC-CEDICT's markup. */
export interface Entry extends Spelling {
  id: string;
  /** Numbered pinyin. */
  pinyin: string;
  /** Everyday senses first. */
  senses: string[];
  measureWords: WordReference[];
  variantOf: WordReference[];
  seeAlso: WordReference[];
  /** CC-CEDICT's note, which may hold for one sense only. Screens use `taiwanReading`. */
  taiwanPinyin: string | null;
  /** Other attested readings ("also pr."). */
  otherPinyin: string[];
  /** Of this reading: 1 to 6, or 7 for the band 7-9. */
  hskLevel: number | null;
  /** In the dictionary part, on the main entry of a taught character: the level, 1 to 9, at which it is taught. */
  characterLevel?: number;
  /** In the dictionary part, where the two sides differ. */
  regional?: RegionalUse;
  /** Estimated uses per billion words of this reading and traditional form; 0 when never seen. */
  frequency: number;
  /**
   * Its parts of speech as far as known, a letter each and the main one first: verb, adjective, noun, Name, d adverb,
   * r pronoun, m number, q measure word, preposition, conjunction, u particle.
   */
  wordClasses: string;
  /** The few entries that we add to CC-CEDICT count as its own. */
  source: 'cedict' | 'unihan' | 'wiktionary';
}
