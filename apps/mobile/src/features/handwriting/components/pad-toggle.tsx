import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/icon-action';
import { corner, themedStyles } from '@/theme';

/** Swaps the keyboard for the pad, and back. */
export function PadToggle({ isDrawing, onPress }: { isDrawing: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <IconAction
      icon={isDrawing ? 'keyboard-outline' : 'draw'}
      label={t(isDrawing ? 'handwriting.close' : 'handwriting.open')}
      color="primaryInk"
      onPress={onPress}
      style={styles.toggle}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  toggle: { backgroundColor: palette.primaryTint, borderRadius: corner.tile },
}));
