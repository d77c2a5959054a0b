import { lengthOfLine, type Stroke } from '@mandarin/content/strokes';
import { useEffect } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { brushMs } from '../use-stroke-playback';
import { BRUSH_WIDTH, StrokeClip, useClipId, withRunUp } from './stroke-clip';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** One stroke being written: a wide line that grows along the median, clipped to the outline. */
export function BrushedStroke({ stroke, color }: { stroke: Stroke; color: string }) {
  const clipId = useClipId();
  const course = withRunUp(stroke.median);
  const length = lengthOfLine(course);
  const remaining = useSharedValue(length);
  const growth = useAnimatedProps(() => ({ strokeDashoffset: remaining.get() }));

  // With reduced motion, reanimated goes straight to the end and the stroke appears whole.
  useEffect(() => {
    remaining.set(withTiming(0, { duration: brushMs(stroke), easing: Easing.inOut(Easing.quad) }));
  }, [remaining, stroke]);

  return (
    <>
      <StrokeClip id={clipId} stroke={stroke} />
      <AnimatedPath
        d={`M ${course.join(' L ')}`}
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={color}
        strokeWidth={BRUSH_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[length, length + BRUSH_WIDTH]}
        animatedProps={growth}
      />
    </>
  );
}
