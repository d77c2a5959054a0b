import { StyleSheet } from 'react-native';
import { layout, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface IconActionProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A flat icon with a full-size touch target, for bars and rows. */
export function IconAction({ icon, label, color = 'text', style, ...rest }: IconActionProps) {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.target, style]}>
      <Icon name={icon} color={rest.disabled ? 'edge' : color} size={layout.icon + 2} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: layout.touchTarget, height: layout.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
