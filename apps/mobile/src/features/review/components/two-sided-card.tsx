import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { corner, raisedSurface, themedStyles } from '@/theme';
import { useLagging } from '../use-lagging';
import { FittedFace } from './fitted-face';

const FLIP_MS = 240;
const LEAST_HEIGHT = 140;
const PERSPECTIVE = 1200;

/** Turns over, changing its face as it stands edge on. Only the face that shows is rendered. */
export function TwoSidedCard({ flipped, front, back }: { flipped: boolean; front: ReactNode; back: ReactNode }) {
  const styles = useStyles();
  const showsBack = useLagging(flipped, useReducedMotion() ? 0 : FLIP_MS / 2);
  const degrees = useSharedValue(0);

  useEffect(() => {
    if (!flipped) return;
    const duration = FLIP_MS / 2;
    // The second half waits for the new face, so a busy phone never shows the old one mirrored.
    if (showsBack) degrees.set(-90);
    const easing = showsBack ? Easing.out(Easing.quad) : Easing.in(Easing.quad);
    degrees.set(withTiming(showsBack ? 0 : 90, { duration, easing }));
  }, [flipped, showsBack, degrees]);

  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.card, turning]}>
      <FittedFace>{showsBack ? back : front}</FittedFace>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...raisedSurface(palette),
    flexGrow: 1,
    minHeight: LEAST_HEIGHT,
    borderRadius: corner.sheet,
  },
}));
