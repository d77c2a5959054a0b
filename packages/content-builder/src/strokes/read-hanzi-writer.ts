import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join, parse } from 'node:path';
import type { GlyphStrokes, Point, Stroke } from '@mandarin/content/strokes';
import { VARIANT_DRAWINGS, WRITING_ORDERS } from './corrections';

interface SourceGlyph {
  strokes: string[];
  medians: Point[][];
  radStrokes?: number[];
}

/** The source's y axis points up, from a baseline this far below the top. */
const BASELINE = 900;

export const upright = ([x, y]: Point): Point => [Math.round(x), Math.round(BASELINE - y)];

export const uprightOutline = (path: string): string =>
  path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_pair, x, y) => upright([Number(x), Number(y)]).join(' '));

function corrected(glyph: string, source: SourceGlyph): GlyphStrokes {
  const order = WRITING_ORDERS[glyph] ?? [...source.strokes.keys()];
  const strokes = order.map((index): Stroke => ({
    outline: uprightOutline(source.strokes[index]),
    median: source.medians[index].map(upright),
  }));
  return { glyph, strokes, radicalStrokes: source.radStrokes ?? [], drawnAs: VARIANT_DRAWINGS[glyph] ?? null };
}

/** Every glyph of hanzi-writer-data, corrected, in code unit order. */
export function readHanziWriter(): GlyphStrokes[] {
  const folder = dirname(createRequire(import.meta.url).resolve('hanzi-writer-data/package.json'));
  return readdirSync(folder)
    .filter((file) => /^.\.json$/u.test(file))
    .sort()
    .map((file) => corrected(parse(file).name, JSON.parse(readFileSync(join(folder, file), 'utf8'))));
}
