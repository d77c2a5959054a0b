import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { layout, space } from '@/theme';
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
      <View aria-hidden style={styles.box}>
        <Checkbox.Android status={checked ? 'checked' : 'unchecked'} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { pointerEvents: 'none' },
});
