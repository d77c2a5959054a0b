import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

const CROSS = 'M 50 0 V 100 M 0 50 H 100';
const DIAGONALS = 'M 0 0 L 100 100 M 100 0 L 0 100';

/** The dashed lines of practice paper, behind whatever shares its parent. */
export function GuideLines({ diagonals }: { diagonals?: boolean }) {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      <Path
        d={diagonals ? `${CROSS} ${DIAGONALS}` : CROSS}
        stroke={palette.border}
        strokeWidth={0.6}
        strokeDasharray={[2, 2]}
      />
    </Svg>
  );
}
