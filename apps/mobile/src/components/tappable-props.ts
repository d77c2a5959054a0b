import type { ViewProps } from 'react-native';

type AriaName = `aria-${'busy' | 'checked' | 'expanded' | 'label' | 'selected'}`;

export interface TappableProps extends Pick<
  ViewProps,
  AriaName | 'accessibilityHint' | 'children' | 'role' | 'style' | 'testID'
> {
  onPress?: () => void;
  disabled?: boolean;
  /** A raised surface sinks under the finger. Anything else dims. */
  sinks?: boolean;
}
