import { afterEach, expect, it, vi } from 'vitest';
import { getFormatters } from '../formatters';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['en', '28 Jan 2027', '28 January 2027', 'January 2027', '72%'],
  ['sk', '28. 1. 2027', '28. januára 2027', 'január 2027', '72\u00a0%'],
  ['cs', '28. 1. 2027', '28. ledna 2027', 'leden 2027', '72\u00a0%'],
])('formats dates and percentages in %s', (locale, date, longDate, month, percentage) => {
  const formatters = getFormatters(locale);
  expect(formatters.formatDate('2027-01-28')).toBe(date);
  expect(formatters.formatLongDate('2027-01-28')).toBe(longDate);
  expect(formatters.formatMonth('2027-01')).toBe(month);
  expect(formatters.formatPercentage(72)).toBe(percentage);
});

it.each([
  ['Pacific/Auckland', '2 Jan 2027', '1:30'],
  ['America/Los_Angeles', '1 Jan 2027', '4:30'],
])('shifts timestamps but not dates in %s', (timeZone, expectedDate, expectedTime) => {
  vi.stubEnv('TZ', timeZone);
  const formatters = getFormatters('en');
  expect(formatters.formatDate('2027-01-01')).toBe('1 Jan 2027');
  expect(formatters.formatTimestampDate('2027-01-01T12:30:00Z')).toBe(expectedDate);
  expect(formatters.formatTime('2027-01-01T12:30:00Z')).toBe(expectedTime);
});

it('formats durations in hours and minutes', () => {
  expect([45, 120, 70].map(getFormatters('en').formatDuration)).toEqual([
    '45 min',
    '2 h',
    '1 h 10 min',
  ]);
});
