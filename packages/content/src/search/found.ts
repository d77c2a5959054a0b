import type { Highlight } from './excerpt';

/** How the text was understood for a group of results. */
export type GroupKind =
  | 'characters'
  | 'pattern'
  | 'pinyin'
  | 'english'
  | 'initials'
  | 'sentence'
  | 'pinyin-sentence'
  | 'english-sentence'
  | 'wrong-character'
  | 'pinyin-typo'
  | 'english-typo';

/** What one way of understanding the text finds. */
export interface Found {
  kind: GroupKind;
  /** The best first. */
  ranks: number[];
  /** How many of them match all of the text and no more. These come first. */
  exactCount: number;
  highlight?: Highlight;
  /** A word shows as often as it occurs, since 333 without its repeats would be another number. */
  keepsRepeats?: boolean;
}

/** Sorts after every term or reading that starts with the text. */
export const afterAllStartingWith = (text: string): string => `${text}~`;

/** The order of the groups on the screen. */
export interface Plan {
  /** Each may be what was meant, so all but the last are cut short to keep the next in view. */
  rivals: Found[];
  /** These follow once the last rival has been scrolled to its end. */
  afterwards?: Found[];
}
