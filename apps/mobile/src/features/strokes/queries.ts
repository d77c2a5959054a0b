import { strokesOf } from '@mandarin/content/strokes';
import { useContentQuery } from '@/hooks/use-content';

export const useGlyphStrokes = (glyph: string) => useContentQuery(['strokes', glyph], (pack) => strokesOf(pack, glyph));
