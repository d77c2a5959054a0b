import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, isKnownZone, startOfDay, streakOn } from '.';

test.each([
  ['2027-01-06T15:59:59Z', 'Asia/Shanghai', '2027-01-06'],
  ['2027-01-06T16:00:00Z', 'Asia/Shanghai', '2027-01-07'],
  ['2027-01-06T07:59:59Z', 'America/Los_Angeles', '2027-01-05'],
  ['2027-01-06T23:30:00Z', 'Mars/Olympus_Mons', '2027-01-06'],
])('%s in %s is on %s', (instant, zone, day) => {
  expect(dayOf(Date.parse(instant), zone)).toBe(day);
});

test.each([
  ['2027-03-14', 'America/New_York', '2027-03-14T05:00:00Z'],
  ['2027-03-15', 'America/New_York', '2027-03-15T04:00:00Z'],
  ['2027-01-06', 'Asia/Kathmandu', '2027-01-05T18:15:00Z'],
  ['2027-01-06', 'Pacific/Kiritimati', '2027-01-05T10:00:00Z'],
  // Midnight was skipped: the day began at one o'clock.
  ['2018-11-04', 'America/Sao_Paulo', '2018-11-04T03:00:00Z'],
  // The hour after midnight came twice.
  ['2023-11-05', 'America/Havana', '2023-11-05T04:00:00Z'],
])('%s in %s starts at %s', (day, zone, start) => {
  expect(startOfDay(day, zone)).toBe(Date.parse(start));
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'Africa/Casablanca', 'Pacific/Apia'])(
  'the days of %s agree with Intl, through its clock changes',
  (timeZone) => {
    const format = new Intl.DateTimeFormat('sv', { timeZone });
    const instants = fc.integer({ min: Date.parse('2010-01-01'), max: Date.parse('2030-01-01') });
    fc.assert(
      fc.property(instants, (instant) => dayOf(instant, timeZone) === format.format(instant)),
      { seed: 1, numRuns: 3000 },
    );
  },
);

test('days step over the ends of months and years', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
});

test('a zone that the device lacks is noticed', () => {
  expect([isKnownZone('Asia/Taipei'), isKnownZone('Mars/Olympus_Mons')]).toEqual([true, false]);
});

const MONDAY_TO_WEDNESDAY = ['04T09', '05T23', '05T08', '06T00'].map((at) => Date.parse(`2027-01-${at}:00Z`));

test.each([
  ['Wednesday', '2027-01-06', 3],
  ['Thursday', '2027-01-07', 3],
  ['Friday', '2027-01-08', 0],
  ['Tuesday, with the clock set back', '2027-01-05', 2],
])('after Monday to Wednesday, the streak on %s', (_name, today, length) => {
  expect(streakOn(today, MONDAY_TO_WEDNESDAY, 'UTC')).toBe(length);
});

test('a streak counts days in the zone, across a clock change, back to the first gap', () => {
  const instants = ['11T12:00-05', '13T00:10-05', '14T23:50-04', '15T00:05-04'].map((at) =>
    Date.parse(`2027-03-${at}:00`),
  );
  expect(streakOn('2027-03-15', instants, 'America/New_York')).toBe(3);
  expect(streakOn('2027-03-15', instants, 'UTC')).toBe(1);
});
