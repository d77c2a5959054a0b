import { isInSystemFonts, type LinkedGlyph } from '@mandarin/content/links';
import { StyleSheet, View } from 'react-native';
import { HanText } from '@/components/han-text';
import { GlyphDrawing } from '@/features/strokes';
import type { ColorName } from '@/theme';
import { colorStrokes } from '../stroke-colors';

/** Text of this share of a square's side fills it as a drawing does. */
const TEXT_SHARE = 0.74;

interface PartGlyphProps {
  entry: LinkedGlyph;
  /** The side of its square. */
  size: number;
  color?: ColorName;
}

/** A glyph or a part, as decoration. One that system fonts may lack is drawn from strokes. */
export function PartGlyph({ entry, size, color = 'text' }: PartGlyphProps) {
  if (isInSystemFonts(entry.glyph)) {
    return (
      <View aria-hidden style={[styles.square, { width: size, height: size }]}>
        <HanText size={size * TEXT_SHARE} color={color} allowFontScaling={false}>
          {entry.glyph}
        </HanText>
      </View>
    );
  }
  const { glyph, strokes } = entry.excerpt ?? { glyph: entry.glyph, strokes: [...Array(entry.strokeCount).keys()] };
  return <GlyphDrawing glyph={glyph} only={strokes} colors={colorStrokes(strokes, color)} size={size} />;
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
