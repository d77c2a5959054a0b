import { Children, isValidElement, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Text, type TextProps } from 'react-native';

/** What hides a `Text` from a phone's screen reader, as `aria-hidden` does a view. */
export const HIDDEN_TEXT: TextProps = {
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};

const wordsOf = (node: ReactNode): string =>
  Children.toArray(node)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? wordsOf(child.props.children) : String(child)))
    .join('');

/** An alert is announced when it appears and when it changes, and other live text only when it changes. */
function LiveText(props: TextProps) {
  const words = wordsOf(props.children);
  const isAlert = props.role === 'alert';
  // Android has live regions, but they say nothing of a view that has just appeared.
  const isRegion = Platform.OS === 'android' && !isAlert;
  const isMuted = props['aria-live'] === 'off';
  const said = useRef(isAlert ? '' : words);
  useEffect(() => {
    if (words && words !== said.current && !isRegion && !isMuted) AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words, isRegion, isMuted]);
  return <Text {...props} accessibilityLiveRegion={isRegion && !isMuted ? 'polite' : 'none'} />;
}

/** A `Text` that heeds `aria-hidden`, `aria-live` and the roles alert and status. React Native's own ignores them. */
export function AriaText(props: TextProps) {
  if (props['aria-hidden']) return <Text {...props} {...HIDDEN_TEXT} />;
  const isLive = props['aria-live'] !== undefined || props.role === 'alert' || props.role === 'status';
  return isLive ? <LiveText {...props} /> : <Text {...props} />;
}
