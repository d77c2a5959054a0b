import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { layout, usePalette, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon is decoration: the control around it carries the label. */
export function Icon({ name, color = 'text', size = layout.icon }: IconProps) {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
