import type { Glyphs } from './glyphs-step';

/** Each glyph that simplified text writes otherwise, with what it writes. */
export const simplifiedGlyphs = ({ glyphs }: Glyphs): Map<string, string> =>
  new Map(
    [...glyphs.values()]
      .filter(({ glyph, simplified }) => glyph !== simplified)
      .map(({ glyph, simplified }) => [glyph, simplified]),
  );
