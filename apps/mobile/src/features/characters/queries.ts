import { inScript, lookUpGlyph, taughtCharacters, type TaughtCharacter } from '@mandarin/content/characters';
import { LEVELS } from '@mandarin/study/records';
import { useContentQuery } from '@/hooks/use-content';
import { useScript } from '@/hooks/use-script';

export interface LevelList {
  level: number;
  characters: TaughtCharacter[];
}

export const useLevelLists = () =>
  useContentQuery(['level-lists'], async (pack): Promise<LevelList[]> => {
    const all = await taughtCharacters(pack);
    return LEVELS.map((level) => ({ level, characters: all.filter((character) => character.level === level) }));
  });

export function useCharacter(glyph: string) {
  const script = useScript();
  return useContentQuery(['character', glyph, script], async (pack) => {
    const info = await lookUpGlyph(pack, glyph);
    return info && inScript(info, script);
  });
}
