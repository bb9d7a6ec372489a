import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMonths } from '@shared/date';
import { selectAxisLabels, selectCountLabels } from '../barLabels';
import { calculateStackedBars } from '../stackedBars';

/** The plot on a phone that is 320 points wide. */
const SIZE = { width: 254, height: 89 };

function createBucket(period, [operator = 0, first_assist = 0, assist = 0, observer = 0]) {
  const roleCounts = { operator, first_assist, assist, observer };
  return {
    period,
    roleCounts,
    entryCount: operator + first_assist + assist + observer,
    durationMin: 0,
  };
}

function createMonthlyLayout(roleCountRows, size = SIZE) {
  const buckets = roleCountRows.map((counts, index) =>
    createBucket(addMonths('2026-02', index), counts),
  );
  return calculateStackedBars(buckets, size);
}

function listPeriods(bars) {
  return bars.map(({ bucket }) => bucket.period);
}

describe('calculateStackedBars', () => {
  it('stacks the used roles from the baseline, in proportion to their counts', () => {
    const { bars } = createMonthlyLayout([[30, 0, 10], [], [0, 20]]);
    expect(bars.map(({ segments }) => segments)).toEqual([
      [
        { role: 'operator', y: 30, height: 59 },
        { role: 'assist', y: 10, height: 19 },
      ],
      [],
      [{ role: 'first_assist', y: 50, height: 39 }],
    ]);
    expect(bars.map(({ topY }) => topY)).toEqual([10, SIZE.height, 50]);
  });

  it('keeps every segment visible, separate and inside the plot', () => {
    const count = fc.oneof(fc.nat(2), fc.nat(5000));
    const rows = fc.array(fc.tuple(count, count, count, count), { minLength: 1, maxLength: 80 });
    fc.assert(
      fc.property(rows, (roleCountRows) => {
        const { bars, barWidth } = createMonthlyLayout(roleCountRows);
        for (const { centerX, topY, segments } of bars) {
          expect(Math.min(centerX, SIZE.width - centerX)).toBeGreaterThan(barWidth / 2);
          expect(topY).toBeGreaterThanOrEqual(0);
          segments.forEach(({ y, height }, index) => {
            expect(height).toBeGreaterThanOrEqual(2);
            expect(y + height).toBeLessThan(segments[index - 1]?.y ?? SIZE.height + 0.01);
          });
        }
      }),
      { seed: 1 },
    );
  });
});

describe('selectCountLabels', () => {
  it('labels every bar with entries when the counts fit', () => {
    const layout = createMonthlyLayout([[99], ...Array(10).fill([]), [1]]);
    expect(listPeriods(selectCountLabels(layout))).toEqual(['2026-02', '2027-01']);
  });

  it('labels only the last of the tallest bars when they do not', () => {
    const layout = createMonthlyLayout([[40], [40], ...Array(28).fill([12])]);
    expect(listPeriods(selectCountLabels(layout))).toEqual(['2026-03']);
  });
});

describe('selectAxisLabels', () => {
  it('labels every month on a regular phone, and every second on a small one', () => {
    const rows = Array(12).fill([1]);
    expect(selectAxisLabels(createMonthlyLayout(rows, { ...SIZE, width: 324 }))).toHaveLength(12);
    expect(listPeriods(selectAxisLabels(createMonthlyLayout(rows)))).toEqual([
      '2026-03',
      '2026-05',
      '2026-07',
      '2026-09',
      '2026-11',
      '2027-01',
    ]);
  });

  it('labels every fifth year of a 30-year career', () => {
    const years = Array.from({ length: 30 }, (_, index) => createBucket(`${1998 + index}`, [600]));
    const periods = listPeriods(selectAxisLabels(calculateStackedBars(years, SIZE)));
    expect(periods).toEqual(['2000', '2005', '2010', '2015', '2020', '2025']);
  });
});
