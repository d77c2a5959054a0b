import { addDays, dayOf, type Day } from './calendar';

/** Consecutive days with at least one of `instants`. It lasts until a whole day has been missed. */
export function streakOn(today: Day, instants: readonly number[], zone: string): number {
  let length = 0;
  let lastCounted: Day | null = null;
  for (const instant of [...instants].sort((a, b) => b - a)) {
    const day = dayOf(instant, zone);
    // Days after today were logged before the clock was set back.
    if (day > today || day === lastCounted) continue;
    if (day < addDays(lastCounted ?? today, -1)) break;
    lastCounted = day;
    length += 1;
  }
  return length;
}
