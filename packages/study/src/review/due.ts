import { CLOCK_SLACK_MS, type Card } from '../records';

export const isScheduled = (card: Card | undefined): boolean => card !== undefined && card.stage > 0;

/** Before this, the card's last review lies in the future. */
const reviewCredibleFrom = ({ lastReviewedAt }: Card) => (lastReviewedAt ?? 0) - CLOCK_SLACK_MS;

/** A card whose last review lies in the future was graded under a wrong clock, so its due time means nothing. */
export const isDue = (card: Card, now: number): boolean => card.dueAt <= now || now < reviewCredibleFrom(card);

/** When the first card that isn't due yet will be, if any. */
export function nextDueAt(cards: readonly Card[], now: number): number | null {
  const next = cards.reduce((first, card) => (isDue(card, now) ? first : Math.min(first, card.dueAt)), Infinity);
  return next === Infinity ? null : next;
}

/** The instants at which `isDue` changes for some card, earliest first. */
export function turningPoints(cards: Iterable<Card>): Float64Array {
  const points: number[] = [];
  for (const card of cards) if (isScheduled(card)) points.push(card.dueAt, reviewCredibleFrom(card));
  return Float64Array.from(points).sort();
}

/** The last of the sorted `points` that has come. The same cards are due then as now, and it changes far less often. */
export function lastPointBy(points: Float64Array, now: number): number {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (points[middle] <= now) low = middle + 1;
    else high = middle;
  }
  return low > 0 ? points[low - 1] : 0;
}
