import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** Buttons side by side, or one above the other where large text leaves no room. */
export const ButtonPair = ({ children }: { children: ReactNode }) => (
  <View style={styles.pair}>
    {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
