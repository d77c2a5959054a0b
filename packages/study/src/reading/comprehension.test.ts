import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayOf, streakOn } from '../days';
import type { ReadingLog } from '../records';
import { comprehensionTrend, lastRatings, rollingComprehension } from './comprehension';

function log(at: string | number, comprehension: number, passageId = 'cats'): ReadingLog {
  const readAt = new Date(at).getTime();
  const id = `${readAt}-${comprehension}`;
  return { type: 'readingLog', id, passageId, comprehension, readAt, tappedCharacterIds: [] };
}

function statsAt(now: string, zone: string, logs: ReadingLog[]) {
  const today = dayOf(Date.parse(now), zone);
  const trend = comprehensionTrend(logs, today, zone);
  const instants = logs.map(({ readAt }) => readAt);
  return {
    days: trend.map(({ day }) => day),
    points: Object.fromEntries(
      trend.flatMap(({ day, comprehension }) => (comprehension === null ? [] : [[day, comprehension]])),
    ),
    streak: streakOn(today, instants, zone),
  };
}

describe('rolling comprehension', () => {
  test('is null before the first reading, and 0 after a rating of 0', () => {
    expect(rollingComprehension([])).toBeNull();
    expect(rollingComprehension([log(1, 0)])).toBe(0);
  });

  test('is a whole percentage', () => {
    expect(rollingComprehension([log(1, 100), log(2, 100), log(3, 0)])).toBe(67);
  });

  test('covers the last 20 by the time of reading, not of arrival', () => {
    const recent = Array.from({ length: 20 }, (_, index) => log(100 + index, 75));
    expect(rollingComprehension([...recent, log(1, 0)])).toBe(75);
    expect(rollingComprehension([log(500, 25), ...recent])).toBe(73);
  });

  test('does not depend on the order of the logs, even when their times tie', () => {
    const logs = fc.array(fc.tuple(fc.nat(3), fc.nat(100)), { minLength: 21, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(logs, (pairs) => {
        const made = pairs.map(([at, score]) => log(at, score));
        expect(rollingComprehension([...made].reverse())).toBe(rollingComprehension(made));
      }),
      { seed: 1 },
    );
  });
});

describe('the trend and the streak', () => {
  test('30 days include today, days without reading are gaps, and a rating of 0 is not a gap', () => {
    const { days, points } = statsAt('2027-03-30T12:00Z', 'UTC', [
      log('2027-02-28T23:59:59.999Z', 100),
      log('2027-03-01T00:00Z', 0),
      log('2027-03-30T08:00Z', 50),
      log('2027-03-30T09:00Z', 75),
      log('2027-03-31T09:00Z', 25),
    ]);
    expect([days.length, days[0], days[29]]).toEqual([30, '2027-03-01', '2027-03-30']);
    expect(points).toEqual({ '2027-03-01': 0, '2027-03-30': 62.5 });
  });

  test('two minutes across midnight are two days', () => {
    const logs = [log('2027-01-05T23:59+08:00', 25), log('2027-01-06T00:01+08:00', 75)];
    expect(statsAt('2027-01-06T00:02+08:00', 'Asia/Shanghai', logs)).toMatchObject({
      points: { '2027-01-05': 25, '2027-01-06': 75 },
      streak: 2,
    });
    expect(statsAt('2027-01-06T00:02+08:00', 'UTC', logs)).toMatchObject({ streak: 1 });
  });

  test('a 25-hour day is one day', () => {
    const logs = [log('2026-11-01T00:10-04:00', 50), log('2026-11-01T23:50-05:00', 100)];
    const { days, points, streak } = statsAt('2026-11-02T23:59-05:00', 'America/New_York', logs);
    expect(points).toEqual({ '2026-11-01': 75 });
    expect(streak).toBe(1);
    expect([new Set(days).size, days[0]]).toEqual([30, '2026-10-04']);
  });

  test('zones 25 hours apart put one reading on different days', () => {
    const logs = [log('2027-01-06T10:30Z', 75)];
    expect(statsAt('2027-01-06T10:45Z', 'Pacific/Kiritimati', logs).points).toEqual({ '2027-01-07': 75 });
    expect(statsAt('2027-01-06T10:45Z', 'Pacific/Pago_Pago', logs).points).toEqual({ '2027-01-05': 75 });
  });

  test('a streak of three lasts through the next day, and is 0 once that day was missed', () => {
    const logs = ['04', '05', '06'].map((day) => log(`2027-01-${day}T00:30+14:00`, 50));
    expect(statsAt('2027-01-07T23:59+14:00', 'Pacific/Kiritimati', logs).streak).toBe(3);
    expect(statsAt('2027-01-08T00:00+14:00', 'Pacific/Kiritimati', logs).streak).toBe(0);
  });
});

test('a passage’s last rating is that of its latest reading', () => {
  const ratings = lastRatings([log(3, 0, 'tea'), log(1, 100, 'tea'), log(2, 50, 'rain')]);
  expect(Object.fromEntries(ratings)).toEqual({ tea: 0, rain: 50 });
});
