import { StyleSheet } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { layout, space } from '@/theme';

interface MoreButtonProps {
  label: string;
  /** Says what there is more of, for screen readers. It contains `label`. */
  spokenLabel: string;
  icon?: IconName;
  onPress: () => void;
}

/** Sits beside a card's title and leads to the rest of what the card shows. */
export function MoreButton({ label, spokenLabel, icon = 'chevron-right', onPress }: MoreButtonProps) {
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={styles.button}>
      <AppText variant="smallStrong" color="primary">
        {label}
      </AppText>
      <Icon name={icon} color="primary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches into the card's padding, so that the title's row stays slim.
  button: {
    minHeight: layout.touchTarget,
    marginVertical: -space.md,
    paddingLeft: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
