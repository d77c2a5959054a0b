import type { Manifest } from '../pack';

/** A style's number means the same speaker in every content pack. */
export const VOICE_STYLES = [1, 2, 3, 4] as const;

export type VoiceStyle = (typeof VOICE_STYLES)[number];

/** A free extra and no style: a second speaker for a pack that was built without style 1. */
export const SPARE_VOICE = 5;

export const RECORDED_VOICES = [...VOICE_STYLES, SPARE_VOICE] as const;

export type RecordedVoice = (typeof RECORDED_VOICES)[number];

export const voicePart = (style: number): string => `voice-${style}`;

export const isVoicePart = (name: string): boolean => RECORDED_VOICES.some((voice) => voicePart(voice) === name);

/** The style that ships with the app and is free: the lowest that the pack has. */
export const bundledStyle = (manifest: Manifest): VoiceStyle | undefined =>
  VOICE_STYLES.find((style) => voicePart(style) in manifest.parts);
