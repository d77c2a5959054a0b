import { entriesKeyedAs, openDictionary, parseEntryId, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import { hanGlyphs, type Token } from '../text';
import { fitMeanings, usualMeaning, type GlossedToken } from './fit';
import { entrySensesOf, meaningsFrom, type Meanings } from './glossary';
import { writtenGlosses } from './glosses';

/** The senses of some tokens' words and characters, from the dictionary. A passage brings its own. */
export async function meaningsOf(pack: ContentPack, tokens: readonly Token[]): Promise<Meanings> {
  const spellings = tokens.flatMap(({ simplified, entryId }) => [
    ...hanGlyphs(simplified),
    ...(entryId ? [parseEntryId(entryId)?.simplified ?? simplified] : []),
  ]);
  const [dictionary, glosses] = await Promise.all([openDictionary(pack), writtenGlosses(pack)]);
  const entries = (await entriesKeyedAs(dictionary, [...new Set(spellings)])).map(({ entry }) => entry);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const bySpelling = new Map<string, Entry[]>();
  for (const entry of entries) bySpelling.set(entry.simplified, [...(bySpelling.get(entry.simplified) ?? []), entry]);
  const found = entrySensesOf(tokens, {
    byId: (id) => byId.get(id),
    bySimplified: (spelling) => bySpelling.get(spelling) ?? [],
  });
  return meaningsFrom(found, glosses);
}

/** Some tokens, each with the meaning that it has among them. A translation helps to choose. */
export const withMeanings = async (
  pack: ContentPack,
  tokens: readonly Token[],
  translation?: string,
): Promise<GlossedToken[]> => fitMeanings(tokens, await meaningsOf(pack, tokens), translation);

/** Makes a function that gives an entry's meaning on one line, as a card or a list shows it. */
export async function entryMeanings(pack: ContentPack): Promise<(entry: Entry) => string> {
  const glosses = await writtenGlosses(pack);
  return (entry) => usualMeaning(entry, glosses);
}
