import type { ContentPack } from '../pack';
import { toneless } from '../pinyin';
import { isHan, type Script } from '../text';
import { parseEntryId, type Entry, type WordReference } from './entry';
import { entriesByRank, openDictionary } from './open-dictionary';
import { entriesKeyedAs, ranksWrittenWith } from './spellings';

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

/** Narrows the candidates by each test in turn, and passes over a test that would leave none. */
const narrowed = (candidates: Entry[], tests: readonly ((entry: Entry) => boolean)[]) =>
  tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), candidates);

/** The entry that each reference points at, in their order. One that points at nothing is left out. */
export async function referredEntries(pack: ContentPack, references: readonly WordReference[]): Promise<Entry[]> {
  const spellings = references.map(({ simplified }) => simplified);
  const entries = (await entriesKeyedAs(await openDictionary(pack), spellings)).map(({ entry }) => entry);
  const referred = references.flatMap(({ simplified, traditional, pinyin }) =>
    narrowed(
      entries.filter((entry) => entry.simplified === simplified),
      [
        (entry) => entry.traditional === traditional,
        // The 发 of 头发 is neutral there, and fà in the dictionary.
        (entry) => toneless(entry.pinyin) === toneless(pinyin ?? ''),
        (entry) => entry.pinyin.toLowerCase() === pinyin?.toLowerCase(),
      ],
    ).slice(0, 1),
  );
  return [...new Set(referred)];
}

/** The characters of a word, each with the form and the reading that it has there. */
export function charactersOf(word: Entry): WordReference[] {
  const [simplified, traditional, syllables] = [[...word.simplified], [...word.traditional], word.pinyin.split(' ')];
  return simplified
    .map((glyph, at) => ({
      simplified: glyph,
      traditional: traditional[at],
      pinyin: syllables.length === simplified.length ? syllables[at] : null,
    }))
    .filter((character) => isHan(character.simplified));
}

/** A word may weaken a character's tone (头发), unless that makes it another of the character's readings (觉得). */
async function syllableGlob(pack: ContentPack, glyph: string, reading: string): Promise<string> {
  const weakened = `${toneless(reading)}5`;
  const isOwnReading = (await entriesSpelled(pack, glyph)).some(({ pinyin }) => pinyin === weakened);
  return isOwnReading ? reading : `${toneless(reading)}[${reading.slice(-1)}5]`;
}

/**
 * The commonest longer words that contain a glyph or a word as a script writes them: traditional 后 is not in 然後.
 * Any reading serves for one that no word has.
 */
export async function wordsWith(pack: ContentPack, text: string, script: Script, limit: number, reading?: string) {
  const dictionary = await openDictionary(pack);
  const syllables = reading ? [await syllableGlob(pack, text, reading.toLowerCase()), '*'] : ['*'];
  for (const syllable of syllables) {
    const ranks = await ranksWrittenWith(dictionary, { text, script, syllable }, limit);
    if (ranks.length) return [...(await entriesByRank(dictionary, ranks)).values()];
  }
  return [];
}
