import type { ContentPack } from '../pack';
import type { Region, Token } from '../text';
import { taiwanReading, taiwanReadings } from './readings';

/** Given a word in either script and its numbered pinyin in the dictionary, how one region reads it. */
export type LocalReading = (text: string, pinyin: string) => string;

export async function localReadingIn(pack: ContentPack, region: Region): Promise<LocalReading> {
  if (region === 'mainland') return (_, pinyin) => pinyin;
  const readings = await taiwanReadings(pack);
  return (text, pinyin) => taiwanReading(readings, text, pinyin);
}

type Read = Pick<Token, 'simplified' | 'pinyin'>;

/** The local reading of a text, or of a character in the word that it stands in: the 法 of 法國 is fà in Taiwan. */
export function readingWithin(localReading: LocalReading, { simplified, pinyin }: Read, word?: Read | null) {
  if (!pinyin) return null;
  const syllables = word?.pinyin?.toLowerCase().split(' ') ?? [];
  const at = [...(word?.simplified ?? '')].findIndex(
    (glyph, place) => glyph === simplified && syllables[place] === pinyin,
  );
  if (!word?.pinyin || at < 0) return localReading(simplified, pinyin);
  return localReading(word.simplified, word.pinyin).toLowerCase().split(' ')[at];
}
