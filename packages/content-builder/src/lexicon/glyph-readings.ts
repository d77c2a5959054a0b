import type { GlyphInfo } from '@mandarin/content/characters';
import { toneless } from '@mandarin/content/pinyin';
import type { GlyphInWord } from '../entries/draft';

/** The reading of its own that a character has in a word, where the word may weaken its tone: 头发 has fà. */
export function ownReading({ traditional, syllable }: GlyphInWord, glyphs: ReadonlyMap<string, GlyphInfo>): string {
  const readings = glyphs.get(traditional)?.readings.map(({ pinyin }) => pinyin) ?? [];
  if (readings.includes(syllable)) return syllable;
  return readings.find((pinyin) => toneless(pinyin) === toneless(syllable)) ?? syllable;
}
