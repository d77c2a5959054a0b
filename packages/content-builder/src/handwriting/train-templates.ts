import {
  AXES,
  describeDrawing,
  project,
  STEPS_PER_UNIT,
  type Templates,
  type View,
} from '@mandarin/content/handwriting';
import { clamped } from '../collections';
import { seededChance } from './chance';
import { discriminant } from './discriminant';
import { imitator, typicalHand } from './distort';
import type { PenForm } from './pen-forms';
import { regression } from './regression';
import { withSlips, type SlipRates } from './slips';
import { deviationOf, meanOf } from './statistics';

const SAMPLES_PER_GLYPH = 4;
/** Samples pull their own mean towards themselves, so they stray from it less than from the true one. */
const UNBIASED = Math.sqrt(SAMPLES_PER_GLYPH / (SAMPLES_PER_GLYPH - 1));
/** How far a glyph's place moves from the mean of its samples to what its neat form predicts. */
const TRUST_IN_PREDICTION = 0.85;
/** Slips that the projections learn to overlook. Worse ones are left to the pairing of strokes. */
const SMALL_SLIPS: SlipRates = {
  missing: 0.2,
  split: 0.15,
  misordered: 0.4,
  rightwards: 0.4,
  joined: 0.3,
  cursive: 0.05,
};

export const toBytes = (values: ArrayLike<number>): Int8Array =>
  Int8Array.from(values, (value) => clamped(Math.round(value), -127, 127));

type Features = Record<View, Float32Array>;

/**
 * A few samples give a noisy mean. But how a mean follows from a glyph's neat form can be learnt from all glyphs at
 * once, and with that four samples do the work of sixteen.
 */
function trainView(view: View, samples: readonly Features[][], neat: readonly Features[]): Templates['views'][View] {
  const means = samples.map((own) => meanOf(own.map((sample) => sample[view])));
  // The last deviation follows from the others.
  const deviations = samples.flatMap((own, row) =>
    own.slice(1).map((sample) => deviationOf(sample[view], means[row], UNBIASED)),
  );
  const projection = discriminant(means, deviations);
  const sampled = means.map((mean) => project(projection, mean));
  const prediction = regression(
    neat.map((features) => features[view]),
    sampled,
  );
  const coordinates = new Int8Array(samples.length * AXES);
  sampled.forEach((place, row) => {
    const predicted = project(prediction, neat[row][view]);
    coordinates.set(
      toBytes(place.map((value, axis) => value + TRUST_IN_PREDICTION * (predicted[axis] - value))),
      row * AXES,
    );
  });
  return { projection, places: { coordinates, axes: AXES } };
}

export function sampleFeatures(forms: readonly PenForm[], samplesPerForm: number): Features[][] {
  const chance = seededChance(1);
  return forms.map(({ lines }) => {
    const write = imitator(lines, chance);
    return Array.from(
      { length: samplesPerForm },
      () => describeDrawing(withSlips(write(chance.between(0.6, 2)), SMALL_SLIPS, chance)).features,
    );
  });
}

type Description = ReturnType<typeof describeDrawing>;

export const describeNeatly = ({ lines }: PenForm): Description => describeDrawing(typicalHand(lines));

export function strokeTemplates(forms: readonly PenForm[], neat: readonly Description[]): Omit<Templates, 'views'> {
  let strokesSoFar = 0;
  return {
    codePoints: Uint32Array.from(forms, ({ glyph }) => glyph.codePointAt(0) ?? 0),
    strokeCounts: Uint8Array.from(forms, ({ lines }) => lines.length),
    firstStrokes: Uint32Array.from(forms, ({ lines }) => (strokesSoFar += lines.length) - lines.length),
    points: toBytes(
      neat.flatMap(({ strokes }) => strokes.flatMap(({ points }) => points)).map((value) => value * STEPS_PER_UNIT),
    ),
    aspects: toBytes(neat.map(({ aspect }) => aspect * STEPS_PER_UNIT)),
  };
}

export function trainTemplates(forms: readonly PenForm[]): Templates {
  const neat = forms.map(describeNeatly);
  const features = neat.map((description) => description.features);
  const samples = sampleFeatures(forms, SAMPLES_PER_GLYPH);
  const views = { ink: trainView('ink', samples, features), path: trainView('path', samples, features) };
  return { ...strokeTemplates(forms, neat), views };
}
