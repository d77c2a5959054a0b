import { packStrokes, TAIWAN_STROKES_PART, type Stroke } from '@mandarin/content/strokes';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { counterpartsIn } from './counterparts';
import { readAnimCjk } from './read-anim-cjk';
import { strokesStep } from './strokes-step';

export interface TaiwanGlyph {
  glyph: string;
  strokes: Stroke[];
  /** For each stroke, its index in the mainland drawing. Empty where there is none. */
  counterparts: number[];
}

const SCHEMA = `
  PRAGMA page_size = 16384;
  CREATE TABLE glyph (glyph TEXT PRIMARY KEY, strokes BLOB NOT NULL, counterparts TEXT NOT NULL)`;

export const taiwanStrokesStep: Step<TaiwanGlyph[]> = {
  name: 'taiwan-strokes',
  module: import.meta.url,
  needs: [strokesStep],
  corpora: ['taiwan-strokes'],
  async run({ dataOf, corpusFolder }) {
    const folder = corpusFolder('taiwan-strokes');
    if (!folder) return { data: [] };
    const mainland = dataOf(strokesStep);
    const data = readAnimCjk(folder).map(({ glyph, strokes }) => {
      const other = mainland.get(glyph);
      return { glyph, strokes, counterparts: other ? counterpartsIn(other.strokes, strokes) : [] };
    });
    const rows = data.map(({ glyph, strokes, counterparts }) => [
      glyph,
      packStrokes(strokes),
      JSON.stringify(counterparts),
    ]);
    const bytes = await writeDatabase(SCHEMA, { glyph: rows });
    return { data, parts: [{ file: `${TAIWAN_STROKES_PART}.db`, bytes, bundled: true }] };
  },
};
