import { addDays, dayOf, startOfDay, type Day } from '../days';
import type { ReadingLog } from '../records';

export const COMPREHENSION_SCORES = [0, 25, 50, 75, 100] as const;
/** How many of the latest readings the rolling figure covers. */
export const ROLLING_READINGS = 20;
const TREND_DAYS = 30;

export interface TrendPoint {
  day: Day;
  /** The mean of that day's ratings, or null on a day without reading. */
  comprehension: number | null;
}

const meanComprehension = (logs: readonly ReadingLog[]): number | null =>
  logs.length > 0 ? logs.reduce((sum, log) => sum + log.comprehension, 0) / logs.length : null;

/** The id settles ties, so that devices which hold the same logs in another order agree. */
const newestFirst = (logs: readonly ReadingLog[]): ReadingLog[] =>
  [...logs].sort((a, b) => b.readAt - a.readAt || (a.id < b.id ? 1 : -1));

/** The mean of the latest ratings as a whole percentage, or null before the first. */
export function rollingComprehension(logs: readonly ReadingLog[]): number | null {
  const mean = meanComprehension(newestFirst(logs).slice(0, ROLLING_READINGS));
  return mean === null ? null : Math.round(mean);
}

/** One point for each of the last 30 calendar days in `zone`, ending with today. */
export function comprehensionTrend(logs: readonly ReadingLog[], today: Day, zone: string): TrendPoint[] {
  const days = Array.from({ length: TREND_DAYS }, (_, index) => addDays(today, index + 1 - TREND_DAYS));
  const logsByDay = new Map(days.map((day): [Day, ReadingLog[]] => [day, []]));
  // Finding an instant's day is slow, so years of older logs are ruled out by number.
  const since = startOfDay(days[0], zone);
  for (const log of logs) if (log.readAt >= since) logsByDay.get(dayOf(log.readAt, zone))?.push(log);
  return [...logsByDay].map(([day, dayLogs]) => ({ day, comprehension: meanComprehension(dayLogs) }));
}

/** The latest rating of each passage that was read, by passage id. */
export const lastRatings = (logs: readonly ReadingLog[]): Map<string, number> =>
  new Map(
    newestFirst(logs)
      .reverse()
      .map((log) => [log.passageId, log.comprehension]),
  );
