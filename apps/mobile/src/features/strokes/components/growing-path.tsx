import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { GrowingPathProps } from '../types';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A line that is drawn from its start to its end, by moving its one dash. */
export function GrowingPath({ length, durationMs, ...line }: GrowingPathProps) {
  const remaining = useSharedValue(length);
  const growth = useAnimatedProps(() => ({ strokeDashoffset: remaining.get() }));

  // With reduced motion, reanimated goes straight to the end and the line appears whole.
  useEffect(() => {
    remaining.set(withTiming(0, { duration: durationMs, easing: Easing.inOut(Easing.quad) }));
  }, [remaining, durationMs]);

  return <AnimatedPath {...line} fill="none" strokeLinecap="round" strokeLinejoin="round" animatedProps={growth} />;
}
