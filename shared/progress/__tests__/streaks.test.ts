import { afterEach, expect, it, vi } from 'vitest';
import { toLocalDate } from '@shared/date';
import { calculateStreaks } from '..';

afterEach(() => vi.unstubAllEnvs());

function getDateInZone(timeZone, timestamp) {
  vi.stubEnv('TZ', timeZone);
  return toLocalDate(new Date(timestamp));
}

it.each([
  ['no entries', [], '2026-01-04', 0, 0],
  ['an entry after a missed day', ['2026-01-01', '2026-01-02', '2026-01-04'], '2026-01-04', 1, 2],
  ['no entry yet today', ['2026-01-01', '2026-01-02'], '2026-01-03', 2, 2],
  ['a whole missed day', ['2026-01-01', '2026-01-02'], '2026-01-04', 0, 2],
  ['unsorted duplicates', ['2026-01-01', '2025-12-31', '2026-01-01'], '2026-01-01', 2, 2],
  ['a missed leap day', ['2024-02-28', '2024-03-01'], '2024-03-01', 1, 1],
  ['a clock that was a year ahead', ['2026-01-01', '2027-01-01', '2027-01-02'], '2026-01-01', 1, 2],
])('calculates streaks with %s', (_, localDates, today, currentStreak, bestStreak) => {
  expect(calculateStreaks(localDates, today)).toEqual({ currentStreak, bestStreak });
});

it.each([
  [
    'Europe/Bratislava',
    ['2026-03-28T23:30+01:00', '2026-03-29T23:30+02:00', '2026-03-30T00:30+02:00'],
  ],
  [
    'Europe/Bratislava',
    ['2026-10-24T00:30+02:00', '2026-10-25T00:30+02:00', '2026-10-26T23:30+01:00'],
  ],
  [
    'America/Santiago',
    ['2024-09-07T23:30-04:00', '2024-09-08T01:30-03:00', '2024-09-09T00:30-03:00'],
  ],
])('holds across daylight saving in %s at %j', (timeZone, timestamps) => {
  const dates = timestamps.map((timestamp) => getDateInZone(timeZone, timestamp));
  expect(calculateStreaks(dates, dates[2])).toEqual({ currentStreak: 3, bestStreak: 3 });
});

it('holds when a flight west sets the date back', () => {
  const dates = ['2026-06-01T09:00+12:00', '2026-06-02T00:30+12:00'].map((timestamp) =>
    getDateInZone('Pacific/Auckland', timestamp),
  );
  const today = getDateInZone('America/Los_Angeles', '2026-06-02T15:00+12:00');
  expect(today).toBe('2026-06-01');
  expect(calculateStreaks(dates, today)).toEqual({ currentStreak: 2, bestStreak: 2 });
});
