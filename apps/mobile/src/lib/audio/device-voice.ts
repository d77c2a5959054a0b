import type { Region } from '@mandarin/content/text';
import { getAvailableVoicesAsync, speak, stop, VoiceQuality, type Voice } from 'expo-speech';
import { Platform } from 'react-native';
import { playAlone } from './sole-sound';
import type { Ending, Playback, PlayOptions } from './types';

/* The only module that knows expo-speech. */

/** A browser without voices, like a phone without a speech engine, never answers. */
const ANSWER_WITHIN_MS = 2000;
/** Hong Kong's and Macau's voices speak Cantonese. */
const MANDARIN = /^(zh|cmn)(?![a-z])(?!.*[-_](HK|MO|yue)\b)/i;
/**
 * A sentence, or as much of one as every engine takes. Android refuses a long text, and an engine that reports no words
 * still moves the highlight at each sentence.
 */
const UTTERANCE = /^[^。！？!?\n]{0,200}[。！？!?\n”’」』]*/u;

export type DeviceVoice = Pick<Voice, 'identifier' | 'language'>;

/** What a learner reads must not go to a speech server. On Android only a voice's name tells where it runs. */
function runsOnDevice(voice: Voice): boolean {
  if (Platform.OS === 'android') return voice.identifier.endsWith('-local');
  return Platform.OS === 'ios' || ('localService' in voice && voice.localService === true);
}

const HOME: Record<Region, RegExp> = { mainland: /CN$/i, taiwan: /TW$/i };

/** Whose readings a voice uses. */
export const regionOfVoice = ({ language }: DeviceVoice): Region =>
  HOME.taiwan.test(language) ? 'taiwan' : 'mainland';

/** The learner's side comes first, since the readings on screen are its. Apple's Eloquence voices are robotic. */
const merit = ({ language, quality, identifier }: Voice, region: Region) =>
  4 * Number(HOME[region].test(language)) +
  2 * Number(!/eloquence/i.test(identifier)) +
  Number(quality === VoiceQuality.Enhanced);

/** The best Mandarin voice that runs on the device itself, if there is one. */
export function findDeviceVoice(region: Region = 'mainland'): Promise<DeviceVoice | null> {
  return new Promise((resolve) => {
    const givingUp = setTimeout(() => resolve(null), ANSWER_WITHIN_MS);
    void getAvailableVoicesAsync()
      .catch(() => [])
      .then((voices) => {
        clearTimeout(givingUp);
        const usable = voices.filter((voice) => MANDARIN.test(voice.language) && runsOnDevice(voice));
        resolve(usable.sort((a, b) => merit(b, region) - merit(a, region))[0] ?? null);
      });
  });
}

interface SpeakOptions extends Pick<PlayOptions, 'rate' | 'onEnd'> {
  /** Where in the text to begin. */
  from: number;
  /** Called with the place in the text of each word that the voice comes to. */
  onReach: (index: number) => void;
}

/** A browser refuses to speak before the first tap, and expo-speech drops the reason. */
const awaitsTap = () => Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false;

/** Says a text in place of whatever is playing. */
export const speakText = (text: string, voice: DeviceVoice, options: SpeakOptions): Playback =>
  playAlone(() => startSpeaking(text, voice, options));

function startSpeaking(text: string, voice: DeviceVoice, { from, rate = 1, onReach, onEnd }: SpeakOptions): Playback {
  let speed = rate;
  let reached = from;
  // An utterance that was cut off still reports, so only the latest one is listened to.
  let latest: object | null = null;

  function end(ending: Ending): void {
    latest = null;
    onEnd?.(ending);
  }

  function sayFrom(start: number): void {
    const [utterance = ''] = UTTERANCE.exec(text.slice(start)) ?? [];
    const own = (latest = {});
    const reach = (index: number) => void (latest === own && onReach((reached = start + index)));
    const whileLatest = (act: () => void) => () => void (latest === own && act());
    const next = start + utterance.length;
    speak(utterance, {
      voice: voice.identifier,
      language: voice.language,
      rate: speed,
      // iOS then handles calls and other apps' sound for us.
      useApplicationAudioSession: false,
      onStart: () => reach(0),
      onBoundary: ({ charIndex }: { charIndex: number }) => reach(charIndex),
      onDone: whileLatest(() => (next < text.length ? sayFrom(next) : end('finished'))),
      onStopped: whileLatest(() => end('stopped')),
      onError: whileLatest(() => end(awaitsTap() ? 'stopped' : 'failed')),
    });
  }

  // A voice that won't stop ends with its sentence.
  const silence = () => void stop().catch(() => undefined);

  sayFrom(from);
  return {
    stop() {
      if (!latest) return;
      end('stopped');
      silence();
    },
    setRate(next) {
      if (!latest) return;
      // An utterance keeps the speed that it began with.
      speed = next;
      latest = null;
      silence();
      sayFrom(reached);
    },
  };
}
