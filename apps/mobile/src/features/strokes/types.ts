import type { ColorName } from '@/theme';

/** A colour for each stroke, by its index in the mainland drawing. A stroke without one has the colour of text. */
export type StrokeColors = readonly (ColorName | undefined)[];
