// The facts of the built pack's character pages, with the written tables laid over them so that an edit needs no build.
import { lookUpGlyphs, taughtCharacters, type GlyphInfo } from '@mandarin/content/characters';
import {
  characterLinks,
  linkCatalogue,
  type GlyphPart,
  type Layout,
  type LinkCatalogue,
} from '@mandarin/content/links';
import type { ContentPack } from '@mandarin/content/pack';
import { addTo, groupBy } from '../../collections';
import { readPartNotes, type PartNote } from '../sources/part-notes';
import { parseSplit, WRITTEN_PARTS_FOLDER } from '../structure/written-parts';
import { writtenLines } from '../written-lines';

/** A shape that is a main part of this many taught glyphs is explained too. */
const LEAST_USES_OF_PART = 3;

interface Division {
  layout: Layout;
  parts: Omit<GlyphPart, 'parts'>[];
}

export interface Pages {
  catalogue: LinkCatalogue;
  glyphs: ReadonlyMap<string, GlyphInfo>;
  partNotes: ReadonlyMap<string, PartNote>;
  /** What is to be explained: the forms of each taught character in teaching order, then radicals and common parts. */
  subjects: string[][];
  divisionOf(glyph: string): Division;
  strokeCountOf(glyph: string): number;
}

export async function readPages(pack: ContentPack): Promise<Pages> {
  const catalogue = await linkCatalogue(pack);
  const { entries, byGlyph } = catalogue;
  const strokeCountOf = (glyph: string) => byGlyph.get(glyph)?.strokeCount ?? 0;
  const divisions = new Map<string, Division>();
  for (const { glyph, layout } of entries) {
    divisions.set(glyph, { layout, parts: (await characterLinks(pack, glyph, 'simplified'))?.parts ?? [] });
  }
  const divisionOf = (glyph: string) => divisions.get(glyph) ?? { layout: 'single', parts: [] };

  const taught = entries.filter(({ level }) => level !== null);
  const formsById = groupBy(taught, ({ id }) => id);
  const characters = (await taughtCharacters(pack)).map(({ id }) => [
    ...new Set([id, ...(formsById.get(id) ?? []).map(({ glyph }) => glyph)]),
  ]);
  const uses = new Map<string | null, number>();
  for (const { glyph } of taught) for (const part of divisionOf(glyph).parts) addTo(uses, part.glyph);
  const radicalForms = new Set(taught.map(({ radicalForm }) => radicalForm));
  const commonParts = entries.filter(
    ({ glyph, level }) => level === null && (radicalForms.has(glyph) || (uses.get(glyph) ?? 0) >= LEAST_USES_OF_PART),
  );

  for (const line of writtenLines(WRITTEN_PARTS_FOLDER)) {
    const built = divisionOf(line.glyph);
    const { layout = built.layout, parts } = parseSplit(line, strokeCountOf);
    const withFullForms = parts.map((part) => ({
      ...part,
      standsFor:
        part.standsFor ??
        built.parts.find((old) => old.glyph === part.glyph && old.role === part.role)?.standsFor ??
        null,
    }));
    divisions.set(line.glyph, { layout: parts.length ? layout : 'single', parts: withFullForms });
  }
  return {
    catalogue,
    glyphs: await lookUpGlyphs(pack, [...byGlyph.keys()]),
    partNotes: readPartNotes(),
    subjects: [...characters, ...commonParts.map(({ glyph }) => [glyph])],
    divisionOf,
    strokeCountOf,
  };
}

export const readingsOfPart = ({ catalogue, partNotes, glyphs }: Pages, glyph: string): string[] =>
  (glyphs.get(glyph)?.level ? undefined : partNotes.get(glyph)?.readings) ??
  catalogue.byGlyph.get(glyph)?.readings ??
  [];
