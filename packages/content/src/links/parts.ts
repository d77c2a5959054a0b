import type { GlyphPart, LinkedGlyph } from './types';

/** Whether every system font has this glyph. Other parts are drawn from strokes. */
export const isInSystemFonts = (glyph: string): boolean => /^[\u4e00-\u9fa5]$/.test(glyph);

/** These parts and the parts within them, the shallowest first. */
export const allParts = (parts: readonly GlyphPart[]): GlyphPart[] =>
  parts.length ? [...parts, ...allParts(parts.flatMap((part) => part.parts))] : [];

/** The parts of a glyph's first division. None where one of them has no name. */
export const mainPartsOf = ({ components, mainPartCount }: LinkedGlyph): string[] =>
  [...components].slice(0, mainPartCount);
