import { useRef } from 'react';
import { AccessibilityInfo, Animated, Pressable, type View, type ViewStyle } from 'react-native';
import { lightTap } from '@/lib/haptics';
import { relief } from '@/theme';
import type { TappableProps } from './tappable-props';

export type { TappableProps };

const DIMMED: ViewStyle = { opacity: 0.6 };

/** A view gets its animated value at its first press, so the many that are never pressed cost nothing. */
const depths = new WeakMap<View, Animated.Value>();

async function sink(view: View | null, toValue: number): Promise<void> {
  if (!view) return;
  const depth = depths.get(view) ?? new Animated.Value(0);
  if (!depths.has(view)) {
    depths.set(view, depth);
    depth.addListener(({ value }) => view.setNativeProps({ style: { transform: [{ translateY: value }] } }));
  }
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : relief.sinkMs;
  Animated.timing(depth, { toValue, duration, useNativeDriver: false, isInteraction: false }).start();
}

/** Anything that can be pressed: it shows the press and gives a light haptic. */
export function Tappable({ style, sinks, onPress, role = 'button', ...rest }: TappableProps) {
  const view = useRef<View>(null);
  return (
    <Pressable
      {...rest}
      ref={view}
      role={role}
      onPress={() => {
        lightTap();
        onPress?.();
      }}
      onPressIn={sinks ? () => void sink(view.current, relief.sink) : undefined}
      onPressOut={sinks ? () => void sink(view.current, 0) : undefined}
      style={sinks ? style : ({ pressed }) => [style, pressed && DIMMED]}
    />
  );
}
