import type { Entry, RegionalUse, WordReference } from '@mandarin/content/dictionary';
import { groupBy } from '../collections';
import { taggedSide } from './found-pairs';
import { OTHER_SIDE, REGIONS, type RegionalPair, type SideWord } from './pair';
import type { WordFinder } from './word-finder';
import type { FalseFriend } from './written-pairs';

/** By entry id, how the two sides differ over a word. The pairs overrule CC-CEDICT's tags. */
export function regionalUses(
  entries: readonly Entry[],
  find: WordFinder,
  pairs: readonly RegionalPair[],
  falseFriends: readonly FalseFriend[],
): Map<string, RegionalUse> {
  const uses = new Map<string, RegionalUse>();
  function recordOf({ id }: Entry): RegionalUse {
    const use = uses.get(id) ?? { side: null, counterparts: [], meanings: null };
    uses.set(id, use);
    return use;
  }
  function referenceTo({ entry: { simplified, traditional, pinyin } }: SideWord): WordReference {
    return { simplified, traditional, pinyin: find(simplified, 'simplified').length > 1 ? pinyin : null };
  }

  for (const entry of entries) {
    const side = taggedSide(entry);
    if (side) recordOf(entry).side = side;
  }
  const listings = pairs.flatMap((pair) =>
    REGIONS.flatMap((region) => pair[region].map((word) => ({ ...word, region, pair }))),
  );
  for (const [entry, own] of groupBy(listings, (listing) => listing.entry)) {
    const use = recordOf(entry);
    use.side = own.every(({ region, isShared }) => !isShared && region === own[0].region) ? own[0].region : null;
    use.counterparts = own.map(({ region, pair }) => ({
      region: OTHER_SIDE[region],
      sense: pair.english[0].text,
      words: pair[OTHER_SIDE[region]].map(referenceTo),
    }));
  }
  for (const { entry, meanings } of falseFriends) recordOf(entry).meanings = meanings;
  return uses;
}
