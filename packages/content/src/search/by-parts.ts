import { entriesKeyedAs, type Dictionary } from '../dictionary';
import { findByParts, linkCatalogue } from '../links';
import { hanGlyphs } from '../text';
import type { Found } from './found';

const PARTS = { least: 2, most: 4 };

/** The characters that are made of just the typed ones: 清 for 氵青, and 森 for 木木木. */
export async function byParts(dictionary: Dictionary, text: string): Promise<Found | null> {
  const parts = hanGlyphs(text);
  if (parts.length < PARTS.least || parts.length > PARTS.most) return null;
  const catalogue = await linkCatalogue(dictionary.pack);
  const strokes = parts.reduce((sum, part) => sum + (catalogue.byGlyph.get(part)?.strokeCount ?? 0), 0);
  const glyphs = findByParts(catalogue, 'simplified', { parts, layout: null })
    .matches.filter((one) => one.strokeCount === strokes)
    .map(({ glyph }) => glyph);
  const entries = await entriesKeyedAs(dictionary, glyphs);
  const ranks = glyphs.flatMap(
    (glyph) => entries.find(({ entry }) => entry.simplified === glyph || entry.traditional === glyph)?.rank ?? [],
  );
  return { kind: 'parts', ranks, exactCount: ranks.length };
}
