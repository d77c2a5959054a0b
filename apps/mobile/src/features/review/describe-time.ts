import { addDays, DAY_MS, dayOf, HOUR_MS, wallClock, type Day } from '@mandarin/study/days';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

export const describeInterval = (t: TFunction, intervalMs: number): string =>
  intervalMs < DAY_MS
    ? t('review.hours', { count: intervalMs / HOUR_MS })
    : t('review.days', { count: intervalMs / DAY_MS });

/** "today at 14:30", in the profile's time zone. */
export function describeDueTime(t: TFunction, dueAt: number, today: Day, zone: string): string {
  const date = wallClock(dueAt, zone);
  const time = lightFormat(date, 'HH:mm');
  const day = dayOf(dueAt, zone);
  if (day === today) return t('review.dueTime.today', { time });
  if (day === addDays(today, 1)) return t('review.dueTime.tomorrow', { time });
  return t('review.dueTime.later', { date, time });
}
