import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { layout, usePalette, type ColorName } from '@/theme';
import { HIDDEN_TEXT } from './aria-text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon is decoration: the control around it carries the label. */
export function Icon({ name, color = 'text', size = layout.icon }: IconProps) {
  const palette = usePalette();
  return <MaterialCommunityIcons {...HIDDEN_TEXT} name={name} size={size} color={palette[color]} />;
}
