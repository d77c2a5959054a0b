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

export function unpackRanks(packed: string, limit = Infinity): number[] {
  const ranks: number[] = [];
  const digit = (at: number) => packed.charCodeAt(at) - ZERO;
  for (let at = 0; at < packed.length && ranks.length < limit; at += DIGITS_PER_RANK) {
    ranks.push((digit(at) << (2 * BITS)) | (digit(at + 1) << BITS) | digit(at + 2));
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
