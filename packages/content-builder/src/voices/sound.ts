/** Mono samples from -1 to 1. */
export interface Sound {
  samples: Float32Array;
  rate: number;
}

export const samplesIn = ({ rate }: Sound, ms: number): number => Math.round((rate * ms) / 1000);

export const durationMs = ({ samples, rate }: Sound): number => (1000 * samples.length) / rate;

export const gainOf = (decibels: number): number => 10 ** (decibels / 20);

/** A second-order Butterworth filter. */
export function highPass({ samples, rate }: Sound, hertz: number): Sound {
  const angle = (2 * Math.PI * hertz) / rate;
  const damping = Math.sin(angle) / Math.SQRT2;
  const forward = (1 + Math.cos(angle)) / 2 / (1 + damping);
  const back1 = (-2 * Math.cos(angle)) / (1 + damping);
  const back2 = (1 - damping) / (1 + damping);
  const filtered = new Float32Array(samples.length);
  let state1 = 0;
  let state2 = 0;
  for (let at = 0; at < samples.length; at++) {
    const input = forward * samples[at];
    const output = input + state1;
    state1 = -2 * input - back1 * output + state2;
    state2 = input - back2 * output;
    filtered[at] = output;
  }
  return { samples: filtered, rate };
}

/** The root mean square of each whole window of `ms`. */
export function loudnessCurve(sound: Sound, ms: number): number[] {
  const { samples } = sound;
  const size = samplesIn(sound, ms);
  return Array.from({ length: Math.floor(samples.length / size) }, (_, window) => {
    let energy = 0;
    for (let at = window * size; at < (window + 1) * size; at++) energy += samples[at] * samples[at];
    return Math.sqrt(energy / size);
  });
}

export function fade(sound: Sound, inMs: number, outMs: number): Sound {
  const [rise, fall] = [samplesIn(sound, inMs), samplesIn(sound, outMs)];
  const samples = sound.samples.slice();
  for (let at = 0; at < Math.min(rise, samples.length); at++) samples[at] *= at / rise;
  for (let at = 0; at < Math.min(fall, samples.length); at++) samples[samples.length - 1 - at] *= at / fall;
  return { samples, rate: sound.rate };
}

const LEVEL_WINDOW_MS = 10;
const VOWEL_RANGE = gainOf(-10);
/** Leaves room for the overshoot of MP3. */
const HIGHEST_PEAK = 0.9;

/** Brings the loud part of a sound, its vowels, to `decibels` below full scale, or as near as its peak allows. */
export function level(sound: Sound, decibels: number): Sound {
  const curve = loudnessCurve(sound, LEVEL_WINDOW_MS);
  const loudest = Math.max(...curve);
  const vowels = curve.filter((loudness) => loudness >= loudest * VOWEL_RANGE);
  const loudness = Math.sqrt(vowels.reduce((sum, value) => sum + value * value, 0) / vowels.length);
  const samples = sound.samples.slice();
  let peak = 0;
  for (let at = 0; at < samples.length; at++) peak = Math.max(peak, Math.abs(samples[at]));
  const gain = Math.min(gainOf(decibels) / loudness, HIGHEST_PEAK / peak);
  for (let at = 0; at < samples.length; at++) samples[at] *= gain;
  return { samples, rate: sound.rate };
}
