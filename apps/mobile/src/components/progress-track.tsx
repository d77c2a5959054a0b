import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, themedStyles } from '@/theme';

interface ProgressTrackProps {
  label: string;
  done: number;
  total: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressTrack({ label, done, total, style }: ProgressTrackProps) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: space.md, borderRadius: corner.pill, backgroundColor: palette.muted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corner.pill, backgroundColor: palette.progress },
}));
