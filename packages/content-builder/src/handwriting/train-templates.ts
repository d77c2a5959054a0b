import {
  AXES,
  describeDrawing,
  project,
  STEPS_PER_UNIT,
  VIEWS,
  type Templates,
  type View,
} from '@mandarin/content/handwriting';
import { seededChance } from './chance';
import { discriminant, meanOf, minus } from './discriminant';
import { imitator, typicalHand } from './distort';
import type { PenForm } from './pen-forms';
import { withSlips, type SlipRates } from './slips';

const SAMPLES_PER_GLYPH = 16;
/** The spread of distortions is pooled over all glyphs, so a few samples of each are plenty. */
const DEVIATIONS_PER_GLYPH = 3;
/** Slips that the projections learn to overlook. Worse ones are left to the pairing of strokes. */
const SMALL_SLIPS: SlipRates = {
  missing: 0.2,
  split: 0.15,
  misordered: 0.4,
  rightwards: 0.4,
  joined: 0.3,
  cursive: 0.05,
};

export const toBytes = (values: readonly number[]): Int8Array =>
  Int8Array.from(values, (value) => Math.max(-127, Math.min(127, Math.round(value))));

function trainViews(forms: readonly PenForm[]): Templates['views'] {
  const chance = seededChance(1);
  const means: Record<View, Float32Array[]> = { ink: [], path: [] };
  const deviations: Record<View, Float32Array[]> = { ink: [], path: [] };
  for (const { lines } of forms) {
    const write = imitator(lines, chance);
    const samples = Array.from(
      { length: SAMPLES_PER_GLYPH },
      () => describeDrawing(withSlips(write(chance.between(0.6, 2)), SMALL_SLIPS, chance)).features,
    );
    for (const view of VIEWS) {
      const vectors = samples.map((sample) => sample[view]);
      const mean = meanOf(vectors);
      means[view].push(mean);
      deviations[view].push(...vectors.slice(0, DEVIATIONS_PER_GLYPH).map((vector) => minus(vector, mean)));
    }
  }
  const trained = (view: View) => {
    const projection = discriminant(means[view], deviations[view]);
    const coordinates = toBytes(means[view].flatMap((mean) => [...project(projection, mean)]));
    return { projection, places: { coordinates, axes: AXES } };
  };
  return { ink: trained('ink'), path: trained('path') };
}

export function trainTemplates(forms: readonly PenForm[]): Templates {
  const neat = forms.map(({ lines }) => describeDrawing(typicalHand(lines)));
  let strokesSoFar = 0;
  return {
    codePoints: Uint32Array.from(forms, ({ glyph }) => glyph.codePointAt(0) ?? 0),
    strokeCounts: Uint8Array.from(forms, ({ lines }) => lines.length),
    firstStrokes: Uint32Array.from(forms, ({ lines }) => (strokesSoFar += lines.length) - lines.length),
    points: toBytes(
      neat.flatMap(({ strokes }) => strokes.flatMap(({ points }) => points)).map((value) => value * STEPS_PER_UNIT),
    ),
    aspects: toBytes(neat.map(({ aspect }) => aspect * STEPS_PER_UNIT)),
    views: trainViews(forms),
  };
}
