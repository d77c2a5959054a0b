import { samplesIn, type Sound } from './sound';

const OVERLAP_MS = 12;
/** Half the pitch period of a deep voice, so that some offset always lines two grains up. */
const SEARCH_MS = 6;

/** The start near `around` where the samples best continue those at `model`. */
function bestMatch(samples: Float32Array, model: number, around: number, overlap: number, reach: number): number {
  const last = Math.min(around + reach, samples.length - 2 * overlap);
  let best = Math.min(around, last);
  let bestLikeness = -Infinity;
  for (let start = Math.max(0, around - reach); start <= last; start++) {
    let likeness = 0;
    for (let at = 0; at < overlap; at += 2) likeness += samples[model + at] * samples[start + at];
    if (likeness > bestLikeness) [best, bestLikeness] = [start, likeness];
  }
  return best;
}

/**
 * Says a sound in `ms` at the same pitch, by overlapping grains where their waves line up (WSOLA). Cutting it off
 * instead would lose the final that tells men from me.
 */
export function shorten(sound: Sound, ms: number): Sound {
  const { samples, rate } = sound;
  const overlap = samplesIn(sound, OVERLAP_MS);
  const length = Math.round(ms / OVERLAP_MS) * overlap;
  if (length >= samples.length) return sound;

  const shortened = new Float32Array(length);
  let continuation = 0;
  for (let offset = 0; offset < length; offset += overlap) {
    const around = Math.round((offset * samples.length) / length);
    const grain = offset && bestMatch(samples, continuation, around, overlap, samplesIn(sound, SEARCH_MS));
    for (let at = 0; at < overlap; at++) {
      const share = at / overlap;
      shortened[offset + at] = (1 - share) * samples[continuation + at] + share * samples[grain + at];
    }
    continuation = grain + overlap;
  }
  return { samples: shortened, rate };
}
