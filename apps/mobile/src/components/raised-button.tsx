import { ActivityIndicator } from 'react-native';
import { corner, layout, raised, raisedSurface, space, themedStyles, usePalette, type ColorName } from '@/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

const INK = { primary: 'onPrimary', plain: 'text', danger: 'onPrimary', off: 'softText' } satisfies Record<
  string,
  ColorName
>;

interface RaisedButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: 'primary' | 'plain' | 'danger';
  icon?: IconName;
  /** Shows only the icon; the label is for screen readers. */
  iconOnly?: boolean;
  busy?: boolean;
}

export function RaisedButton({
  label,
  kind = 'primary',
  icon,
  iconOnly,
  busy,
  disabled,
  style,
  ...rest
}: RaisedButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const look = disabled ? 'off' : kind;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, styles[look], !iconOnly && styles.padded, style]}
      sinks
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INK[look]]} />}
      {icon && !busy && <Icon name={icon} color={INK[look]} />}
      {!iconOnly && (
        <AppText variant="button" color={INK[look]} centered style={styles.label}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: layout.touchTarget + space.xs,
    minWidth: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: corner.button,
  },
  padded: { paddingHorizontal: space.md, paddingVertical: space.xs },
  label: { flexShrink: 1 },
  primary: raised(palette.primary, palette.primary, palette.primaryEdge),
  danger: raised(palette.danger, palette.danger, palette.dangerEdge),
  plain: raisedSurface(palette),
  off: raised(palette.muted, palette.muted, palette.border),
}));
