import {
  inScript,
  lookUpGlyph,
  taughtCharacters,
  type GlyphInfo,
  type TaughtCharacter,
} from '@mandarin/content/characters';
import { characterLinks, type CharacterLinks } from '@mandarin/content/links';
import { LEVELS } from '@mandarin/study/records';
import { useGlyphStrokes } from '@/features/strokes/queries';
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

/** A mere part has links but no entry in the dictionary, and the rarest glyphs have an entry but no links. */
export interface Character {
  info: GlyphInfo | null;
  links: CharacterLinks | null;
}

/** All that the top of Character Detail shows, so that it appears in one piece. */
export function useCharacter(glyph: string) {
  const script = useScript();
  // The strokes load alongside, not once the diagram asks for them.
  useGlyphStrokes(glyph);
  return useContentQuery(['character', glyph, script], async (pack): Promise<Character | null> => {
    const [info, links] = await Promise.all([lookUpGlyph(pack, glyph), characterLinks(pack, glyph, script)]);
    return info || links ? { info: info && inScript(info, script), links } : null;
  });
}
