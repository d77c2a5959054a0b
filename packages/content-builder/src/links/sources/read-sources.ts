import { requireData } from '../../package-files';
import type { GlyphInfo } from '@mandarin/content/characters';
import type { StrokesData } from '../../strokes/strokes-step';
import { unboxed } from '../../strokes/unboxed';
import { evenLine, shapeOf, type Line, type Shape } from '../shapes';
import { readDecompositions, type Decomposition } from './decompositions';
import { readEtymologies, type Etymology } from './etymologies';
import { readPartNotes, type PartNote } from './part-notes';
import { readUnihanFacts, type UnihanFacts } from '../../entries/unihan-facts';

export interface SourceDrawing {
  lines: Line[];
  shape: Shape;
  radicalStrokes: readonly number[];
}

/** Everything that links are computed from, by glyph. */
export interface Sources {
  glyphs: ReadonlyMap<string, GlyphInfo>;
  drawings: ReadonlyMap<string, SourceDrawing>;
  /** How a part looks where it has another number of strokes than in its own drawing. */
  variantShapes: ReadonlyMap<string, Shape>;
  decompositions: ReadonlyMap<string, Decomposition>;
  etymologies: ReadonlyMap<string, Etymology>;
  partNotes: ReadonlyMap<string, PartNote>;
  unihan: ReadonlyMap<string, UnihanFacts>;
  /** The radical that mainland dictionaries give, as a form; empty where it isn't known. */
  mainlandRadical(glyph: string): string;
}

export const readDrawings = (strokes: StrokesData): Map<string, SourceDrawing> =>
  new Map(
    [...strokes].map(([glyph, drawing]) => {
      const lines = drawing.strokes.map(({ median }) => evenLine(unboxed(median)));
      return [glyph, { lines, shape: shapeOf(lines), radicalStrokes: drawing.radicalStrokes }];
    }),
  );

export async function readSources(glyphs: Sources['glyphs'], strokes: StrokesData): Promise<Sources> {
  const radicalsOf: (text: string) => { radical: string }[] = requireData('cnchar-radical');
  const drawings = readDrawings(strokes);
  return {
    glyphs,
    drawings,
    // Traditional glyphs part the bar of 艹 in two, and give 骨 another stroke.
    variantShapes: new Map([
      ['艹', shapeOf(drawings.get('藍')?.lines.slice(0, 4) ?? [])],
      ['骨', shapeOf(drawings.get('體')?.lines.slice(0, 10) ?? [])],
      ['禸', shapeOf(drawings.get('离')?.lines.slice(-4) ?? [])],
    ]),
    decompositions: readDecompositions(),
    etymologies: readEtymologies(),
    partNotes: readPartNotes(),
    unihan: await readUnihanFacts(),
    mainlandRadical: (glyph) => radicalsOf(glyph)[0].radical,
  };
}

/** Its Mandarin readings, the main one first. Parts that no dictionary lists have theirs from elsewhere. */
export function readingsOf({ glyphs, etymologies, partNotes, unihan }: Sources, glyph: string): string[] {
  const noted = glyphs.get(glyph)?.level ? undefined : partNotes.get(glyph);
  if (noted) return noted.readings;
  const listed = glyphs.get(glyph)?.readings.map(({ pinyin }) => pinyin);
  const told = etymologies.get(glyph)?.reading;
  return (listed ?? (told ? [told] : unihan.get(glyph)?.mandarin) ?? []).filter((pinyin) => /^[^ ]+\d$/.test(pinyin));
}

export const simplifiedOf = ({ glyphs, unihan }: Sources, glyph: string): string =>
  glyphs.get(glyph)?.simplified ?? unihan.get(glyph)?.simplified ?? glyph;

export const traditionalOf = ({ glyphs }: Sources, glyph: string): string => glyphs.get(glyph)?.traditional ?? glyph;
