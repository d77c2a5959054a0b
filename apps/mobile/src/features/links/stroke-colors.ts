import type { GlyphPart } from '@mandarin/content/links';
import type { StrokeColors } from '@/features/strokes';
import type { ColorName } from '@/theme';

/** For parts with another role, and for a second part with the same one. */
const SPARE_COLORS: readonly ColorName[] = ['reading', 'primary', 'softText', 'tone2'];

/** A colour for each part. Meaning and sound keep theirs from one character to the next. */
export function partColors(parts: readonly GlyphPart[]): ColorName[] {
  let spares = 0;
  return parts.map(({ role }, index) => {
    const isFirstOfRole = parts.findIndex((part) => part.role === role) === index;
    return isFirstOfRole && (role === 'meaning' || role === 'sound')
      ? role
      : SPARE_COLORS[spares++ % SPARE_COLORS.length];
  });
}

export function colorStrokes(
  strokes: readonly number[],
  color: ColorName,
  colors: (ColorName | undefined)[] = [],
): StrokeColors {
  for (const stroke of strokes) colors[stroke] = color;
  return colors;
}

export function colorsByPart(parts: readonly GlyphPart[]): StrokeColors {
  const colors: ColorName[] = [];
  partColors(parts).forEach((color, index) => colorStrokes(parts[index].strokes, color, colors));
  return colors;
}

/** By value, since what is lit outlives the links that it came from. */
export const areLit = (strokes: readonly number[], lit?: readonly number[]): boolean => lit?.join() === strokes.join();
