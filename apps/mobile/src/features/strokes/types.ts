import type { ColorName } from '@/theme';

/** A colour for each stroke, by its index in the mainland drawing. A stroke without one has the colour of text. */
export type StrokeColors = readonly (ColorName | undefined)[];

export interface GrowingPathProps {
  length: number;
  durationMs: number;
  d: string;
  clipPath: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray: string;
}
