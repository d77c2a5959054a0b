import { AppState, Platform } from 'react-native';
import type { Playback } from './types';

let sounding: Playback | null = null;

// Left alone, expo-av would start again by itself on the learner's return, and Android's voice would talk on unseen.
// A browser's tab may play on behind another.
if (Platform.OS !== 'web') AppState.addEventListener('change', (state) => state === 'background' && sounding?.stop());

/** Stops whatever is playing, and then starts the one sound that takes its place. */
export function playAlone(start: () => Playback): Playback {
  sounding?.stop();
  return (sounding = start());
}
