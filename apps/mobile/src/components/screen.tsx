import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space, themedStyles } from '@/theme';
import { KeptScrollView } from './kept-scroll-view';
import { KeyboardRoom } from './keyboard-room';

interface ScreenProps {
  /** A `TitleBar` or an `ExerciseBar`. */
  bar?: ReactNode;
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
  /** Lies over the whole safe area. Touches beside its children pass through. */
  overlay?: ReactNode;
  /** False where the content scrolls itself, as a list does. */
  scrolls?: boolean;
  scrollProps?: ScrollViewProps & { ref?: Ref<ScrollView> };
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard, side margins and a maximum width. */
export function Screen({ bar, footer, overlay, scrolls = true, scrollProps, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTabs ? 0 : insets.bottom,
  };
  return (
    <KeyboardRoom role="main" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        {bar && <View style={styles.column}>{bar}</View>}
        {scrolls ? (
          <KeptScrollView
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            contentContainerStyle={[styles.column, styles.scrolled]}
          >
            {children}
          </KeptScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
      {overlay && <View style={[styles.overlay, safeArea]}>{overlay}</View>}
    </KeyboardRoom>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    gap: space.md,
  },
  scrolled: { flexGrow: 1, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md },
}));
