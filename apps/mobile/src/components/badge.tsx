import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Accent } from '@/theme';
import { t } from '@/common/i18n';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  accent?: Accent;
  icon?: IconName;
}

export function Badge({ label, accent = 'primary', icon }: BadgeProps) {
  const palette = usePalette();
  const ink = accent === 'primary' ? 'primaryInk' : accent;
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${accent}Tint`] }]}>
      {icon && <Icon name={icon} color={ink} size={space.md} />}
      <AppText variant="badge" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

/** `level` is a number, or a band such as "7–9". */
export function HskBadge({ level }: { level: number | string }) {
  return <Badge label={t('common.level', { level })} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: corner.small,
  },
});
