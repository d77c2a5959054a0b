import type { AVPlaybackStatus } from 'expo-av';
// The package's index also loads its video player, and logs a deprecation warning at every launch.
import * as Audio from 'expo-av/build/Audio';
import { InterruptionModeIOS } from 'expo-av/build/Audio.types';
import { Platform } from 'react-native';
import { playAlone } from './sole-sound';
import { createSoundFile } from './sound-file';
import type { Ending, Playback, PlayOptions, SoundFile } from './types';

/* The only module that knows expo-av. */

/** Status callbacks come only every 266 ms, which is too seldom to follow words. */
const POLL_MS = 30;
/**
 * A sound that stands still for this many polls was paused by the system, which does not say so. They count only once
 * it has begun, since a browser reports a sound that waits for its output device in the same way.
 */
const STALLED_POLLS = 50;

// Without a quality, iOS ignores shouldCorrectPitch.
const atRate = (rate: number) => ({
  rate,
  shouldCorrectPitch: true,
  pitchCorrectionQuality: Audio.PitchCorrectionQuality.Medium,
});

/** A browser refuses to start a sound that no tap asked for. A tap will start it. */
const wasBlocked = (error: unknown) => error instanceof Error && error.name === 'NotAllowedError';

// Android's defaults are right, and there the call also resets the whole phone's audio mode and speakerphone.
let isModeSet = Platform.OS !== 'ios';

async function soundInSilentMode(): Promise<void> {
  if (isModeSet) return;
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true, interruptionModeIOS: InterruptionModeIOS.DuckOthers });
  isModeSet = true;
}

/** Plays an MP3 file in place of whatever is playing, and cleans up after it. */
export const playMp3 = (mp3: Uint8Array<ArrayBuffer>, options: PlayOptions): Playback =>
  playAlone(() => startSound(mp3, options));

function startSound(mp3: Uint8Array<ArrayBuffer>, { fromMs = 0, rate = 1, onPosition, onEnd }: PlayOptions): Playback {
  const sound = new Audio.Sound();
  let file: SoundFile | undefined;
  let poll: ReturnType<typeof setInterval> | undefined;
  let stalledPolls = 0;
  let hasBegun = false;
  let hasEnded = false;

  async function load(): Promise<void> {
    await soundInSilentMode();
    if (hasEnded) return;
    file = createSoundFile(mp3);
    await sound.loadAsync({ uri: file.uri }, atRate(rate));
    // iOS seeks only roughly to a position that comes with the load.
    if (fromMs > 0) await sound.setPositionAsync(fromMs, { toleranceMillisBefore: 0, toleranceMillisAfter: 0 });
  }

  async function release(): Promise<void> {
    await loading.catch(() => undefined);
    await sound.unloadAsync().finally(() => file?.remove());
  }

  function end(ending: Ending): void {
    if (hasEnded) return;
    hasEnded = true;
    clearInterval(poll);
    // Nothing more can be done for a sound that won't unload, and the next launch clears its file.
    release().catch(() => undefined);
    onEnd?.(ending);
  }

  const fail = (error: unknown) => end(wasBlocked(error) ? 'stopped' : 'failed');

  function watch(status: AVPlaybackStatus): void {
    if (status.isLoaded && status.didJustFinish) end('finished');
    if (!status.isLoaded && status.error) end('failed');
  }

  function follow(status: AVPlaybackStatus): void {
    if (hasEnded || !status.isLoaded) return;
    if (status.isPlaying) onPosition?.(status.positionMillis);
    hasBegun ||= status.isPlaying;
    stalledPolls = !hasBegun || status.isPlaying || status.isBuffering ? 0 : stalledPolls + 1;
    if (stalledPolls === STALLED_POLLS) end('stopped');
  }

  async function start(): Promise<void> {
    if (hasEnded) return;
    sound.setOnPlaybackStatusUpdate(watch);
    await sound.playAsync();
    if (!hasEnded) poll = setInterval(() => sound.getStatusAsync().then(follow, fail), POLL_MS);
  }

  const loading = load();
  loading.then(start).catch(fail);
  return {
    stop: () => end('stopped'),
    setRate(next) {
      loading.then(() => (hasEnded ? undefined : sound.setStatusAsync(atRate(next)))).catch(fail);
    },
  };
}
