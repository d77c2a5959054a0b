import { entriesByRank, openDictionary, type Dictionary, type Entry } from '../dictionary';
import type { ContentPack } from '../pack';
import type { Highlight } from './excerpt';
import type { Found, GroupKind, Plan } from './found';
import { parseQuery, type Query } from './query';
import { planChinese } from './search-chinese';
import { planLatin } from './search-latin';

export interface ResultGroup {
  kind: GroupKind;
  entries: Entry[];
  highlight?: Highlight;
  hasMore: boolean;
}

export interface SearchResults {
  groups: ResultGroup[];
  /** The text has more than one meaning, so each group needs its label. */
  isAmbiguous: boolean;
}

/** How many rows each group shows, where that is more than at first. */
export type GroupLengths = Partial<Record<GroupKind, number>>;

export const PAGE_ROWS = 20;
/** So few that the next group starts within the first five rows. */
const RIVAL_ROWS = 3;

async function planOf(dictionary: Dictionary, query: Query, limit: number): Promise<Plan> {
  switch (query.kind) {
    case 'chinese':
      return planChinese(dictionary, query, limit);
    case 'latin':
      return planLatin(dictionary, query, limit);
    default:
      return { rivals: [] };
  }
}

/** The words that one reading only begins don't push down those that the next matches in full. */
const rivalRows = (found: Found, next: Found) =>
  found.exactCount && next.exactCount ? Math.min(found.exactCount, RIVAL_ROWS) : RIVAL_ROWS;

/** Cuts each group to its length. A word shows once, in the first group that has it, but a sentence keeps its words. */
function pageOf(rivals: readonly Found[], afterwards: readonly Found[], lengths: GroupLengths) {
  const page: (Found & { hasMore: boolean })[] = [];
  const shown = new Set<number>();
  for (const [index, found] of [...rivals, ...afterwards].entries()) {
    const isCutShort = index < rivals.length - 1;
    const length = lengths[found.kind] ?? (isCutShort ? rivalRows(found, rivals[index + 1]) : PAGE_ROWS);
    const distinct = found.keepsRepeats ? found.ranks : [...new Set(found.ranks)];
    const unseen = distinct.filter((rank) => !shown.has(rank) || found.kind.endsWith('sentence'));
    const ranks = unseen.slice(0, length);
    const hasMore = unseen.length > length;
    ranks.forEach((rank) => shown.add(rank));
    if (ranks.length) page.push({ ...found, ranks, hasMore });
    if (hasMore && !isCutShort) break;
  }
  return page;
}

/** Finds the words that a text may mean, whether it is characters, pinyin, zhuyin, English or a mix. */
export async function search(pack: ContentPack, text: string, lengths: GroupLengths = {}): Promise<SearchResults> {
  const dictionary = await openDictionary(pack);
  // Enough for the longest group even if the others took their rows from it, and one more to tell if that is all.
  const limit = Object.values(lengths).reduce((total, length) => total + length, PAGE_ROWS + 2 * RIVAL_ROWS + 1);
  const plan = await planOf(dictionary, parseQuery(text), limit);
  const [rivals, afterwards] = [plan.rivals, plan.afterwards ?? []].map((all) =>
    all.filter(({ ranks }) => ranks.length),
  );
  const page = pageOf(rivals, afterwards, lengths);
  const entries = await entriesByRank(
    dictionary,
    page.flatMap(({ ranks }) => ranks),
  );
  return {
    groups: page.map(({ kind, ranks, highlight, hasMore }) => ({
      kind,
      entries: ranks.flatMap((rank) => entries.get(rank) ?? []),
      highlight,
      hasMore,
    })),
    isAmbiguous: rivals.length + afterwards.length > 1,
  };
}
