import { readFileSync } from 'node:fs';
import { CorpusError } from '../corpora/corpus-error';
import { createClipEncoder, decodeSound } from './codec';
import { fade, highPass, level } from './sound';
import { trim } from './trim';

/** MP3 by name. */
export type Clips = Map<string, Uint8Array>;

export interface Recording {
  /** A numbered syllable, or a word in characters. */
  name: string;
  file: string;
}

export const NEUTRAL_DECIBELS = -23;
const FULL_DECIBELS = -16;
/** Takes out the hum of a room, and leaves the harmonics that carry a deep voice's pitch. */
const HUM_HERTZ = 100;
const FADE_IN_MS = 5;
const FADE_OUT_MS = 20;

/** Trims, levels, fades and encodes each recording. One that holds no speech is left out. */
export async function encodeClips(recordings: readonly Recording[]): Promise<Clips> {
  const encode = await createClipEncoder();
  const clips: Clips = new Map();
  for (const { name, file } of recordings) {
    const recorded = await decodeSound(readFileSync(file)).catch((error: unknown) => {
      throw new CorpusError(file, 1, `not a recording that can be decoded (${String(error)})`);
    });
    const speech = trim(recorded);
    if (!speech) continue;
    const levelled = level(highPass(speech, HUM_HERTZ), /[56]$/.test(name) ? NEUTRAL_DECIBELS : FULL_DECIBELS);
    clips.set(name, encode(fade(levelled, FADE_IN_MS, FADE_OUT_MS)));
  }
  return clips;
}
