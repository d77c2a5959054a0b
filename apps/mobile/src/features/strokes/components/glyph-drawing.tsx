import type { StrokeSpan } from '@mandarin/content/links';
import { boxAround, GLYPH_SIDE, mainlandIndex, type Stroke } from '@mandarin/content/strokes';
import type { Region } from '@mandarin/content/text';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HanText } from '@/components/han-text';
import { usePalette, type ColorName } from '@/theme';
import { useGlyphStrokes } from '../queries';
import type { StrokeColors } from '../types';
import { MarkedSpan } from './marked-span';

/** Outlines reach about this far beyond their medians. */
const MARGIN = 90;
/** A lone dot is not blown up to fill the square. */
const SMALLEST_VIEW = GLYPH_SIDE * 0.55;

function viewAround(strokes: readonly Stroke[]): string {
  const { left, top, width, height } = boxAround(strokes.map(({ median }) => median));
  const side = Math.max(SMALLEST_VIEW, width + 2 * MARGIN, height + 2 * MARGIN);
  return `${left + (width - side) / 2} ${top + (height - side) / 2} ${side} ${side}`;
}

interface GlyphDrawingProps {
  glyph: string;
  size: number;
  /** Left out, it follows the learner's usage. */
  standard?: Region;
  colors?: StrokeColors;
  /** The mainland indexes of the strokes to draw, centred: for a part that has no character of its own. */
  only?: readonly number[];
  /** Lengths of strokes to colour as differing. They fit only the standard that they were measured on. */
  marks?: readonly StrokeSpan[];
  /** For screen readers. Without it the drawing is decoration. */
  label?: string;
}

/** A glyph in brush strokes. One that has no stroke data is shown in the system font. */
export function GlyphDrawing({ glyph, size, standard, colors, only, marks = [], label }: GlyphDrawingProps) {
  const palette = usePalette();
  const { data, isPending } = useGlyphStrokes(glyph, standard);
  const strokes = data?.strokes.filter((_stroke, index) => only?.includes(mainlandIndex(data, index)) ?? true) ?? [];
  // One path for each colour, since a grid of drawings would otherwise hold hundreds.
  const outlines = new Map<ColorName, string>();
  data?.strokes.forEach((stroke, index) => {
    const color = colors?.[mainlandIndex(data, index)] ?? 'text';
    if (strokes.includes(stroke)) outlines.set(color, (outlines.get(color) ?? '') + stroke.outline);
  });
  const meaning = label === undefined ? { 'aria-hidden': true } : ({ role: 'img', 'aria-label': label } as const);
  return (
    <View {...meaning} accessible={label !== undefined} style={[styles.square, { width: size, height: size }]}>
      {data && strokes.length > 0 && (
        <Svg width={size} height={size} viewBox={only ? viewAround(strokes) : `0 0 ${GLYPH_SIDE} ${GLYPH_SIDE}`}>
          {[...outlines].map(([color, outline]) => (
            <Path key={color} d={outline} fill={palette[color]} />
          ))}
          {marks.map(({ stroke, from, to }) => (
            <MarkedSpan
              key={`${stroke} ${from}`}
              stroke={data.strokes[stroke]}
              from={from}
              to={to}
              color={palette.danger}
            />
          ))}
        </Svg>
      )}
      {!data && !isPending && (
        <HanText size={size * 0.74} allowFontScaling={false}>
          {glyph}
        </HanText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
