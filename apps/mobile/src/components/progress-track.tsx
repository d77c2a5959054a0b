import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, themedStyles } from '@/theme';

interface ProgressTrackProps {
  label: string;
  done: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

/** Not Paper's bar, which measures itself and then draws again in each frame while its screen opens. */
export function ProgressTrack({ label, done, total, style }: ProgressTrackProps) {
  const styles = useStyles();
  const percent = total > 0 ? 100 * Math.min(1, done / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: space.md, borderRadius: corner.pill, overflow: 'hidden', backgroundColor: palette.muted },
  fill: { height: '100%', borderRadius: corner.pill, backgroundColor: palette.progress },
}));
