import { strokesOf } from '@mandarin/content/strokes';
import type { Region } from '@mandarin/content/text';
import { useContentQuery } from '@/hooks/use-content';
import { useRegion } from '@/hooks/use-region';

/** A glyph's strokes by the learner's usage, unless a standard is asked for. */
export function useGlyphStrokes(glyph: string, standard?: Region) {
  const chosen = useRegion();
  const region = standard ?? chosen;
  return useContentQuery(['strokes', glyph, region], (pack) => strokesOf(pack, glyph, region));
}
