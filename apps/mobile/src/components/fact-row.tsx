import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AppText } from './app-text';

/** A name at the left and its value at the right. */
export function FactRow({ name, value }: { name: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="softText">{name}</AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  value: { flexShrink: 1 },
});
