import type { GlyphPart, Layout } from '@mandarin/content/links';

/** A part while it is being worked out. */
export interface Piece extends Omit<GlyphPart, 'parts'> {
  /** The key under which cjk-decomp may split it further. */
  source: string | null;
}

/** A glyph's first division. Its pieces hold each stroke once, and a glyph that stays whole has none. */
export interface Split {
  layout: Layout;
  pieces: Piece[];
  /** It comes from our own table, so no rule may change it. */
  isCorrected?: boolean;
}

export const WHOLE: Split = { layout: 'single', pieces: [] };

/** The heads of the series that a glyph belongs to. */
export const soundsOf = (pieces: readonly Omit<Piece, 'source'>[] = []): string[] => [
  ...new Set(pieces.flatMap((piece) => (piece.role === 'sound' && characterOf(piece)) || [])),
];

/** The character that a piece brings its sound or meaning from. */
export const characterOf = (piece: Pick<Piece, 'glyph' | 'standsFor'>): string | null => piece.standsFor ?? piece.glyph;
