import { bytesOfHex, type ContentPack } from '../pack';
import { unpackStrokes } from './codec';
import type { GlyphStrokes } from './types';

interface StrokesRow {
  glyph: string;
  strokes: string;
  radical_strokes: string;
  drawn_as: string | null;
}

export interface StandardStrokes extends GlyphStrokes {
  /** Whose shapes and stroke order these are. */
  standard: 'mainland';
}

/** The strokes of those glyphs that have any, by glyph. */
export async function strokesOfGlyphs(
  pack: ContentPack,
  glyphs: readonly string[],
): Promise<Map<string, StandardStrokes>> {
  const database = await pack.database('strokes');
  const rows = await database.all<StrokesRow>(
    `SELECT glyph, hex(strokes) AS strokes, radical_strokes, drawn_as FROM glyph
     WHERE glyph IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(glyphs)],
  );
  return new Map(
    rows.map(({ glyph, strokes, radical_strokes, drawn_as }) => [
      glyph,
      {
        glyph,
        strokes: unpackStrokes(bytesOfHex(strokes)),
        radicalStrokes: JSON.parse(radical_strokes),
        drawnAs: drawn_as,
        standard: 'mainland',
      },
    ]),
  );
}

export const strokesOf = async (pack: ContentPack, glyph: string): Promise<StandardStrokes | null> =>
  (await strokesOfGlyphs(pack, [glyph])).get(glyph) ?? null;
