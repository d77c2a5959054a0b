import { annotateWith, ANNOTATOR_PART, modelIn } from '../annotate';
import { oncePerPack, type ContentPack } from '../pack';
import type { Token } from '../text';
import { openDictionary, type Dictionary } from './open-dictionary';
import { entriesKeyedAs, type RankedEntry } from './spellings';

const openModel = oncePerPack(async (pack) => modelIn(await pack.bytes(ANNOTATOR_PART)));

/** A text's words, and every entry that was weighed in reading them. */
export async function readWithEntries(dictionary: Dictionary, text: string) {
  const weighed: RankedEntry[] = [];
  const tokens = await annotateWith(await openModel(dictionary.pack), text, async (spellings) => {
    const keyed = await entriesKeyedAs(dictionary, spellings);
    weighed.push(...keyed);
    return keyed.map(({ entry }) => entry);
  });
  return { tokens, weighed };
}

/**
 * Cuts text in either script into words, each with the reading that it has there, with one query. Its time grows with
 * the text's length, so give it a long text a paragraph at a time.
 */
export const readText = async (pack: ContentPack, text: string): Promise<Token[]> =>
  (await readWithEntries(await openDictionary(pack), text)).tokens;
