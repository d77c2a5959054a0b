import type { WordReference } from '../dictionary/entry';
import type { Spelling } from '../text';

/** One of the characters that the app teaches. `traditional` is its usual traditional form. */
export interface TaughtCharacter extends Spelling {
  /** The simplified glyph. */
  id: string;
  /** Its main reading, in numbered pinyin. */
  pinyin: string;
  /** A few words, for a tile or a card. */
  meaning: string;
  /** 1 to 9. */
  level: number;
}

export interface GlyphReading {
  /** Numbered, in lower case. */
  pinyin: string;
  /** Everyday senses first, surnames and variants last. Never empty. */
  meanings: string[];
  /** Our own wording of its main senses, where the first of `meanings` would mislead. */
  writtenSenses?: string[];
  measureWords: WordReference[];
  taiwanPinyin: string | null;
  /** The entries that this reading gathers, the commonest first. */
  entryIds: string[];
}

/**
 * What is known of one glyph. `simplified` and `traditional` are how each script usually writes it: 发 gives 发 and 發,
 * and 髮 gives 发 and 髮.
 */
export interface GlyphInfo extends Spelling {
  glyph: string;
  /** The id of its character, which is the simplified glyph. */
  id: string;
  /** 1 to 9, or null for a character that isn't taught. */
  level: number | null;
  /** The other everyday forms of its character, the simplified one first: 髮 gives 发 and 發. */
  siblings: string[];
  /** The commonest first, and true to this form: 麵 is only noodles. Never empty. */
  readings: GlyphReading[];
  /** What differs in traditional text, where 面 is never noodles, 后 is an empress, and 著 mostly stands for 着. */
  inTraditional: Pick<GlyphInfo, 'id' | 'level' | 'meaning' | 'readings'> | null;
  /** A few words on its main reading. */
  meaning: string;
}
