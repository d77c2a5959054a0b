import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { placePopover, type Placement } from './popover-placement';
import type { Frame, Measurable, Place } from './types';

/** A spoken word that leaves the view is brought back this far down it. */
const FOLLOW_AT = 0.3;
/** Scrolling further than this takes the tapped character away from its popover. */
const SCROLL_SLACK = 4;

interface Selection {
  place: Place;
  placement: Placement;
}

const frameOf = (view: Measurable) =>
  new Promise<Frame>((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));

/** The Reader's window on its text: how far it is scrolled, the open popover, and following the spoken word. */
export function useReaderView() {
  const areaRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scroll = useRef({ y: 0, height: 0, contentHeight: 0, selectedAt: null as number | null });
  const [selection, setSelection] = useState<Selection | null>(null);
  const [percentSeen, setPercentSeen] = useState(0);
  const reducedMotion = useReducedMotion();

  const dismiss = useCallback(() => {
    scroll.current.selectedAt = null;
    setSelection(null);
  }, []);

  const select = useCallback(async (place: Place, glyph: Measurable) => {
    if (!areaRef.current) return;
    const [target, area] = await Promise.all([frameOf(glyph), frameOf(areaRef.current)]);
    scroll.current.selectedAt = scroll.current.y;
    setSelection({ place, placement: placePopover(target, area) });
  }, []);

  const reveal = useCallback(
    async (word: Measurable) => {
      // Someone who is reading a popover is not to have it scrolled away.
      if (!areaRef.current || scroll.current.selectedAt !== null) return;
      const [target, area] = await Promise.all([frameOf(word), frameOf(areaRef.current)]);
      const top = target.y - area.y;
      if (top >= 0 && top + 2 * target.height <= area.height) return;
      const y = Math.max(0, scroll.current.y + top - area.height * FOLLOW_AT);
      scrollRef.current?.scrollTo({ y, animated: !reducedMotion });
    },
    [reducedMotion],
  );

  const track = (change: Partial<typeof scroll.current>) => {
    const { y, height, contentHeight } = Object.assign(scroll.current, change);
    if (contentHeight > 0) setPercentSeen(Math.min(100, Math.round((100 * (y + height)) / contentHeight)));
  };

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
      track({ y: contentOffset.y });
      const { selectedAt } = scroll.current;
      if (selectedAt !== null && Math.abs(contentOffset.y - selectedAt) > SCROLL_SLACK) dismiss();
    },
    onContentSizeChange: (_width: number, contentHeight: number) => track({ contentHeight }),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // The window was resized or turned, so the text has moved.
      if (scroll.current.height > 0) dismiss();
      track({ height: layout.height });
    },
  };

  return { areaRef, scrollProps, percentSeen, selection, select, dismiss, reveal };
}
