import { characterPage } from '@mandarin/content/character-page';
import { taughtCharacters, type TaughtCharacter } from '@mandarin/content/characters';
import { LEVELS } from '@mandarin/study/records';
import { useGlyphStrokes } from '@/features/strokes';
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

/** All that the top of Character Detail shows, so that it appears in one piece. */
export function useCharacter(glyph: string, reading?: string) {
  const script = useScript();
  // The strokes load alongside, not once the diagram asks for them.
  useGlyphStrokes(glyph);
  return useContentQuery(['character', glyph, script, reading], (pack) => characterPage(pack, glyph, script, reading));
}
