import type { GlyphPart } from './types';

/** Whether every system font has this glyph. Other parts are drawn from strokes. */
export const isInSystemFonts = (glyph: string): boolean => /^[\u4e00-\u9fa5]$/.test(glyph);

/** These parts and the parts within them, the shallowest first. */
export const allParts = (parts: readonly GlyphPart[]): GlyphPart[] =>
  parts.length ? [...parts, ...allParts(parts.flatMap((part) => part.parts))] : [];
