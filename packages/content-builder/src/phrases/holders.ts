import { packRanks } from '@mandarin/content/dictionary';
import type { Token } from '@mandarin/content/text';

/** The words by which Chinese text is found. */
export const wordsIn = (tokens: readonly Token[]): string[] =>
  tokens.flatMap(({ simplified, pinyin }) => (pinyin ? simplified : []));

/** Each key with the places of the lists that have it, in rising order. */
export function placesByKey<Key>(keyLists: readonly (readonly Key[])[]): Map<Key, number[]> {
  const places = new Map<Key, number[]>();
  keyLists.forEach((keys, place) => {
    for (const key of keys) {
      const known = places.get(key);
      if (!known) places.set(key, [place]);
      else if (known.at(-1) !== place) known.push(place);
    }
  });
  return places;
}

/** The rows of a `holder` table, given the keys of each phrase or sentence. */
export const holderRows = (keyLists: readonly (readonly string[])[]): string[][] =>
  [...placesByKey(keyLists)].map(([key, ids]) => [key, packRanks(ids)]);
