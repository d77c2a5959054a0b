import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { corner, space, usePalette } from '@/theme';

interface ProgressTrackProps {
  label: string;
  done: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressTrack({ label, done, total, style }: ProgressTrackProps) {
  const palette = usePalette();
  const progress = total > 0 ? Math.min(1, done / total) : 0;
  return (
    <View style={[styles.track, style]}>
      <ProgressBar
        aria-label={label}
        // Paper gives the value in a form that the web build drops.
        aria-valuenow={Math.round(progress * 100)}
        progress={progress}
        color={palette.progress}
        style={styles.track}
        fillStyle={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: space.md, borderRadius: corner.pill } });
