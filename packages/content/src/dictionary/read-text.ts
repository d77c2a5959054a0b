import { annotateWith } from '../annotate';
import type { ContentPack } from '../pack';
import type { Token } from '../text';
import { openDictionary, type Dictionary } from './open-dictionary';
import { entriesKeyedAs, type RankedEntry } from './spellings';

/** A text's words, and every entry that was weighed in finding them. */
export async function readWithEntries(dictionary: Dictionary, text: string) {
  const weighed: RankedEntry[] = [];
  const tokens = await annotateWith(text, async (spellings) => {
    const wanted = new Set(spellings);
    const keyed = await entriesKeyedAs(dictionary, spellings);
    const spelled = keyed.filter(({ entry }) => wanted.has(entry.simplified) || wanted.has(entry.traditional));
    weighed.push(...spelled);
    return spelled.map(({ entry }) => entry);
  });
  return { tokens, weighed };
}

/** Cuts text in either script into words, each with the reading that it has there. */
export const readText = async (pack: ContentPack, text: string): Promise<Token[]> =>
  (await readWithEntries(await openDictionary(pack), text)).tokens;
