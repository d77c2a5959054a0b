import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

const DOUBLE_TAP_MS = 250;

/** Holds buttons that appear under the finger, and ignores what would be the second tap of a double tap. */
export function SettlingView({ children }: { children: ReactNode }) {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.buttons, !isSettled && styles.untouchable]}>{children}</View>;
}

const styles = StyleSheet.create({ buttons: { gap: space.sm }, untouchable: { pointerEvents: 'none' } });
