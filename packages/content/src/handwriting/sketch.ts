import type { Drawing } from './drawing';
import type { Likeness } from './evidence';
import { describeDrawing, type View } from './features/describe';
import { STEPS_PER_UNIT, type Templates } from './model';
import { AXES, distanceTo, nearestRows, project, type Rounds } from './space';
import type { StrokeShape } from './stroke-shape';

/** A drawing in the terms that templates are compared in. */
export interface Sketch {
  strokes: StrokeShape[];
  aspect: number;
  places: Record<View, Float32Array>;
}

export function sketchOf({ views }: Templates, drawing: Drawing): Sketch {
  const { strokes, aspect, features } = describeDrawing(drawing);
  return {
    strokes,
    aspect,
    places: { ink: project(views.ink.projection, features.ink), path: project(views.path.projection, features.path) },
  };
}

export const likenessTo = ({ views, aspects }: Templates, { places, aspect }: Sketch, row: number): Likeness => ({
  inkDistance: distanceTo(places.ink, views.ink.places, row, 0, AXES),
  pathDistance: distanceTo(places.path, views.path.places, row, 0, AXES),
  aspectError: aspect - aspects[row] / STEPS_PER_UNIT,
});

/** Comparing strokes takes longer the more there are, but a glyph with many is also less easily mistaken. */
const roundsFor = (strokes: number): Rounds => [
  { axes: 8, keep: 700 },
  { axes: 20, keep: 160 },
  { axes: AXES, keep: Math.max(12, Math.min(40, Math.round(400 / strokes))) },
];
/** The ink view looks for printed writing, so each stroke too many or too few costs it this much squared distance. */
const MISCOUNT_COST = 2;
/** A squared distance is twice a negative log likelihood, and real hands stray further than the distortions do. */
export const RARITY_COST = 3;

/** The rows that are worth a look: the nearest in each view. */
export function shortlist({ views, strokeCounts }: Templates, rarities: Float32Array, sketch: Sketch): number[] {
  const drawn = sketch.strokes.length;
  const forPath = new Float32Array(rarities.length);
  const forInk = new Float32Array(rarities.length);
  for (let row = 0, total = rarities.length; row < total; row++) {
    const surplus = drawn - strokeCounts[row];
    const handicap = RARITY_COST * rarities[row];
    const surplusCost = MISCOUNT_COST * surplus;
    forPath[row] = handicap + (surplus > 0 ? surplusCost : 0);
    forInk[row] = handicap + (surplus > 0 ? surplusCost : -surplusCost);
  }
  const byInk = nearestRows(sketch.places.ink, views.ink.places, forInk, roundsFor(drawn));
  const byPath = nearestRows(sketch.places.path, views.path.places, forPath, roundsFor(drawn));
  return [...new Set(byInk.concat(byPath))];
}
