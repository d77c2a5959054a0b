import type { ColorName } from '@/theme';

/** A colour for each stroke, by its index. A stroke without one has the colour of text. */
export type StrokeColors = readonly (ColorName | undefined)[];
