import { clamp } from '@/common/clamp';
import { space } from '@/theme';
import type { Frame } from './types';

const WIDEST = 360;
/** With this much room it opens above, clear of the thumb and of the text still to be read. */
const ROOM_FOR_ALL = 260;
export const POPOVER_GAP = space.sm;

export interface Placement {
  side: 'above' | 'below';
  /** It hangs from the tapped line, so its own height need not be known. */
  box: { left: number; width: number; maxHeight: number } & ({ top: number } | { bottom: number });
  /** The middle of the tapped character, from the popover's left. */
  pointsAt: number;
}

/** Where a popover fits inside `area` without covering the line of `target`. Both are in window coordinates. */
export function placePopover(target: Frame, area: Frame): Placement {
  const width = Math.min(WIDEST, area.width);
  const middle = target.x - area.x + target.width / 2;
  const left = clamp(middle - width / 2, 0, area.width - width);
  const above = target.y - area.y - POPOVER_GAP;
  const below = area.y + area.height - target.y - target.height - POPOVER_GAP;
  const pointsAt = middle - left;
  return above >= ROOM_FOR_ALL || above >= below
    ? { side: 'above', pointsAt, box: { left, width, maxHeight: above, bottom: area.height - above } }
    : { side: 'below', pointsAt, box: { left, width, maxHeight: below, top: area.height - below } };
}
