import type { Layout, Position } from '@mandarin/content/links';
import { boxAround } from '@mandarin/content/strokes';
import { areaOf, centreOf, pick, type Line } from '../shapes';

/** Two parts lie side by side when less than this share of the narrower one overlaps the other. */
const MOST_OVERLAP = 0.6;
/** A part is to one side of another when their centres are this share of the glyph's width apart. */
const LEAST_OFFSET = 0.08;

function overlapAlong(axis: 0 | 1, one: readonly Line[], other: readonly Line[]): number {
  const [a, b] = [one, other]
    .map(boxAround)
    .map(({ left, top, width, height }) => (axis ? [top, top + height] : [left, left + width]));
  return (Math.min(a[1], b[1]) - Math.max(a[0], b[0])) / Math.max(1, Math.min(a[1] - a[0], b[1] - b[0]));
}

/** The layout of a division that cjk-decomp doesn't make, from where its shares of the strokes lie. */
export function measuredLayout(lines: readonly Line[], shares: readonly number[][]): Layout {
  const groups = shares.map((share) => pick(lines, share));
  const [across, down] = ([0, 1] as const).map((axis) => {
    const ordered = groups.toSorted((a, b) => centreOf(a, axis) - centreOf(b, axis));
    return Math.max(...ordered.slice(1).map((group, index) => overlapAlong(axis, ordered[index], group)));
  });
  if (Math.min(across, down) < MOST_OVERLAP) return across < down ? 'left-right' : 'top-bottom';
  if (groups.length > 2) return across < down ? 'left-right' : 'top-bottom';
  return shares.every((share) => share.length > 1) ? 'half-enclosed' : 'overlaid';
}

/** Whether one of two shares keeps to a side, as the 力 of 勝 does and the 圭 of 街 does not. */
function keepsToOneSide(lines: readonly Line[], shares: readonly number[][]): boolean {
  const [one, other] = shares.map((share) => centreOf(pick(lines, share), 0));
  return Math.abs(one - other) > LEAST_OFFSET * boxAround(lines).width;
}

/** Where each share of the strokes sits in a layout. */
export function positionsIn(layout: Layout, lines: readonly Line[], shares: readonly number[][]): Position[] {
  const groups = shares.map((share) => pick(lines, share));
  if (layout === 'overlaid' || layout === 'single') return groups.map(() => 'overlaid');
  const isFlanked = layout === 'left-right' && shares.length === 2 && !keepsToOneSide(lines, shares);
  if (layout === 'enclosed' || layout === 'half-enclosed' || isFlanked) {
    const largest = Math.max(...groups.map(areaOf));
    return groups.map((group) => (areaOf(group) === largest ? 'outside' : 'inside'));
  }
  const [axis, first, last] =
    layout === 'left-right' ? ([0, 'left', 'right'] as const) : ([1, 'top', 'bottom'] as const);
  const centres = groups.map((group) => centreOf(group, axis));
  return centres.map((centre) => {
    if (centre === Math.min(...centres)) return first;
    return centre === Math.max(...centres) || layout === 'triangle' ? last : 'middle';
  });
}
