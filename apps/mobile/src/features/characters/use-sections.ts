import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '@/lib/reduced-motion';
import { space } from '@/theme';

/** From the top of Character Detail down. */
export const SECTIONS = ['parts', 'meanings', 'related', 'words', 'examples'] as const;
export type SectionName = (typeof SECTIONS)[number];

const SCROLL_THROTTLE_MS = 100;

/**
 * Follows which section is at the top of the screen, and scrolls to any. Places are summed from heights, because the
 * web reports a view's layout when it is resized but not when it is moved.
 */
export function useSections() {
  const scroller = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  const heights = useRef<Partial<Record<SectionName, number>>>({});
  const [present, setPresent] = useState<readonly SectionName[]>(SECTIONS);
  const [current, setCurrent] = useState<SectionName>(SECTIONS[0]);
  const topOf = (name: SectionName) =>
    present.slice(0, present.indexOf(name)).reduce((top, above) => top + (heights.current[above] ?? 0) + space.md, 0);

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isAtEnd = contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const reached = present.filter((name) => isAtEnd || topOf(name) <= contentOffset.y + space.page);
    setCurrent(reached.at(-1) ?? SECTIONS[0]);
  }

  return {
    present,
    current,
    scrollProps: { ref: scroller, onScroll, scrollEventThrottle: SCROLL_THROTTLE_MS },
    goTo: (name: SectionName) => scroller.current?.scrollTo({ y: topOf(name), animated: !reducedMotion }),
    onHeight: useCallback((name: SectionName, height: number) => {
      const wasEmpty = heights.current[name] === 0;
      heights.current[name] = height;
      if (wasEmpty !== (height === 0)) setPresent(SECTIONS.filter((one) => heights.current[one] !== 0));
    }, []),
  };
}
