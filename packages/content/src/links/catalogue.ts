import { oncePerPack } from '../pack';
import type { Script } from '../text';
import { unpackLinkedGlyph, type LinkedGlyphRow } from './rows';
import type { LinkedGlyph, PartName, Radical } from './types';

/** A line for every glyph and named part. It stays in memory, so that any list of links costs no query. */
export interface LinkCatalogue {
  /** The taught glyphs by level, then the others, each by frequency. Every list keeps this order. */
  entries: readonly LinkedGlyph[];
  byGlyph: ReadonlyMap<string, LinkedGlyph>;
  bySound: ReadonlyMap<string, readonly LinkedGlyph[]>;
  byRadical: ReadonlyMap<string, readonly LinkedGlyph[]>;
  /** By full form, in the order of the Kangxi dictionary. */
  radicals: ReadonlyMap<string, Radical>;
}

export function fileUnder<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export const linkCatalogue = oncePerPack(async (pack): Promise<LinkCatalogue> => {
  const database = await pack.database('links');
  const [stored] = await database.all<{ glyphs: string; radicals: string }>('SELECT glyphs, radicals FROM catalogue');
  const rows: LinkedGlyphRow[] = JSON.parse(stored.glyphs);
  const radicals: Radical[] = JSON.parse(stored.radicals);
  const entries = rows.map(unpackLinkedGlyph);
  const byGlyph = new Map<string, LinkedGlyph>();
  const [bySound, byRadical] = [new Map<string, LinkedGlyph[]>(), new Map<string, LinkedGlyph[]>()];
  entries.forEach((entry) => {
    byGlyph.set(entry.glyph, entry);
    fileUnder(byRadical, entry.radical, entry);
    entry.sounds.forEach((head) => fileUnder(bySound, head, entry));
  });
  return {
    entries,
    byGlyph,
    bySound,
    byRadical,
    radicals: new Map(radicals.map((radical) => [radical.glyph, radical])),
  };
});

/** A glyph as text of this script uses it. */
export const usedIn = (script: Script, entry: LinkedGlyph): LinkedGlyph =>
  script === 'traditional' && entry.inTraditional ? { ...entry, ...entry.inTraditional } : entry;

export function entryIn({ byGlyph }: LinkCatalogue, script: Script, glyph: string): LinkedGlyph | undefined {
  const entry = byGlyph.get(glyph);
  return entry && usedIn(script, entry);
}

export const writtenIn = (script: Script, entries: readonly LinkedGlyph[] = []): LinkedGlyph[] =>
  entries.filter(({ scripts }) => scripts.includes(script)).map((entry) => usedIn(script, entry));

/** Whether two shapes are one radical or one glyph: 水 and 氵. */
export function areFormsOfOne({ byGlyph }: LinkCatalogue, glyph: string, other: string): boolean {
  const [one, two] = [byGlyph.get(glyph), byGlyph.get(other)];
  return glyph === other || (one?.radicalForm === glyph && two?.radicalForm === other && one.radical === two.radical);
}

/** The script of a glyph's links: the learner's, unless only the other one writes it. */
export const scriptFor = (entry: LinkedGlyph | undefined, preferred: Script): Script =>
  entry?.scripts.length === 1 ? entry.scripts[0] : preferred;

/** A glyph as a part of others. The 并 of 餅 is not bīng, though traditional text has it alone as nothing else. */
export function partIn({ byGlyph }: LinkCatalogue, script: Script, glyph: string): LinkedGlyph | undefined {
  const entry = byGlyph.get(glyph);
  return entry && usedIn(scriptFor(entry, script), entry);
}

/** What a part means as a part: 页 is a head there, though it is a page alone, and the 月 of 肚 is flesh. */
export function partMeaning(
  catalogue: LinkCatalogue,
  { glyph, standsFor }: PartName,
  script: Script = 'simplified',
): string {
  const { radicals } = catalogue;
  const entry = partIn(catalogue, script, glyph);
  const named = radicals.get(standsFor ?? '');
  const own = entry?.radicalForm === glyph ? radicals.get(entry.radical) : undefined;
  return (named?.forms.includes(glyph) ? named.name : null) ?? entry?.asPart ?? own?.name ?? entry?.meaning ?? '';
}
