import { packStrokes, type GlyphStrokes } from '@mandarin/content/strokes';
import { readUnihanFacts } from '../entries/unihan-facts';
import type { Step } from '../pipeline/step';
import { writeDatabase } from '../sqlite';
import { STAND_INS } from './corrections';
import { readHanziWriter } from './read-hanzi-writer';

/** The 9,574 glyphs of the stroke data and the stand-ins, by glyph. */
export type StrokesData = Map<string, GlyphStrokes>;

// A row is about a kilobyte, so large pages waste less.
const SCHEMA = `
  PRAGMA page_size = 16384;
  CREATE TABLE glyph (
    glyph TEXT PRIMARY KEY, strokes BLOB NOT NULL, radical_strokes TEXT NOT NULL, drawn_as TEXT, mainland_count INTEGER
  )`;

const CREDIT = {
  what: 'Stroke order',
  credit: 'Arphic Technology, through Make Me a Hanzi and hanzi-writer-data',
  licence: 'Arphic Public License',
  url: 'https://github.com/chanind/hanzi-writer-data',
};

export const strokesStep: Step<StrokesData> = {
  name: 'strokes',
  module: import.meta.url,
  async run() {
    const data: StrokesData = new Map(readHanziWriter().map((drawing) => [drawing.glyph, drawing]));
    for (const [glyph, variant] of Object.entries(STAND_INS)) {
      const drawing = data.get(variant);
      if (!drawing) throw new Error(`The stroke data lacks ${variant}, which stands in for ${glyph}`);
      data.set(glyph, { ...drawing, glyph, drawnAs: variant });
    }
    const facts = await readUnihanFacts();
    function fewerThan(drawn: number, glyph: string) {
      const count = facts.get(glyph)?.strokeCount;
      return count && count < drawn ? count : null;
    }
    const rows = [...data.values()].map(({ glyph, strokes, radicalStrokes, drawnAs }) => [
      glyph,
      packStrokes(strokes),
      JSON.stringify(radicalStrokes),
      drawnAs,
      drawnAs ? null : fewerThan(strokes.length, glyph),
    ]);
    const bytes = await writeDatabase(SCHEMA, { glyph: rows });
    return { data, parts: [{ file: 'strokes.db', bytes, bundled: true }], credits: [CREDIT] };
  },
};
