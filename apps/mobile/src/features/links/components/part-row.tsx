import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { RaisedButton } from '@/components/raised-button';
import { Tappable } from '@/components/tappable';
import { corner, layout, space, usePalette, type ColorName } from '@/theme';

interface PartRowProps {
  drawing: ReactNode;
  title: string;
  detail?: string;
  /** Says how the learner already knows it. */
  known?: string;
  color: ColorName;
  isLit: boolean;
  /** Left out for a part that has none within it. */
  isOpen?: boolean;
  onPress: () => void;
  link?: { label: string; onPress: () => void };
}

/** A tap on the row lights the part's strokes, and the button beside it goes to the part's own page. */
export function PartRow({ drawing, title, detail, known, color, isLit, isOpen, onPress, link }: PartRowProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Tappable
        aria-expanded={isOpen}
        onPress={onPress}
        style={[styles.part, isLit && { backgroundColor: palette.background }]}
      >
        {drawing}
        <View style={styles.words}>
          <AppText variant="smallStrong" color={color}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="small" color="softText">
              {detail}
            </AppText>
          )}
          {known !== undefined && (
            <View style={styles.known}>
              <Badge icon="check-circle" label={known} />
            </View>
          )}
        </View>
        {isOpen !== undefined && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="softText" />}
      </Tappable>
      {link && <RaisedButton kind="plain" iconOnly icon="arrow-right" {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  part: {
    flex: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
    borderRadius: corner.tile,
  },
  known: { flexDirection: 'row' },
  words: { flex: 1 },
});
