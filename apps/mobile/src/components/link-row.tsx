import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface LinkRowProps extends Omit<TappableProps, 'children'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A row in a card or sheet that leads somewhere. */
export function LinkRow({ title, detail, leading, trailing, style, ...rest }: LinkRowProps) {
  return (
    <Tappable {...rest} style={[styles.row, style]}>
      {leading}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" color="softText">
            {detail}
          </AppText>
        )}
      </View>
      {trailing ?? <Icon name="chevron-right" color="softText" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
