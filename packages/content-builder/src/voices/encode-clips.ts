import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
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
const MOST_NAMED = 5;

/** Trims, levels, fades and encodes each recording. One that is empty, silent or undecodable is left out, with a note. */
export async function encodeClips(recordings: readonly Recording[], log: (line: string) => void): Promise<Clips> {
  const encode = await createClipEncoder();
  const clips: Clips = new Map();
  const leftOut: string[] = [];
  for (const { name, file } of recordings) {
    const speech = await decodeSound(readFileSync(file)).then(trim, () => null);
    if (!speech) {
      leftOut.push(join(basename(dirname(file)), basename(file)));
      continue;
    }
    const levelled = level(highPass(speech, HUM_HERTZ), /[56]$/.test(name) ? NEUTRAL_DECIBELS : FULL_DECIBELS);
    clips.set(name, encode(fade(levelled, FADE_IN_MS, FADE_OUT_MS)));
  }
  if (leftOut.length > 0) {
    const named = leftOut.slice(0, MOST_NAMED).join(', ') + (leftOut.length > MOST_NAMED ? ', …' : '');
    log(`left out ${leftOut.length} empty or undecodable: ${named}`);
  }
  return clips;
}
