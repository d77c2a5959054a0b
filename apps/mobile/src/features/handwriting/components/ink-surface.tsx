import type { Drawing, PenLine } from '@mandarin/content/handwriting';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { GuideLines } from '@/features/strokes';
import { corner, raisedSurface, themedStyles, usePalette } from '@/theme';
import { inkPath } from '../ink-path';
import { usePen } from '../use-pen';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const INK_WIDTH = 6;

const DryStroke = memo(function DryStroke({ stroke }: { stroke: PenLine }) {
  return <Path d={inkPath(stroke)} fill="none" />;
});

interface InkSurfaceProps {
  drawing: Drawing;
  onStroke: (stroke: PenLine) => void;
  /** For screen readers, where this is not the pad of Search. */
  label?: string;
  /** Lies under the ink. */
  children?: ReactNode;
}

/** The paper of the pad. It fills the room that it is given. */
export const InkSurface = memo(function InkSurface({ drawing, onStroke, label, children }: InkSurfaceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { gesture, wetStroke, onLayout } = usePen(drawing, onStroke);
  const wetPath = useAnimatedProps(() => ({ d: inkPath(wetStroke.get()) }));
  const padLabel = drawing.length > 0 ? t('handwriting.padWithInk', { count: drawing.length }) : t('handwriting.pad');
  return (
    <View style={styles.paper}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label ?? padLabel}
          collapsable={false}
          onLayout={onLayout}
          style={styles.fill}
        >
          <View style={styles.ink}>
            <GuideLines />
            {children}
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <G stroke={palette.text} strokeWidth={INK_WIDTH} strokeLinecap="round" strokeLinejoin="round">
                {drawing.map((stroke, index) => (
                  <DryStroke key={index} stroke={stroke} />
                ))}
                <AnimatedPath animatedProps={wetPath} fill="none" />
              </G>
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  paper: { ...raisedSurface(palette), flex: 1, borderRadius: corner.card, overflow: 'hidden' },
  fill: { flex: 1 },
  // The browser ties a stroke to the element that it began on, so that must not be ink, which comes and goes.
  ink: { flex: 1, pointerEvents: 'none' },
}));
