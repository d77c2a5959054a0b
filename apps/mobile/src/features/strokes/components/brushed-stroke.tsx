import { distanceBetween, lengthOfLine, type Point, type Stroke } from '@mandarin/content/strokes';
import { useEffect, useId } from 'react';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { ClipPath, Defs, Path } from 'react-native-svg';
import { brushMs } from '../use-stroke-playback';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wide enough to cover the thickest stroke. */
const BRUSH_WIDTH = 160;

/** The brush starts half its width before the stroke, or its round tip would ink the first part all at once. */
function withRunUp(median: readonly Point[]): Point[] {
  const [[x, y], next] = median;
  const stretch = BRUSH_WIDTH / 2 / Math.max(1, distanceBetween([x, y], next));
  return [[x + (x - next[0]) * stretch, y + (y - next[1]) * stretch], ...median];
}

/** One stroke being written: a wide line that grows along the median, clipped to the outline. */
export function BrushedStroke({ stroke, color }: { stroke: Stroke; color: string }) {
  const clipId = `stroke-${useId().replace(/\W/g, '')}`;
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
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.outline} />
        </ClipPath>
      </Defs>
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
