import { entriesKeyedAs, spellingKey, type Dictionary, type Entry } from '../dictionary';
import type { Headword } from './headword';

/** Looks up some headwords in one query. Gives the entries that each could be, the commonest first. */
export async function candidatesFor(
  dictionary: Dictionary,
  headwords: readonly (Headword | null)[],
): Promise<(headword: Headword | null) => Entry[]> {
  const keyOf = (spelling: string) => spellingKey(spelling, dictionary.simplifiedGlyphs);
  const spellings = new Set(headwords.flatMap((headword) => headword?.spellings ?? []));
  const byKey = new Map<string, Entry[]>();
  for (const { entry } of await entriesKeyedAs(dictionary, [...spellings])) {
    for (const key of new Set([keyOf(entry.simplified), keyOf(entry.traditional)])) {
      byKey.set(key, [...(byKey.get(key) ?? []), entry]);
    }
  }
  return (headword) => headword?.spellings.map((spelling) => byKey.get(keyOf(spelling))).find(Boolean) ?? [];
}

const FILLER = new Set('to a an the of or and in on for be sb sth as with verb noun used'.split(' '));

const wordsOf = (text: string) => (text.toLowerCase().match(/[a-z]{2,}/g) ?? []).filter((word) => !FILLER.has(word));

/** How many words of a learner's meaning stand in an entry's senses. */
export function sharedWords(meaning: string, { senses }: Entry): number {
  const known = new Set(wordsOf(senses.join(' ')));
  return new Set(wordsOf(meaning).filter((word) => known.has(word))).size;
}
