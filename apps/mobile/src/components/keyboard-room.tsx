import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function onKeyboardChange(notify: () => void): () => void {
  const listeners = [Keyboard.addListener('keyboardDidShow', notify), Keyboard.addListener('keyboardDidHide', notify)];
  return () => listeners.forEach((listener) => listener.remove());
}

// Android reports a closed keyboard's top as the window's height less the system bars, which would leave a blank strip.
const needsRoom = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** Keeps its content above the keyboard. Android draws edge to edge, so there too the window doesn't shrink for it. */
export function KeyboardRoom(props: ViewProps) {
  return (
    <KeyboardAvoidingView {...props} behavior="padding" enabled={useSyncExternalStore(onKeyboardChange, needsRoom)} />
  );
}
