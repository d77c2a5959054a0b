import type { Side } from '@mandarin/content/links';
import { GlyphDrawing } from '@/features/strokes';
import { colorStrokes } from '../stroke-colors';

interface MarkedGlyphProps {
  glyph: string;
  side: Side;
  size: number;
  label?: string;
}

/** One of two look-alikes, with the strokes or the ends of strokes marked that the other lacks. */
export function MarkedGlyph({ side: { strokes, spans }, ...drawing }: MarkedGlyphProps) {
  return <GlyphDrawing {...drawing} standard="mainland" colors={colorStrokes(strokes, 'danger')} marks={spans} />;
}
