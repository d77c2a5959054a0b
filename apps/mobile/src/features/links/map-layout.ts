import { LINK_KINDS, type LinkKind } from '@mandarin/content/links';
import { layout } from '@/theme';

/**
 * The places in one kind's third of the map, the nearest neighbour's first: degrees from the middle of that third, and
 * the share of the way to the rim. Lines to the outer places pass between the inner ones.
 */
const PLACES = [
  { turn: -20, reach: 0.58 },
  { turn: 20, reach: 0.58 },
  { turn: 0, reach: 1 },
  { turn: -40, reach: 1 },
  { turn: 40, reach: 1 },
];
const NODE_SHARE = 0.14;

export const NEIGHBOURS_PER_KIND = PLACES.length;

export const nodeSizeIn = (side: number): number => Math.max(layout.touchTarget, Math.round(side * NODE_SHARE));

/** The centre of a neighbour on a square map. The first kind points up. */
export function placeOf(kind: LinkKind, index: number, side: number): { x: number; y: number } {
  const { turn, reach } = PLACES[index];
  const angle = (((LINK_KINDS.indexOf(kind) * 360) / LINK_KINDS.length + turn) * Math.PI) / 180;
  const radius = (reach * (side - nodeSizeIn(side) - 4)) / 2;
  return { x: side / 2 + radius * Math.sin(angle), y: side / 2 - radius * Math.cos(angle) };
}
