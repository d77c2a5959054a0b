/** Glyphs are drawn in a square of this side, with y pointing down. */
export const GLYPH_SIDE = 1024;

export type Point = readonly [x: number, y: number];

export interface Stroke {
  /** The SVG path of the brush mark. */
  outline: string;
  /** The line that the brush follows, from where it lands to where it lifts. */
  median: Point[];
}

export interface GlyphStrokes {
  glyph: string;
  /** In the order that they are written. */
  strokes: Stroke[];
  /** The indexes of the radical's strokes; empty where the data doesn't say. */
  radicalStrokes: number[];
  /** The variant form that the strokes really show: 爲 for 為. */
  drawnAs: string | null;
}
