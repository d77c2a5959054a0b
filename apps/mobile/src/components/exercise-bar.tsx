import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/theme';
import { AppText } from './app-text';
import { IconAction } from './icon-action';
import { ProgressTrack } from './progress-track';

interface ExerciseBarProps {
  /** Names the progress for screen readers. */
  label: string;
  done: number;
  total: number;
  count: string;
  onClose: () => void;
}

/** The slim bar of Review and the Reader: close, progress, count. */
export function ExerciseBar({ label, done, total, count, onClose }: ExerciseBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconAction icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      <ProgressTrack label={label} done={done} total={total} style={styles.track} />
      <AppText variant="smallStrong" color="softText">
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: layout.touchTarget + space.md, flexDirection: 'row', alignItems: 'center', gap: space.md },
  close: { marginHorizontal: -space.md + space.xs / 2 },
  track: { flex: 1 },
});
