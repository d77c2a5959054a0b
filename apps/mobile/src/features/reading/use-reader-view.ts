import type { Section } from '@mandarin/content/passages';
import { useCallback, useRef, useState } from 'react';
import type {
  FlatList,
  HostInstance,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  View,
} from 'react-native';
import { useReducedMotion } from '@/lib/reduced-motion';
import { moveFocusTo } from '@/lib/focus';
import { frameOf } from '@/lib/frame';
import { placePopover, type Placement } from './popover-placement';
import type { TextPlace } from './types';

/** A spoken word that leaves the view is brought back this far down it. */
const FOLLOW_AT = 0.3;
/** Scrolling further than this takes the tapped character away from its popover. */
const SCROLL_SLACK = 4;

interface Selection {
  section: Section;
  place: TextPlace;
  placement: Placement;
}

/** The Reader's window on its text: how far it is scrolled, the open popover, and following the spoken word. */
export function useReaderView(isOneSection: boolean) {
  const textAreaRef = useRef<View>(null);
  const overlayRef = useRef<View>(null);
  const scrollRef = useRef<FlatList<number>>(null);
  const scroll = useRef({ y: 0, width: 0, height: 0, contentHeight: 0 });
  const anchor = useRef<{ glyph: HostInstance; y: number } | null>(null);
  /** How far down the text the last spoken word lay, and how far the view was scrolled then. */
  const lastSpoken = useRef<{ at: number; scrolled: number } | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [percentSeen, setPercentSeen] = useState(0);
  const reducedMotion = useReducedMotion();

  const dismiss = useCallback(() => {
    anchor.current = null;
    setSelection(null);
  }, []);

  const close = () => {
    if (anchor.current) moveFocusTo(anchor.current.glyph);
    dismiss();
  };

  const select = useCallback(
    async (section: Section, place: TextPlace, glyph: HostInstance) => {
      if (!overlayRef.current || anchor.current?.glyph === glyph) return dismiss();
      const [target, area] = await Promise.all([frameOf(glyph), frameOf(overlayRef.current)]);
      anchor.current = { glyph, y: target.y };
      setSelection({ section, place, placement: placePopover(target, area) });
    },
    [dismiss],
  );

  const reveal = useCallback(
    async (word: HostInstance) => {
      // Someone who is reading a popover is not to have it scrolled away.
      if (!textAreaRef.current || anchor.current) return;
      const [target, area] = await Promise.all([frameOf(word), frameOf(textAreaRef.current)]);
      const top = target.y - area.y;
      const [last, scrolled] = [lastSpoken.current, scroll.current.y];
      lastSpoken.current = { at: scrolled + top, scrolled };
      // Nor is someone who is scrolling, or has left the voice behind, to be pulled back.
      const isAway = last && (last.at < scrolled - target.height || last.at > scrolled + area.height);
      if (isAway || (last && Math.abs(scrolled - last.scrolled) > SCROLL_SLACK)) return;
      if (top >= 0 && top + 2 * target.height <= area.height) return;
      const offset = Math.max(0, scrolled + top - area.height * FOLLOW_AT);
      scrollRef.current?.scrollToOffset({ offset, animated: !reducedMotion });
    },
    [reducedMotion],
  );

  /** Brings the next spoken word into view, wherever that is. */
  const followAgain = () => (lastSpoken.current = null);

  // The character is measured, since a scroll event may be a late one from before the tap.
  async function dismissIfMoved() {
    const tapped = anchor.current;
    if (!tapped) return;
    const { y } = await frameOf(tapped.glyph);
    if (anchor.current === tapped && Math.abs(y - tapped.y) > SCROLL_SLACK) dismiss();
  }

  const track = (change: Partial<typeof scroll.current>) => {
    const { y, height, contentHeight } = Object.assign(scroll.current, change);
    // A longer text is never all laid out, so its height says nothing.
    if (isOneSection && contentHeight > 0)
      setPercentSeen(Math.min(100, Math.round((100 * (y + height)) / contentHeight)));
  };

  const scrollProps = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
      track({ y: contentOffset.y });
      void dismissIfMoved();
    },
    onContentSizeChange: (_width: number, contentHeight: number) => track({ contentHeight }),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      // A new width moves the text. A new height may only be the keyboard, over the popover's own sheet.
      if (layout.width !== scroll.current.width) dismiss();
      track({ width: layout.width, height: layout.height });
    },
  };

  return { textAreaRef, overlayRef, scrollProps, percentSeen, selection, select, close, dismiss, reveal, followAgain };
}
