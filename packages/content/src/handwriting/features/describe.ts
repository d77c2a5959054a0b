import { tidied, type Drawing } from '../drawing';
import { normalised } from '../normalise';
import { evenlySpaced, shapeOf, type StrokeShape } from '../stroke-shape';
import { directionMaps } from './direction-map';
import { strokeMap } from './stroke-map';
import { timeline } from './timeline';

export const VIEWS = ['ink', 'path'] as const;
/**
 * Two ways to see a drawing. "ink" is blind to the order and direction of strokes. "path" follows the pen, also
 * between strokes, so it hardly notices when they are joined up.
 */
export type View = (typeof VIEWS)[number];

interface Description {
  strokes: StrokeShape[];
  aspect: number;
  features: Record<View, Float32Array>;
}

function concatenated(first: Float32Array, second: Float32Array): Float32Array {
  const both = new Float32Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}

/** The one feature extractor: the builder trains on it, and the app matches with it. */
export function describeDrawing(drawing: Drawing): Description {
  const { lines, aspect } = normalised(tidied(drawing));
  const strokes = lines.map((line) => shapeOf(evenlySpaced(line)));
  const { orientations, travel } = directionMaps(lines);
  return {
    strokes,
    aspect,
    features: { ink: concatenated(orientations, strokeMap(strokes)), path: concatenated(travel, timeline(lines)) },
  };
}
