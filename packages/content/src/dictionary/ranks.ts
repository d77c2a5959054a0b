/*
 * A list of ranks is stored as text, three base-64 digits to a rank. That is half the size of JSON, and unlike a
 * blob it crosses every platform's bridge as it is.
 */

const ZERO = '0'.charCodeAt(0);
const BITS = 6;
const DIGIT = (1 << BITS) - 1;
const DIGITS_PER_RANK = 3;
const HIGHEST_RANK = (1 << (BITS * DIGITS_PER_RANK)) - 1;

function packRank(rank: number): string {
  if (rank > HIGHEST_RANK) throw new RangeError(`The dictionary's indexes hold at most ${HIGHEST_RANK} entries`);
  return String.fromCharCode(ZERO + (rank >> (2 * BITS)), ZERO + ((rank >> BITS) & DIGIT), ZERO + (rank & DIGIT));
}

export const packRanks = (ranks: readonly number[]): string => ranks.map(packRank).join('');

const rankAt = (packed: string, at: number) =>
  ((packed.charCodeAt(at) - ZERO) << (2 * BITS)) |
  ((packed.charCodeAt(at + 1) - ZERO) << BITS) |
  (packed.charCodeAt(at + 2) - ZERO);

export function unpackRanks(packed: string, limit = Infinity): number[] {
  const ranks: number[] = [];
  for (let at = 0; at < packed.length && ranks.length < limit; at += DIGITS_PER_RANK) {
    ranks.push(rankAt(packed, at));
  }
  return ranks;
}

/** The ranks that every list has, in the order of the shortest. */
export function commonRanks(lists: readonly (readonly number[])[]): number[] {
  const [shortest = [], ...others] = [...lists].sort((a, b) => a.length - b.length);
  return others.reduce<number[]>(
    (common, list) => {
      const candidates = new Set(common);
      const shared = new Set(list.filter((rank) => candidates.has(rank)));
      return common.filter((rank) => shared.has(rank));
    },
    [...shortest],
  );
}

/** The same for packed lists in rising order. Only the shortest is unpacked, and the others are searched as they are. */
export function commonSortedRanks(packedLists: readonly string[]): number[] {
  const [shortest = '', ...others] = [...packedLists].sort((a, b) => a.length - b.length);
  return unpackRanks(shortest).filter((rank) => others.every((packed) => hasRank(packed, rank)));
}

function hasRank(packed: string, rank: number): boolean {
  let [low, high] = [0, packed.length / DIGITS_PER_RANK];
  while (low < high) {
    const middle = (low + high) >> 1;
    const found = rankAt(packed, middle * DIGITS_PER_RANK);
    if (found === rank) return true;
    if (found < rank) low = middle + 1;
    else high = middle;
  }
  return false;
}
