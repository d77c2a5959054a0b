import type { Entry, RegionalUse } from '@mandarin/content/dictionary';
import type { ReadingRule } from '@mandarin/content/regional';
import type { Region } from '@mandarin/content/text';

export const OTHER_SIDE: Record<Region, Region> = { mainland: 'taiwan', taiwan: 'mainland' };
export const REGIONS = Object.values(OTHER_SIDE);

export interface SideWord {
  entry: Entry;
  /** The other side uses it too, in this sense or another. */
  isShared: boolean;
}

export interface EnglishName {
  text: string;
  /** It mostly means something else, so Taiwan's word goes before the mainland's and no higher. */
  isSecondary: boolean;
}

/** One thing that the two sides name differently. Each list has the usual one first. */
export interface RegionalPair extends Record<Region, SideWord[]> {
  english: EnglishName[];
}

export interface RegionalData {
  readingRules: ReadingRule[];
  pairs: RegionalPair[];
  /** The words of the written pairs that the lexicon lacks. */
  addedEntries: Entry[];
  /** By entry id. */
  uses: Map<string, RegionalUse>;
}
