import type { PenLine } from '@mandarin/content/handwriting';
import { GLYPH_SIDE, type Point, type Stroke } from '@mandarin/content/strokes';
import type { Attempt } from '@mandarin/content/writing';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { InkSurface } from '@/features/handwriting';
import { BrushedStroke } from '@/features/strokes';
import { relief, usePalette } from '@/theme';

const FAINT_OPACITY = 0.16;
const START_RADIUS = 22;

interface PracticePaperProps {
  /** The side of the square that is written in. */
  side: number;
  strokes: readonly Stroke[];
  attempt: Attempt;
  /** Gets each stroke in the glyph's square. */
  onStroke: (stroke: PenLine) => void;
}

const scaled = (line: PenLine, scale: number): PenLine => line.map(([x, y]): Point => [x * scale, y * scale]);

/** A traced stroke gives way to the brush's. From memory the learner's own ink stays. */
export function PracticePaper({ side, strokes, attempt, onStroke }: PracticePaperProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { round, written, isHinted, misses } = attempt;
  const isTracing = round === 'trace';
  const due = strokes.at(written.length);
  // A new list for each attempt, a miss too, since that is what wipes the wet stroke.
  const ink = useMemo(
    () => (attempt.round === 'trace' ? [] : attempt.written.map((line) => scaled(line, side / GLYPH_SIDE))),
    [attempt, side],
  );
  const takeStroke = useCallback((line: PenLine) => onStroke(scaled(line, GLYPH_SIDE / side)), [onStroke, side]);
  const outlineOf = (some: readonly Stroke[]) => some.map(({ outline }) => outline).join('');
  return (
    <View style={[styles.paper, { width: side + 2 * relief.border, height: side + relief.border + relief.edge }]}>
      <InkSurface drawing={ink} onStroke={takeStroke} label={t('writing.paper')}>
        <Svg width={side} height={side} viewBox={`0 0 ${GLYPH_SIDE} ${GLYPH_SIDE}`} style={StyleSheet.absoluteFill}>
          {(isTracing || !due) && <Path d={outlineOf(strokes)} fill={palette.text} fillOpacity={FAINT_OPACITY} />}
          {isTracing && written.length > 0 && (
            <Path d={outlineOf(strokes.slice(0, written.length))} fill={palette.text} />
          )}
          {due && isHinted && (
            <BrushedStroke key={`${written.length} ${misses}`} stroke={due} color={palette.meaning} />
          )}
          {due && (isHinted || isTracing) && (
            <Circle cx={due.median[0][0]} cy={due.median[0][1]} r={START_RADIUS} fill={palette.primary} />
          )}
        </Svg>
      </InkSurface>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { alignSelf: 'center' } });
