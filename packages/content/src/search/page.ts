import { entriesByRank, type Dictionary } from '../dictionary';
import type { Highlight } from './excerpt';
import type { Found, FurtherSentences, GroupKind, Hit } from './found';
import { withMatchesMarked } from './mark-sentences';
import { textOfRow, type ResultRow } from './rows';

export interface ResultGroup {
  kind: GroupKind;
  /** Empty only when all of its sentences are `further`. */
  rows: ResultRow[];
  highlight?: Highlight;
  hasMore: boolean;
  further?: FurtherSentences[];
}

/** How many rows each group shows, where that is more than at first. */
export type GroupLengths = Partial<Record<GroupKind, number>>;

export const PAGE_ROWS = 20;
/** So few that the next group starts within the first five rows. */
export const RIVAL_ROWS = 3;

type CutGroup = Omit<ResultGroup, 'rows'> & Pick<Found, 'sought'> & { hits: Hit[] };

/** A text that is split into words keeps them all, since 333 without its repeats would be another number. */
const isSplit = (kind: GroupKind) => kind.endsWith('sentence');

/** The words that one reading only begins don't push down those that the next matches in full. */
const rivalRows = (found: Found, next: Found) =>
  found.firstRows ?? (found.exactCount && next.exactCount ? Math.min(found.exactCount, RIVAL_ROWS) : RIVAL_ROWS);

const rankOf = (hit: Hit) => (hit.type === 'rank' ? hit.rank : -1);

/** A word shows once, in the first group that has it, but under each English sense that it translates. */
function unseenHits({ kind, hits = [], ranks }: Found, shown: ReadonlySet<number>): Hit[] {
  if (isSplit(kind)) return hits.length ? hits : ranks.map((rank) => ({ type: 'rank', rank }));
  const leading = new Set(hits.map(rankOf));
  const others = [...new Set(ranks)].filter((rank) => !leading.has(rank)).map((rank): Hit => ({ type: 'rank', rank }));
  return [...hits, ...others].filter((hit) => hit.type !== 'rank' || !shown.has(hit.rank));
}

function cutToLength(rivals: readonly Found[], afterwards: readonly Found[], lengths: GroupLengths): CutGroup[] {
  const page: CutGroup[] = [];
  const shown = new Set<number>();
  for (const [index, found] of [...rivals, ...afterwards].entries()) {
    const { kind, highlight, further, sought } = found;
    const isCutShort = index < rivals.length - 1;
    const length = lengths[kind] ?? (isCutShort ? rivalRows(found, rivals[index + 1]) : PAGE_ROWS);
    const unseen = unseenHits(found, shown);
    const [hits, hasMore] = [unseen.slice(0, length), unseen.length > length];
    for (const hit of hits) shown.add(rankOf(hit));
    page.push({ kind, hits, highlight, hasMore, further, sought });
    if (hasMore && !isCutShort) break;
  }
  return page;
}

/** Cuts each group to its length and loads its entries. */
export async function pageOf(
  dictionary: Dictionary,
  rivals: readonly Found[],
  afterwards: readonly Found[],
  lengths: GroupLengths,
): Promise<ResultGroup[]> {
  const page = cutToLength(rivals, afterwards, lengths);
  const entries = await entriesByRank(
    dictionary,
    page.flatMap(({ hits }) => hits.map(rankOf)),
  );
  function rowsOf(hit: Hit): ResultRow[] {
    if (hit.type !== 'rank') return [hit];
    const { rank, ...rest } = hit;
    const entry = entries.get(rank);
    return entry ? [{ ...rest, type: 'word', entry }] : [];
  }
  // The phrasebook, the dictionary and the sentences can each have the same text.
  const typeByText = new Map<string, ResultRow['type']>();
  function isNew(row: ResultRow): boolean {
    const text = textOfRow(row).replace(/[。！？]$/, '');
    const earlier = typeByText.get(text);
    typeByText.set(text, earlier ?? row.type);
    return !earlier || (row.type === 'word' && earlier === 'word') || row.type === 'pattern' || 'sense' in row;
  }
  const groups = await Promise.all(
    page.map(async ({ hits, sought, ...group }) => {
      const rows = hits.flatMap(rowsOf).filter((row) => isSplit(group.kind) || isNew(row));
      return { ...group, rows: sought && rows.length ? await withMatchesMarked(dictionary, rows, sought) : rows };
    }),
  );
  return groups.filter(({ rows, further }) => rows.length || further?.length);
}
