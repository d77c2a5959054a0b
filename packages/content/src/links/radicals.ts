import type { ContentPack } from '../pack';
import type { Script } from '../text';
import { fileUnder, writtenIn, type LinkCatalogue } from './catalogue';
import { unpackBareGlyph, type BareRow } from './rows';
import type { BareGlyph, LinkedGlyph, Radical } from './types';

/** One form of a radical, with the characters of one script that show it in that form. */
export interface RadicalForm {
  radical: Radical;
  form: LinkedGlyph;
  members: LinkedGlyph[];
}

/** The radical that a glyph is, or is a form of. */
export const radicalOf = ({ radicals }: LinkCatalogue, glyph: string): Radical | undefined =>
  radicals.get(glyph) ?? [...radicals.values()].find(({ forms }) => forms.includes(glyph));

export const radicalMembers = (catalogue: LinkCatalogue, radical: string, script: Script): LinkedGlyph[] =>
  writtenIn(script, catalogue.byRadical.get(radical));

/** The rest of a radical's characters in the dictionary, which have no strokes. */
export async function bareRadicalMembers(pack: ContentPack, radical: string, script: Script): Promise<BareGlyph[]> {
  const database = await pack.database('links');
  const rows = await database.all<BareRow>('SELECT * FROM bare_radical WHERE radical = ? ORDER BY remaining, code', [
    radical,
  ]);
  return rows.map(unpackBareGlyph).filter(({ scripts }) => scripts.includes(script));
}

/** The forms that a radical takes in a script, the commonest first. */
export function radicalForms(catalogue: LinkCatalogue, radical: Radical, script: Script): RadicalForm[] {
  const all = radicalMembers(catalogue, radical.glyph, script);
  return radical.forms.flatMap((glyph) => {
    const form = catalogue.byGlyph.get(glyph);
    const members = all.filter(({ radicalForm }) => radicalForm === glyph);
    return form && members.length ? { radical, form, members } : [];
  });
}

/** The numbers of strokes that common glyphs draw a form with: 艹 has three, but four in glyphs that are only traditional. */
export function strokeCountsOf({ form, members }: RadicalForm): number[] {
  const drawn = members
    .filter(({ common, remainingStrokes }) => common && remainingStrokes > 0)
    .map(({ strokeCount, remainingStrokes }) => strokeCount - remainingStrokes);
  return [...new Set([form.strokeCount, ...drawn])].sort((a, b) => a - b);
}

interface Group<Item> {
  value: number;
  items: Item[];
}

/** Groups items by a number, the lowest first. Each group keeps their order. */
export function groupedBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): Group<Item>[] {
  const groups = new Map<number, Item[]>();
  for (const item of items) fileUnder(groups, valueOf(item), item);
  return [...groups].map(([value, own]) => ({ value, items: own })).sort((a, b) => a.value - b.value);
}

/** Every form of every radical by its stroke count, as in a dictionary: 氵 is under three and 水 under four. */
export function radicalIndex(catalogue: LinkCatalogue, script: Script): Group<RadicalForm>[] {
  const forms = [...catalogue.radicals.values()].flatMap((radical) => radicalForms(catalogue, radical, script));
  return groupedBy(
    forms.sort((a, b) => b.members.length - a.members.length),
    ({ form }) => form.strokeCount,
  );
}
