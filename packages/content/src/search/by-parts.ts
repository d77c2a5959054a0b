import { entriesKeyedAs, type Dictionary } from '../dictionary';
import { glyphsMadeOf } from '../links';
import { hanGlyphs } from '../text';
import type { Found } from './found';

const PARTS = { least: 2, most: 4 };

/** The characters that are made of just the typed ones: 清 for 氵青, and 森 for 木木木. */
export async function byParts(dictionary: Dictionary, text: string): Promise<Found | null> {
  const parts = hanGlyphs(text);
  if (parts.length < PARTS.least || parts.length > PARTS.most) return null;
  const glyphs = await glyphsMadeOf(dictionary.pack, parts);
  const entries = await entriesKeyedAs(dictionary, glyphs);
  const ranks = glyphs.flatMap(
    (glyph) => entries.find(({ entry }) => entry.simplified === glyph || entry.traditional === glyph)?.rank ?? [],
  );
  return { kind: 'parts', ranks, exactCount: ranks.length };
}
