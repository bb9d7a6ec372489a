import { expect, it } from 'vitest';
import { buildTimeline } from '..';

function createBucket(period, entryCount) {
  const roleCounts = { operator: entryCount, first_assist: 0, assist: 0, observer: 0 };
  return { period, entryCount, roleCounts, durationMin: entryCount * 30 };
}

it('has 12 empty months for an empty logbook', () => {
  const { months, totals } = buildTimeline([], [], '2026-03-15');
  expect(months).toHaveLength(12);
  expect([months[0], months[11]]).toEqual([createBucket('2025-04', 0), createBucket('2026-03', 0)]);
  expect(totals.entryCount).toBe(0);
});

it('includes the empty months and years of a career break', () => {
  const timeline = buildTimeline(
    [createBucket('2023-11', 2), createBucket('2025-01', 3)],
    [createBucket('2023', 2), createBucket('2025', 3)],
    '2026-03-15',
  );
  expect(timeline.months).toHaveLength(29);
  expect(timeline.months[14]).toEqual(createBucket('2025-01', 3));
  expect(timeline.years).toEqual([
    createBucket('2023', 2),
    createBucket('2024', 0),
    createBucket('2025', 3),
    createBucket('2026', 0),
  ]);
});

it('ends at the current month, but still totals an entry dated after it', () => {
  const { months, years, totals } = buildTimeline([], [createBucket('2027', 1)], '2026-03-15');
  expect(months.at(-1).period).toBe('2026-03');
  expect(years).toEqual([createBucket('2026', 0), createBucket('2027', 1)]);
  expect(totals.entryCount).toBe(1);
});
