import { gainOf, highPass, loudnessCurve, samplesIn, type Sound } from './sound';

const WINDOW_MS = 10;
const RUMBLE_HERTZ = 150;
const HISS_HERTZ = 1500;
// Each range is measured from the loudest window. A lower figure keeps more.
const SPEECH_RANGE = gainOf(-22);
const EDGE_RANGE = gainOf(-32);
const HISS_RANGE = gainOf(-46);
/** A hiss must also stand this far above the room's noise. */
const HISS_OVER_NOISE = gainOf(10);
const LONGEST_HISS_WINDOWS = 18;
/** Anything loud that is shorter than this, and stands alone, is a click. */
const SHORTEST_SPEECH_WINDOWS = 4;
const SILENCE = gainOf(-60);

/** Where the f, s or h before a vowel starts. It is far too quiet to be found by loudness alone. */
function startOfHiss(sound: Sound, start: number, peak: number): number {
  const hiss = loudnessCurve(highPass(sound, HISS_HERTZ), WINDOW_MS);
  const noise = [...hiss].sort((a, b) => a - b)[Math.floor(hiss.length / 10)];
  const floor = Math.min(peak * EDGE_RANGE, Math.max(peak * HISS_RANGE, noise * HISS_OVER_NOISE));
  const earliest = Math.max(0, start - LONGEST_HISS_WINDOWS);
  let at = start;
  // One quiet window is the gap between a hiss and its vowel.
  while (at > earliest && (hiss[at - 1] > floor || hiss[at - 2] > floor)) at--;
  return at;
}

/** Cuts away the silence and the clicks on either side of the speech. Null when there is no speech. */
export function trim(sound: Sound): Sound | null {
  const curve = loudnessCurve(highPass(sound, RUMBLE_HERTZ), WINDOW_MS);
  // The loudness that is held from each window on, which a click does not have.
  const held = curve
    .slice(0, 1 - SHORTEST_SPEECH_WINDOWS)
    .map((_, at) => Math.min(...curve.slice(at, at + SHORTEST_SPEECH_WINDOWS)));
  const peak = Math.max(...held);
  if (peak < SILENCE) return null;

  const isSpeech = (loudness: number) => loudness >= peak * SPEECH_RANGE;
  let start = held.findIndex(isSpeech);
  let end = held.findLastIndex(isSpeech) + SHORTEST_SPEECH_WINDOWS;
  while (curve[start - 1] >= peak * EDGE_RANGE) start--;
  while (curve[end] >= peak * EDGE_RANGE) end++;
  // One window more, so that the fade in does not blunt the burst of a b, d or g.
  start = Math.max(0, startOfHiss(sound, start, peak) - 1);

  const size = samplesIn(sound, WINDOW_MS);
  return { samples: sound.samples.subarray(start * size, end * size), rate: sound.rate };
}
