import type { ContentPack } from '../pack';
import { parseEntryId, type Entry, type WordReference } from './entry';
import { entriesByRank, openDictionary } from './open-dictionary';
import { entriesKeyedAs, ranksContaining } from './spellings';

/** The entries that have these ids. An id that this pack lacks is left out. */
export async function entriesById(pack: ContentPack, ids: readonly string[]): Promise<Map<string, Entry>> {
  const spellings = ids.flatMap((id) => parseEntryId(id)?.simplified ?? []);
  const found = await entriesKeyedAs(await openDictionary(pack), spellings);
  const wanted = new Set(ids);
  return new Map(found.filter(({ entry }) => wanted.has(entry.id)).map(({ entry }) => [entry.id, entry]));
}

export const entryById = async (pack: ContentPack, id: string): Promise<Entry | null> =>
  (await entriesById(pack, [id])).get(id) ?? null;

/** Every entry that is written like this in either script, the commonest first. */
export async function entriesSpelled(pack: ContentPack, spelling: string): Promise<Entry[]> {
  const found = await entriesKeyedAs(await openDictionary(pack), [spelling]);
  return found.map(({ entry }) => entry).filter((entry) => [entry.simplified, entry.traditional].includes(spelling));
}

/** The entry that each reference points at, in their order. One that points at nothing is left out. */
export async function referredEntries(pack: ContentPack, references: readonly WordReference[]): Promise<Entry[]> {
  const spellings = references.map(({ simplified }) => simplified);
  const entries = (await entriesKeyedAs(await openDictionary(pack), spellings)).map(({ entry }) => entry);
  const referred = references.flatMap(({ simplified, traditional, pinyin }) => {
    const spelled = entries.filter((entry) => entry.simplified === simplified);
    const read = spelled.filter((entry) => entry.pinyin.toLowerCase() === pinyin?.toLowerCase());
    const candidates = read.length ? read : spelled;
    return candidates.find((entry) => entry.traditional === traditional) ?? candidates.at(0) ?? [];
  });
  return [...new Set(referred)];
}

/** The commonest longer words that contain a glyph or a word of either script. */
export async function wordsWith(pack: ContentPack, text: string, limit: number): Promise<Entry[]> {
  const dictionary = await openDictionary(pack);
  const ranks = await ranksContaining(dictionary, text, limit);
  return [...(await entriesByRank(dictionary, ranks)).values()];
}
