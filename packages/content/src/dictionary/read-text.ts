import { annotateWith, ANNOTATOR_PART, modelIn } from '../annotate';
import { oncePerPack, type ContentPack } from '../pack';
import { hanGlyphs, type Token } from '../text';
import { openDictionary, type Dictionary } from './open-dictionary';
import { entriesKeyedAs, type RankedEntry } from './spellings';

const openModel = oncePerPack(async (pack) => modelIn(await pack.bytes(ANNOTATOR_PART)));

async function read(dictionary: Dictionary, text: string, alsoWanted: readonly string[]) {
  const weighed: RankedEntry[] = [];
  const tokens = await annotateWith(await openModel(dictionary.pack), text, async (spellings) => {
    const keyed = await entriesKeyedAs(dictionary, [...spellings, ...alsoWanted]);
    weighed.push(...keyed);
    return keyed.map(({ entry }) => entry);
  });
  return { tokens, weighed };
}

/** A text's words, and the entries of those words and of each of their characters. */
export const readWithEntries = (dictionary: Dictionary, text: string) => read(dictionary, text, hanGlyphs(text));

/**
 * Cuts text in either script into words, each with the reading that it has there, with one query. Its time grows with
 * the text's length, so give it a long text a paragraph at a time.
 */
export const readText = async (pack: ContentPack, text: string): Promise<Token[]> =>
  (await read(await openDictionary(pack), text, [])).tokens;
