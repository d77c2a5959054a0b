import { Animated } from 'react-native';

/** Paper's controls ask for the native driver, which a browser lacks: each launch would log a warning about it. */
export function chooseAnimationDriver(): void {
  const { timing } = Animated;
  const timingInJavaScript: typeof timing = (value, config) => timing(value, { ...config, useNativeDriver: false });
  Object.assign(Animated, { timing: timingInJavaScript });
}
