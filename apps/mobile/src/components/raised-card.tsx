import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { corner, raisedSurface, space, themedStyles } from '@/theme';
import { AppText } from './app-text';
import { Tappable } from './tappable';

interface RaisedCardProps extends Omit<ViewProps, 'hitSlop'> {
  title?: string;
  /** Shown at the right of the title. */
  aside?: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function RaisedCard({ title, aside, onPress, style, children, ...rest }: RaisedCardProps) {
  const styles = useStyles();
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText
            variant="heading"
            role={onPress ? undefined : 'heading'}
            aria-level={onPress ? undefined : 2}
            style={styles.title}
          >
            {title}
          </AppText>
          {aside}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.card, style]} sinks>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={[styles.card, style]}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...raisedSurface(palette), borderRadius: corner.card, padding: space.md, gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
