import { inScript, lookUpGlyphs } from '@mandarin/content/characters';
import type { ContentPack } from '@mandarin/content/pack';
import { isHan, type Script } from '@mandarin/content/text';
import type { SavedCharacter } from '@mandarin/study/packs';

/** What to save for glyphs that were shown in `script`. 麵 is saved under 面 and remembers its form. */
export async function savedCharactersOf(
  content: ContentPack,
  glyphs: readonly string[],
  script: Script,
): Promise<SavedCharacter[]> {
  const han = glyphs.filter(isHan);
  const known = await lookUpGlyphs(content, han);
  return han.map((glyph) => {
    const info = known.get(glyph);
    const characterId = info ? inScript(info, script).id : glyph;
    return { characterId, form: glyph !== characterId || script === 'traditional' ? glyph : null };
  });
}
