import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function lightTap(): void {
  // In a browser this would be a long buzz, and an error before the first touch.
  if (Platform.OS === 'web') return;
  // A device without a haptic engine rejects the call.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
