import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { lightTap } from '@/lib/haptics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

const DIMMED: ViewStyle = { opacity: 0.6 };

/** Anything that can be pressed: it shows the press and gives a light haptic. */
export function Tappable({ style, pressedStyle = DIMMED, onPress, role = 'button', ...rest }: TappableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={(event) => {
        lightTap();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
