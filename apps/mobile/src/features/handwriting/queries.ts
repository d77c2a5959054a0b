import { lookUpGlyphs } from '@mandarin/content/characters';
import { loadHandwritingModel, recognise, type Drawing } from '@mandarin/content/handwriting';
import type { ContentPack } from '@mandarin/content/pack';
import { keepPreviousData } from '@tanstack/react-query';
import { useContentQuery } from '@/hooks/use-content';

export interface GlyphCandidate {
  glyph: string;
  /** Its everyday reading, numbered; null for a glyph that has none, such as a bare stroke. */
  pinyin: string | null;
}

async function candidatesFor(pack: ContentPack, drawing: Drawing): Promise<GlyphCandidate[]> {
  const glyphs = recognise(await loadHandwritingModel(pack), drawing);
  const known = await lookUpGlyphs(pack, glyphs);
  return glyphs.map((glyph) => ({ glyph, pinyin: known.get(glyph)?.readings[0]?.pinyin ?? null }));
}

/** An empty pad asks too, so that the model has loaded by the end of the first stroke. */
export const useCandidates = (drawing: Drawing) =>
  useContentQuery(['handwriting', drawing], (pack) => candidatesFor(pack, drawing), {
    placeholderData: keepPreviousData,
    gcTime: drawing.length > 0 ? 0 : Infinity,
  });
