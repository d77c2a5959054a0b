import { lookUpGlyph, taughtCharacters, type TaughtCharacter } from '@mandarin/content/characters';
import { LEVELS } from '@mandarin/study/records';
import { useContentQuery } from '@/hooks/use-content';

export interface LevelList {
  level: number;
  characters: TaughtCharacter[];
}

export const useLevelLists = () =>
  useContentQuery(['level-lists'], async (pack): Promise<LevelList[]> => {
    const all = await taughtCharacters(pack);
    return LEVELS.map((level) => ({ level, characters: all.filter((character) => character.level === level) }));
  });

export const useCharacter = (glyph: string) =>
  useContentQuery(['character', glyph], (pack) => lookUpGlyph(pack, glyph));
