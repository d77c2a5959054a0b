import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Moves a screen reader, or on the web the keyboard, to a view. */
export const moveFocusTo = (view: HostInstance): void => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
