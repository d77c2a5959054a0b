import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RaisedButton } from '@/components/raised-button';
import { space } from '@/theme';

/** About two screens. */
const SECTIONS_BACK = 2;

/** Heads a text that was opened at the learner's place, and leads to what lies before it. */
export function EarlierText({ first, onStartAt }: { first: number; onStartAt: (section: number) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RaisedButton
        kind="plain"
        label={t('reading.reader.earlier')}
        onPress={() => onStartAt(Math.max(0, first - SECTIONS_BACK))}
        style={styles.button}
      />
      <RaisedButton
        kind="plain"
        label={t('reading.reader.toStart')}
        onPress={() => onStartAt(0)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
