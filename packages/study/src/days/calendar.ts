import { lightFormat } from 'date-fns/lightFormat';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A calendar date, "2027-01-06". Days sort as text. */
export type Day = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
// Every zone's offset is a whole number of quarter hours, and at most 14 hours.
const QUARTER_HOUR_MS = HOUR_MS / 4;
const WIDEST_OFFSET_MS = 16 * HOUR_MS;

export const utcDayOf = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);

/** False for a name that this device's time zone data lacks. */
export const isKnownZone = (zone: string): boolean => !Number.isNaN(toZonedTime(0, zone).getTime());

/** A date whose local fields show the wall clock of `zone`. A zone that the device doesn't know counts as UTC. */
export function wallClock(instant: number, zone: string): Date {
  const zoned = toZonedTime(instant, zone);
  return Number.isNaN(zoned.getTime()) ? toZonedTime(instant, 'UTC') : zoned;
}

export const dayOf = (instant: number, zone: string): Day => lightFormat(wallClock(instant, zone), 'yyyy-MM-dd');

/** Steps by calendar date, so a clock change makes no difference. */
export const addDays = (day: Day, days: number): Day => utcDayOf(Date.parse(day) + days * DAY_MS);

/** The first instant of a day. It is searched for because some zones skip midnight when their clocks change. */
export function startOfDay(day: Day, zone: string): number {
  let before = Date.parse(day) - WIDEST_OFFSET_MS;
  let within = Date.parse(day) + WIDEST_OFFSET_MS;
  while (within - before > QUARTER_HOUR_MS) {
    const middle = (before + within) / 2;
    if (dayOf(middle, zone) < day) before = middle;
    else within = middle;
  }
  return within;
}
