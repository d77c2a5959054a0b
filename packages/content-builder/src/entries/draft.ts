import { entryId, type Entry } from '@mandarin/content/dictionary';
import type { Spelling } from '@mandarin/content/text';

/**
 * How much of its spelling's use an entry can claim. A `variant` only points at another entry, a `fragment` is only
 * used inside other words, and a `marginal` entry has nothing but literary, dialect or slang senses.
 */
export type EntryStanding = 'word' | 'name' | 'surname' | 'marginal' | 'fragment' | 'variant';

/** An entry while it is being built. */
export interface Draft {
  entry: Entry;
  standing: EntryStanding;
}

export function newEntry(word: Spelling & { pinyin: string }, source: Entry['source'], senses: string[] = []): Entry {
  return {
    id: entryId(word),
    simplified: word.simplified,
    traditional: word.traditional,
    pinyin: word.pinyin,
    senses,
    measureWords: [],
    variantOf: [],
    seeAlso: [],
    taiwanPinyin: null,
    otherPinyin: [],
    hskLevel: null,
    frequency: 0,
    wordClasses: '',
    source,
  };
}

export const isSingleGlyph = ({ simplified }: Spelling): boolean =>
  simplified.length === 1 || (simplified.length === 2 && [...simplified].length === 1);

export interface GlyphInWord extends Spelling {
  /** In lower case. */
  syllable: string;
}

/** Each character of a word with its syllable; nothing where they don't pair up (21三体综合症). */
export function glyphUses(entry: Spelling & { pinyin: string }): GlyphInWord[] {
  const [simplified, traditional] = [[...entry.simplified], [...entry.traditional]];
  const syllables = entry.pinyin.toLowerCase().split(' ');
  if (syllables.length !== simplified.length || traditional.length !== simplified.length) return [];
  return syllables.map((syllable, at) => ({ simplified: simplified[at], traditional: traditional[at], syllable }));
}
