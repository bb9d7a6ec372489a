import { expect, it } from 'vitest';
import { calculateForecast, compareUrgency, getPacePeriod } from '..';

const TODAY = '2026-01-01';

it.each([
  [25, '2025-01-01', 9, 'completed', null, null],
  [13, '2025-12-31', 9, 'overdue', '2026-05-01', null],
  [13, '2026-05-01', 9, 'on_track', '2026-05-01', 3],
  [13, '2026-04-30', 9, 'behind', '2026-05-01', 3],
  [13, '2026-04-15', 9, 'behind', '2026-05-01', 4],
  [13, TODAY, 9, 'behind', '2026-05-01', 12],
  [13, '2026-12-31', 2, 'behind', null, 1],
  [13, null, 9, 'no_due_date', '2026-05-01', null],
  [13, null, 0, 'no_due_date', null, null],
])(
  '%i of 25, due %s, with %i in 90 days is %s',
  (count, dueDate, entryCount, status, forecastDate, requiredMonthlyCount) => {
    const forecast = calculateForecast(
      { count, targetCount: 25, dueDate },
      { entryCount, dayCount: 90 },
      TODAY,
    );
    expect(forecast).toEqual({
      status,
      remainingCount: 25 - count,
      forecastDate,
      requiredMonthlyCount,
    });
  },
);

it('gives no forecast from the first days of a logbook', () => {
  const milestone = { count: 5, targetCount: 25, dueDate: null };
  expect(
    calculateForecast(milestone, { entryCount: 5, dayCount: 3 }, TODAY).forecastDate,
  ).toBeNull();
});

it('measures the pace over 90 days, or since the first entry', () => {
  expect(getPacePeriod('2020-01-01', TODAY)).toEqual({ startDate: '2025-10-04', dayCount: 90 });
  expect(getPacePeriod('2025-12-03', TODAY)).toEqual({ startDate: '2025-12-03', dayCount: 30 });
});

it('sorts the most urgent milestone first', () => {
  const expected = [
    ['overdue', '2025-12-01', 9],
    ['behind', '2026-03-01', 8],
    ['behind', '2026-06-01', 1],
    ['behind', '2026-06-01', 5],
    ['on_track', '2026-02-01', 9],
    ['no_due_date', null, 0],
    ['completed', '2020-01-01', 10],
  ].map(([status, dueDate, count]) => ({ status, dueDate, count, targetCount: 10 }));
  expect(expected.toReversed().sort(compareUrgency)).toEqual(expected);
});
