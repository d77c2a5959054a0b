import type { Dictionary } from '../dictionary';
import type { Region } from '../text';
import type { Highlight } from './excerpt';
import type { ResultRow, WordRow } from './rows';

/** How the text was understood for a group of results. */
export type GroupKind =
  | 'characters'
  | 'pattern'
  | 'pinyin'
  | 'english'
  | 'initials'
  | 'phrase'
  | 'similar-phrase'
  | 'examples'
  | 'mentions'
  | 'grammar'
  | 'parts'
  | 'measure-words'
  | 'opposites'
  | 'contrast'
  | 'sentence'
  | 'pinyin-sentence'
  | 'english-sentence'
  | 'wrong-character'
  | 'pinyin-typo'
  | 'english-typo';

/** A row, or a word's row whose entry is loaded only if it gets onto the page. */
export type Hit = ResultRow | ({ type: 'rank'; rank: number } & Omit<WordRow, 'type' | 'entry'>);

/** So many sentences of a level that was not searched have the words. */
export interface FurtherSentences {
  level: number;
  count: number;
}

/** What some sentences were searched by: simplified words, or else English stems. */
export interface Sought {
  words?: readonly string[];
  stems?: readonly string[];
}

/** What one way of understanding the text finds. */
export interface Found {
  kind: GroupKind;
  /** These come before the ranks. */
  hits?: Hit[];
  /** The best first. */
  ranks: number[];
  /** How many of them match all of the text and no more. These come first. */
  exactCount: number;
  highlight?: Highlight;
  /** How many rows it shows at first when another group follows, where the usual few would hide too much. */
  firstRows?: number;
  further?: FurtherSentences[];
  /** It is marked only in the sentences that get onto the page. */
  sought?: Sought;
}

export const foundHits = (kind: GroupKind, hits: Hit[]): Found => ({ kind, hits, ranks: [], exactCount: hits.length });

export const hasRows = (found: Found | null | undefined): found is Found =>
  Boolean(found?.ranks.length || found?.hits?.length);

export const isExact = (found: Found): boolean => found.exactCount > 0;

/** Sorts after every term or reading that starts with the text. */
export const afterAllStartingWith = (text: string): string => `${text}~`;

/** The order of the groups on the screen. */
export interface GroupOrder {
  /** Each may be what was meant, so all but the last are cut short to keep the next in view. */
  rivals: (Found | null | undefined)[];
  /** These follow once the last rival has been scrolled to its end. */
  afterwards?: (Found | null | undefined)[];
}

/** What every way of understanding a text is given. */
export interface Scope {
  dictionary: Dictionary;
  /** No group needs more rows than this. */
  limit: number;
  /** The levels whose sentences the learner can open. */
  sentenceLevels: readonly number[];
  region: Region;
  signal?: AbortSignal;
}
