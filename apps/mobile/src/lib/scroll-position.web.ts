import type { LayoutChangeEvent } from 'react-native';

/**
 * Tells a list that has just been laid out where it is. react-native-web reports the end of a scroll 100 ms late, and
 * by then another screen may cover the list, whose position then reads 0. The browser restores it without an event.
 */
export function reportScrollPosition({ nativeEvent }: LayoutChangeEvent): void {
  const scroller = 'target' in nativeEvent ? nativeEvent.target : null;
  if (scroller instanceof Element && scroller.scrollTop > 0) scroller.dispatchEvent(new Event('scroll'));
}
