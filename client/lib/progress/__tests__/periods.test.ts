import { expect, it } from 'vitest';
import { buildTimeline } from '@shared/progress';
import { getPeriodDates, selectBuckets } from '../periods';

function createTimeline(recentMonths, usedYears) {
  const roleCounts = { operator: 1, first_assist: 0, assist: 0, observer: 0 };
  const createBucket = (period) => ({ period, entryCount: 1, roleCounts, durationMin: 0 });
  return buildTimeline(recentMonths.map(createBucket), usedYears.map(createBucket), '2027-01-07');
}

it('shows a short career by month', () => {
  const timeline = createTimeline(['2024-02'], ['2024']);
  expect(selectBuckets(timeline, 'all')).toHaveLength(36);
  expect(selectBuckets(timeline, 'recent')[0].period).toBe('2026-02');
});

it('shows a career that precedes the recent months by year', () => {
  const buckets = selectBuckets(createTimeline(['2026-05'], ['1998', '2026']), 'all');
  expect(buckets).toHaveLength(30);
  expect(buckets[0].period).toBe('1998');
});

it('returns the first and last day of a month and of a year', () => {
  expect(getPeriodDates('2024-02')).toEqual({ startDate: '2024-02-01', endDate: '2024-02-29' });
  expect(getPeriodDates('2024')).toEqual({ startDate: '2024-01-01', endDate: '2024-12-31' });
});
