import type { ContentPack } from '../pack';
import type { Region } from '../text';
import { unpackStrokes } from './codec';
import type { GlyphStrokes } from './types';

export const TAIWAN_STROKES_PART = 'taiwan-strokes';

interface StrokesRow {
  glyph: string;
  strokes: Uint8Array;
  radical_strokes: string;
  drawn_as: string | null;
  mainland_count: number | null;
}

export interface StandardStrokes extends GlyphStrokes {
  /** Whose shapes and stroke order these are. */
  standard: Region;
  /** The mainland's number of strokes, where its data draws an older form with more: 蘋 with a four-stroke 艹. */
  mainlandCount?: number;
  /** For each of Taiwan's strokes, its index in the mainland drawing. */
  counterparts?: number[];
}

/** The mainland strokes of those glyphs that have any, by glyph. */
export async function strokesOfGlyphs(
  pack: ContentPack,
  glyphs: readonly string[],
): Promise<Map<string, StandardStrokes>> {
  const database = await pack.database('strokes');
  const rows = await database.all<StrokesRow>(
    `SELECT glyph, strokes, radical_strokes, drawn_as, mainland_count FROM glyph
     WHERE glyph IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(glyphs)],
  );
  return new Map(
    rows.map(({ glyph, strokes, radical_strokes, drawn_as, mainland_count }) => [
      glyph,
      {
        glyph,
        strokes: unpackStrokes(strokes),
        radicalStrokes: JSON.parse(radical_strokes),
        drawnAs: drawn_as,
        standard: 'mainland',
        mainlandCount: mainland_count ?? undefined,
      },
    ]),
  );
}

async function taiwanStrokesOf(pack: ContentPack, glyph: string): Promise<StandardStrokes | undefined> {
  if (!pack.has(TAIWAN_STROKES_PART)) return undefined;
  const database = await pack.database(TAIWAN_STROKES_PART);
  const [row] = await database.all<{ strokes: Uint8Array; counterparts: string } | undefined>(
    'SELECT strokes, counterparts FROM glyph WHERE glyph = ?',
    [glyph],
  );
  if (!row) return undefined;
  const strokes = unpackStrokes(row.strokes);
  const counterparts = JSON.parse(row.counterparts);
  return { glyph, strokes, radicalStrokes: [], drawnAs: null, standard: 'taiwan', counterparts };
}

/** A glyph's strokes in a region's standard, or in the mainland's where we lack that one. */
export async function strokesOf(
  pack: ContentPack,
  glyph: string,
  region: Region = 'mainland',
): Promise<StandardStrokes | null> {
  const regional = region === 'taiwan' ? await taiwanStrokesOf(pack, glyph) : undefined;
  return regional ?? (await strokesOfGlyphs(pack, [glyph])).get(glyph) ?? null;
}

/** The index that parts and radicals know a stroke by. */
export const mainlandIndex = ({ counterparts }: StandardStrokes, index: number): number =>
  counterparts?.[index] ?? index;
