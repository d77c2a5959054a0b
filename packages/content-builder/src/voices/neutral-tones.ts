import { LEAD_IN_MS } from '@mandarin/content/speech';
import { createClipEncoder, decodeSound } from './codec';
import { NEUTRAL_DECIBELS, type Clips } from './encode-clips';
import { shorten } from './shorten';
import { fade, level, samplesIn, type Sound } from './sound';

/** After three tones of the four a neutral tone falls, so the falling tone is its best source. */
const SOURCE_TONES = [4, 1, 3, 2];
const NEUTRAL = { letters: null, skippedShare: 0, ms: 200, fadeInMs: 5 };
/** The erhua ending is the curled end of èr. */
const ERHUA = { letters: 'er', skippedShare: 0.45, ms: 130, fadeInMs: 20 };
const FADE_OUT_MS = 50;

function soften(clip: Sound, { skippedShare, ms, fadeInMs }: typeof NEUTRAL | typeof ERHUA): Sound {
  const speech = clip.samples.subarray(samplesIn(clip, LEAD_IN_MS));
  const kept = { samples: speech.subarray(Math.floor(speech.length * skippedShare)), rate: clip.rate };
  return fade(level(shorten(kept, ms), NEUTRAL_DECIBELS), fadeInMs, FADE_OUT_MS);
}

/** Adds the neutral tones among `syllables` that a speaker did not record, made from the speaker's own clips. */
export async function withNeutralTones(clips: Clips, syllables: Iterable<string>): Promise<Clips> {
  const encode = await createClipEncoder();
  const completed = new Map(clips);
  for (const syllable of syllables) {
    if (!syllable.endsWith('5') || clips.has(syllable)) continue;
    const recipe = syllable === 'r5' ? ERHUA : NEUTRAL;
    const letters = recipe.letters ?? syllable.slice(0, -1);
    const source = SOURCE_TONES.map((tone) => clips.get(`${letters}${tone}`)).find(Boolean);
    if (source) completed.set(syllable, encode(soften(await decodeSound(source), recipe)));
  }
  return completed;
}
