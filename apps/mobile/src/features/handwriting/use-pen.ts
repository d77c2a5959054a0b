import type { Drawing, PenLine } from '@mandarin/content/handwriting';
import type { Point } from '@mandarin/content/strokes';
import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { clamp } from '@/common/clamp';

/** Smaller moves, in pixels, are tremor. */
const LEAST_MOVE = 2;
/** A stroke that never ends keeps every other point each time that it reaches this many, so frames stay short. */
const MOST_POINTS = 400;

/**
 * Follows the first finger, pen or mouse that touches the pad, and ignores any other. On a phone all of this runs on
 * the UI thread, so ink keeps up while the JavaScript thread is matching the stroke before.
 */
export function usePen(drawing: Drawing, onStroke: (stroke: PenLine) => void) {
  const points = useSharedValue<Point[]>([]);
  const pointer = useSharedValue<number | null>(null);
  const size = useSharedValue({ width: Infinity, height: Infinity });

  const gesture = useMemo(() => {
    const onPad = ({ x, y }: TouchData): Point => {
      'worklet';
      const { width, height } = size.get();
      return [Math.round(clamp(x, 0, width)), Math.round(clamp(y, 0, height))];
    };
    const ownTouch = ({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      return changedTouches.find(({ id }) => id === pointer.get());
    };
    const lift = () => {
      'worklet';
      if (pointer.get() === null) return;
      pointer.set(null);
      scheduleOnRN(onStroke, points.get());
    };
    return Gesture.Pan()
      .withTestId('pen')
      .minDistance(0)
      .onTouchesDown(({ changedTouches }) => {
        'worklet';
        if (pointer.get() !== null) return;
        pointer.set(changedTouches[0].id);
        points.set([onPad(changedTouches[0])]);
      })
      .onTouchesMove((event) => {
        'worklet';
        const touch = ownTouch(event);
        if (!touch) return;
        const [point, drawn] = [onPad(touch), points.get()];
        const last = drawn[drawn.length - 1];
        if (Math.hypot(point[0] - last[0], point[1] - last[1]) < LEAST_MOVE) return;
        points.set([...(drawn.length < MOST_POINTS ? drawn : drawn.filter((_, index) => index % 2 === 0)), point]);
      })
      .onTouchesUp((event) => {
        'worklet';
        if (ownTouch(event)) lift();
      })
      .onFinalize(lift);
  }, [onStroke, pointer, points, size]);

  // A finished stroke stays until the pad has drawn its own copy, or it would blink.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (pointer.get() === null) points.set([]);
    });
  }, [drawing, pointer, points]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    size.set({ width: layout.width, height: layout.height });
  return { gesture, wetStroke: points, onLayout };
}
