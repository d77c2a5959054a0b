import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type NativeScrollEvent, type ScrollViewProps } from 'react-native';
import { keep, recall, release } from '@/common/screen-memory';
import { useRouteKey } from '@/hooks/use-kept-state';

const NAME = 'scroll';
/** In points. Offsets are rounded to the device's pixels. */
const TOLERANCE = 2;
const THROTTLE_MS = 100;

/**
 * A screen's main ScrollView, which returns to its place when the stack mounts it again.
 * Content comes back in pieces, so the place is held until the learner scrolls.
 */
export function KeptScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const routeKey = useRouteKey();
  const navigation = use(NavigationContext);
  const scroller = useRef<ScrollView>(null);
  const held = useRef<{ y: number; contentHeight: number }>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  useEffect(() => {
    const y = recall<number>(routeKey, NAME)?.value;
    held.current = y ? { y, contentHeight: 0 } : null;
    // A covered screen may not be laid out.
    const stop = navigation?.addListener('focus', () => {
      if (held.current) scroller.current?.scrollTo({ y, animated: false });
    });
    return () => {
      stop?.();
      release(routeKey, NAME);
    };
  }, [navigation, routeKey]);

  function returnToPlace(contentHeight: number) {
    if (!held.current) return;
    held.current.contentHeight = contentHeight;
    scroller.current?.scrollTo({ y: held.current.y, animated: false });
  }

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (held.current) {
      if (Math.abs(contentSize.height - held.current.contentHeight) > TOLERANCE)
        return returnToPlace(contentSize.height);
      const reachable = Math.min(held.current.y, Math.max(0, contentSize.height - layoutMeasurement.height));
      if (Math.abs(contentOffset.y - reachable) <= TOLERANCE) return;
      held.current = null;
    }
    keep(routeKey, NAME, contentOffset.y);
  }

  return (
    <ScrollView
      scrollEventThrottle={THROTTLE_MS}
      {...props}
      ref={scroller}
      onScroll={(event) => {
        follow(event.nativeEvent);
        props.onScroll?.(event);
      }}
      onContentSizeChange={(width, height) => {
        returnToPlace(height);
        props.onContentSizeChange?.(width, height);
      }}
    />
  );
}
