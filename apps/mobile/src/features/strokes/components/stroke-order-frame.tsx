import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, relief, space, themedStyles } from '@/theme';
import { GuideLines } from './guide-lines';

export const GRID_SIDE = 148;

interface StrokeOrderFrameProps {
  /** Describes the grid to screen readers. */
  label: string;
  beside: ReactNode;
  controls: ReactNode;
  children?: ReactNode;
}

/** A practice grid with text beside it and a row of controls beneath. Each row wraps where it doesn't fit. */
export function StrokeOrderFrame({ label, beside, controls, children }: StrokeOrderFrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.top}>
        <View accessible role="img" aria-label={label} style={styles.grid}>
          <GuideLines diagonals />
          <View>{children}</View>
        </View>
        <View style={styles.beside}>{beside}</View>
      </View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  grid: {
    width: GRID_SIDE + 2 * relief.border,
    height: GRID_SIDE + 2 * relief.border,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: relief.border,
    borderColor: palette.border,
    borderRadius: corner.tile,
  },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 2 * space.page, gap: space.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.xs },
}));
