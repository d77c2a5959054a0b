import { toZonedTime } from 'date-fns-tz/toZonedTime';

/** A calendar date, "2027-01-06". Days sort as text. */
export type Day = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
// Every zone's offset is a whole number of quarter hours, and at most 14 hours.
const QUARTER_HOUR_MS = HOUR_MS / 4;
const WIDEST_OFFSET_MS = 16 * HOUR_MS;
// No zone changes its clocks and changes them back within this.
const STEADY_SPAN_MS = 7 * DAY_MS;

export const utcDayOf = (instant: number): Day => new Date(instant).toISOString().slice(0, 10);

/** False for a name that this device's time zone data lacks. */
export const isKnownZone = (zone: string): boolean => !Number.isNaN(toZonedTime(0, zone).getTime());

/** A date whose local fields show the wall clock of `zone`. A zone that the device doesn't know counts as UTC. */
export function wallClock(instant: number, zone: string): Date {
  const zoned = toZonedTime(instant, zone);
  return Number.isNaN(zoned.getTime()) ? toZonedTime(instant, 'UTC') : zoned;
}

function offsetAt(instant: number, zone: string): number {
  const clock = wallClock(instant, zone);
  const date = Date.UTC(clock.getFullYear(), clock.getMonth(), clock.getDate());
  const seconds = (clock.getHours() * 60 + clock.getMinutes()) * 60 + clock.getSeconds();
  return date + seconds * 1000 + clock.getMilliseconds() - instant;
}

// Asking `Intl` is slow, on phones above all, and a streak of years needs the day of thousands of instants.
const spanOffsets = new Map<string, number>();

function offsetAtSpan(span: number, zone: string): number {
  const key = `${zone} ${span}`;
  const offset = spanOffsets.get(key) ?? offsetAt(span * STEADY_SPAN_MS, zone);
  spanOffsets.set(key, offset);
  return offset;
}

export function dayOf(instant: number, zone: string): Day {
  const span = Math.floor(instant / STEADY_SPAN_MS);
  const offset = offsetAtSpan(span, zone);
  const isSteady = offset === offsetAtSpan(span + 1, zone);
  return utcDayOf(instant + (isSteady ? offset : offsetAt(instant, zone)));
}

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
