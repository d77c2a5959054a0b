import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, space } from '@/theme';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface CheckRowProps {
  checked: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A row that is one checkbox, named by what it holds. */
export function CheckRow({ checked, onPress, children }: CheckRowProps) {
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.row}>
      {children}
      <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={checked ? 'primary' : 'softText'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
