import type { View } from './features/describe';
import type { Places, Projection } from './space';
import { POINTS_PER_STROKE, shapeOf, type StrokeShape } from './stroke-shape';

/** Points and aspects are stored as bytes, in this many steps to the unit. */
export const STEPS_PER_UNIT = 36;

/** What is known of every glyph's look. A glyph has a row, and a second if Taiwan writes it otherwise. */
export interface Templates {
  codePoints: Uint32Array;
  strokeCounts: Uint8Array;
  /** The number of strokes of all the glyphs before each one. */
  firstStrokes: Uint32Array;
  /** The evenly spaced points of every stroke, in its glyph's normalised frame. */
  points: Int8Array;
  aspects: Int8Array;
  views: Record<View, { projection: Projection; places: Places }>;
}

/** The weight of each piece of evidence. */
export interface EvidenceWeights {
  glance: Float32Array;
  close: Float32Array;
}

export const BEGINNING_AXES = 16;

/** What follows from how common each glyph is. */
export interface Usage {
  /** For each row, the negative log probability that it is the glyph being looked up, from 0 for the commonest. */
  rarities: Float32Array;
  /** The common glyphs' first stroke, then their first two strokes, and so on: the row that each one begins. */
  beginningRows: Uint16Array;
  /** Where the beginnings of each length end in that list, from 0 for no strokes. */
  beginningEnds: Uint32Array;
  /** Their places in the ink view, on its first `BEGINNING_AXES` axes. */
  beginningCoordinates: Int8Array;
}

export interface HandwritingModel {
  templates: Templates;
  weights: EvidenceWeights;
  usage: Usage;
}

/** Copying this is much cheaper than growing a list. */
const BLANK_STROKE = Array.from({ length: 2 * POINTS_PER_STROKE }, () => NaN);

export function strokeShapesOf({ strokeCounts, firstStrokes, points }: Templates, row: number): StrokeShape[] {
  const shapes: StrokeShape[] = [];
  let at = firstStrokes[row] * 2 * POINTS_PER_STROKE;
  for (let left = strokeCounts[row]; left > 0; left--) {
    const stroke = BLANK_STROKE.slice();
    for (let index = 0; index < stroke.length; index++) stroke[index] = points[at++] / STEPS_PER_UNIT;
    shapes.push(shapeOf(stroke));
  }
  return shapes;
}
