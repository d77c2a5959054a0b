import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { layout, space } from '@/theme';

/** One side of a card. A card that scrolled couldn't be swiped up, so what doesn't fit opens in a sheet instead. */
export function FittedFace({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(Infinity);
  const [height, setHeight] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={styles.window} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
        <View
          style={[styles.content, styles.inWindow]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </View>
      {height > room + space.md && (
        <Tappable style={styles.more} onPress={() => setIsOpen(true)}>
          <AppText variant="button" color="primary">
            {t('review.showAll')}
          </AppText>
        </Tappable>
      )}
      {isOpen && (
        <Sheet title={t('review.wholeCard')} onClose={() => setIsOpen(false)}>
          <View style={styles.content}>{children}</View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  inWindow: { position: 'absolute', top: 0, left: 0, right: 0, minHeight: '100%', padding: space.lg },
  more: { minHeight: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
