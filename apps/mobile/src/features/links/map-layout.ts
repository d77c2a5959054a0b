import type { LinkKind } from '@mandarin/content/links';

/** The map is a grid of this many cells each way. Its neighbours fill the rim. */
export const MAP_CELLS = 5;

type Cell = readonly [column: number, row: number];

/** Each kind's cells, the nearest neighbour's first. */
export const PLACES: Record<LinkKind, readonly Cell[]> = {
  radical: [
    [2, 0],
    [1, 0],
    [3, 0],
    [0, 0],
    [4, 0],
  ],
  sound: [
    [4, 2],
    [4, 1],
    [4, 3],
    [4, 4],
    [3, 4],
  ],
  shape: [
    [0, 2],
    [0, 1],
    [0, 3],
    [0, 4],
    [1, 4],
  ],
};

export const NEIGHBOURS_PER_KIND = PLACES.radical.length;
