import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { useReducedMotion } from '@/lib/reduced-motion';
import { space } from '@/theme';

/** From the top of Character Detail down. */
export const SECTIONS = ['parts', 'meanings', 'related', 'words', 'examples'] as const;
export type SectionName = (typeof SECTIONS)[number];

const SCROLL_THROTTLE_MS = 100;
/** Cards above a section may still be loading when it is chosen, so for this long it is followed as they grow. */
const FOLLOW_MS = 2000;

type Heights = Partial<Record<SectionName, number>>;

const topOf = (name: SectionName, heights: Heights) =>
  SECTIONS.slice(0, SECTIONS.indexOf(name)).reduce(
    (top, above) => top + (heights[above] ? heights[above] + space.md : 0),
    0,
  );

/**
 * Follows which section is at the top of the screen, and scrolls to any. Places are summed from heights, because the
 * web reports a view's layout when it is resized but not when it is moved.
 */
export function useSections() {
  const scroller = useRef<ScrollView>(null);
  const reducedMotion = useReducedMotion();
  const heights = useRef<Heights>({});
  const chosen = useRef<{ name: SectionName; at: number }>(null);
  const [present, setPresent] = useState<readonly SectionName[]>(SECTIONS);
  const [current, setCurrent] = useState<SectionName>(SECTIONS[0]);
  const follow = useCallback(() => {
    if (chosen.current && performance.now() - chosen.current.at < FOLLOW_MS)
      scroller.current?.scrollTo({ y: topOf(chosen.current.name, heights.current), animated: !reducedMotion });
  }, [reducedMotion]);

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isAtEnd = contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const reached = present.filter((name) => isAtEnd || topOf(name, heights.current) <= contentOffset.y + space.page);
    setCurrent(reached.at(-1) ?? SECTIONS[0]);
  }

  return {
    present,
    current,
    scrollProps: { ref: scroller, onScroll, scrollEventThrottle: SCROLL_THROTTLE_MS },
    goTo(name: SectionName) {
      chosen.current = { name, at: performance.now() };
      follow();
    },
    onHeight: useCallback(
      (name: SectionName, height: number) => {
        const wasEmpty = heights.current[name] === 0;
        heights.current[name] = height;
        if (wasEmpty !== (height === 0)) setPresent(SECTIONS.filter((one) => heights.current[one] !== 0));
        follow();
      },
      [follow],
    ),
  };
}
