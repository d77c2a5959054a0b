import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While its screen is on top, Android's back button calls `onPress` and does not leave the screen. */
export function useBackButton(onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      // The web's BackHandler logs an error when it is used.
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}
