import { join } from 'node:path';
import type { Stroke } from '@mandarin/content/strokes';
import { z } from 'zod';
import { readJsonLines } from '../corpora/files';
import { upright, uprightOutline } from './read-hanzi-writer';

const POINT = '(?: -?\\d+){2}';
/** What `packStrokes` can store. */
const OUTLINE = new RegExp(`^M${POINT}(?: L${POINT}| Q(?:${POINT}){2}| C(?:${POINT}){3})+ Z$`);

const spaced = (path: string): string => path.replace(/[A-Z]/g, ' $& ').replace(/[ ,]+/g, ' ').trim();

const glyphSchema = z
  .object({
    character: z.string().regex(/^.$/u),
    strokes: z.array(z.string().transform(spaced).pipe(z.string().regex(OUTLINE, 'expected one closed path'))).min(1),
    medians: z.array(z.array(z.tuple([z.number(), z.number()])).min(2)),
  })
  .refine(({ strokes, medians }) => strokes.length === medians.length, 'expected a median for each stroke');

/** AnimCJK's glyphs in Taiwan's forms and order. Its axes are those of hanzi-writer-data. */
export const readAnimCjk = (folder: string): { glyph: string; strokes: Stroke[] }[] =>
  readJsonLines(join(folder, 'graphicsZhHant.txt'), glyphSchema).map(({ character, strokes, medians }) => ({
    glyph: character,
    strokes: strokes.map((path, index) => ({ outline: uprightOutline(path), median: medians[index].map(upright) })),
  }));
