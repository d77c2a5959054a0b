import { Text } from 'react-native';
import { layout, usePalette, type ColorName } from '@/theme';
import CODES from '../../assets/icons/codes.json';
import { HIDDEN_TEXT } from './aria-text';

/** `npm run icons -- NAME` adds one of the Material Community icons. */
export type IconName = keyof typeof CODES;

export const ICON_FONT = { AppIcons: require('../../assets/icons/icons.ttf') };

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** An icon is decoration: the control around it carries the label. */
export function Icon({ name, color = 'text', size = layout.icon }: IconProps) {
  const style = { fontFamily: 'AppIcons', fontSize: size, color: usePalette()[color] };
  return (
    <Text {...HIDDEN_TEXT} selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(CODES[name])}
    </Text>
  );
}
