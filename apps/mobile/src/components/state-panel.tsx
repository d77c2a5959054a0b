import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Accent } from '@/theme';
import { AppText } from './app-text';
import { HanText } from './han-text';
import { RaisedButton } from './raised-button';

const PLAQUE_SIZE = 96;

interface StatePanelProps {
  /** One character, the same in both scripts. */
  glyph: string;
  message: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
  /** Shown below the message. */
  children?: ReactNode;
}

/** An empty, locked or failed state: a large glyph, one sentence and one action. */
export function StatePanel({ glyph, message, accent = 'primary', action, children }: StatePanelProps) {
  const palette = usePalette();
  return (
    <View style={styles.panel}>
      <View aria-hidden style={[styles.plaque, { backgroundColor: palette[`${accent}Tint`] }]}>
        <HanText size={PLAQUE_SIZE * 0.56} color={accent} allowFontScaling={false}>
          {glyph}
        </HanText>
      </View>
      <AppText variant="strong" centered role={accent === 'danger' ? 'alert' : undefined}>
        {message}
      </AppText>
      {children}
      {action && <RaisedButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
  plaque: {
    width: PLAQUE_SIZE,
    height: PLAQUE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sheet,
  },
  action: { paddingHorizontal: space.xxl },
});
