import { LEAD_IN_MS } from '@mandarin/content/speech';
import { createClipEncoder, decodeSound } from './codec';
import { NEUTRAL_DECIBELS, type Clips } from './encode-clips';
import { shorten } from './shorten';
import { fade, level, samplesIn, type Sound } from './sound';

/** After three tones of the four a neutral tone falls, so the falling tone is its best source. */
const SOURCE_TONES = [4, 1, 3, 2];
const FADE_IN_MS = 10;
const FADE_OUT_MS = 50;

interface Recipe {
  letters: string;
  /** The share of the source that is left off its start. */
  skipped: number;
  ms: number;
}

/** The erhua ending is the curled end of èr. */
const recipeFor = (syllable: string): Recipe =>
  syllable === 'r5'
    ? { letters: 'er', skipped: 0.45, ms: 130 }
    : { letters: syllable.slice(0, -1), skipped: 0, ms: 200 };

function soften(clip: Sound, { skipped, ms }: Recipe): Sound {
  const speech = clip.samples.subarray(samplesIn(clip, LEAD_IN_MS));
  const kept = { samples: speech.subarray(Math.floor(speech.length * skipped)), rate: clip.rate };
  return fade(level(shorten(kept, ms), NEUTRAL_DECIBELS), FADE_IN_MS, FADE_OUT_MS);
}

/** Adds the neutral tones among `syllables` that a speaker did not record, made from the speaker's own clips. */
export async function withNeutralTones(clips: Clips, syllables: Iterable<string>): Promise<Clips> {
  const encode = await createClipEncoder();
  const completed = new Map(clips);
  for (const syllable of syllables) {
    if (!syllable.endsWith('5') || clips.has(syllable)) continue;
    const recipe = recipeFor(syllable);
    const source = SOURCE_TONES.map((tone) => clips.get(`${recipe.letters}${tone}`)).find(Boolean);
    if (source) completed.set(syllable, encode(soften(await decodeSound(source), recipe)));
  }
  return completed;
}
