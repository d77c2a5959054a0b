import { packRanks, spellingKey, type Entry } from '@mandarin/content/dictionary';
import { hanGlyphs } from '@mandarin/content/text';
import { isSingleGlyph } from '../entries/draft';

/** Each key with the ranks of the entries that have it, in rank order. */
export function ranksByKey(ranked: readonly Entry[], keysOf: (entry: Entry) => string[]): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  ranked.forEach((entry, index) => {
    for (const key of keysOf(entry)) {
      const ranks = groups.get(key);
      if (!ranks) groups.set(key, [index + 1]);
      else if (ranks.at(-1) !== index + 1) ranks.push(index + 1);
    }
  });
  return groups;
}

export function spellingTables(ranked: readonly Entry[], simplified: ReadonlyMap<string, string>) {
  const keysOf = (entry: Entry) => [entry.simplified, entry.traditional].map((text) => spellingKey(text, simplified));
  const words = ranksByKey(ranked, keysOf);
  const glyphs = ranksByKey(ranked, (entry) => (isSingleGlyph(entry) ? [] : hanGlyphs(keysOf(entry).join(''))));
  return {
    spelling: [...words].flatMap(([key, ranks]) => ranks.map((rank) => [key, rank])),
    glyph: [...glyphs].map(([key, ranks]) => [key, packRanks(ranks)]),
  };
}
