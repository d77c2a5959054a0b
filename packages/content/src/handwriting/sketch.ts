import type { Drawing } from './drawing';
import type { Likeness } from './evidence';
import { describeDrawing, VIEWS, type View } from './features/describe';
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
  { axes: 8, keep: 560 },
  { axes: 20, keep: 120 },
  { axes: AXES, keep: Math.max(12, Math.min(44, Math.round(340 / strokes))) },
];

/** The rows that are worth a look: the nearest in each view. */
export function shortlist({ views }: Templates, rarities: Float32Array, { places, strokes }: Sketch): number[] {
  const rounds = roundsFor(strokes.length);
  return [...new Set(VIEWS.flatMap((view) => nearestRows(places[view], views[view].places, rarities, rounds)))];
}
