import { isYearPeriod } from '@/lib/progress/periods';
import type { StackedBar, StackedBarLayout } from './stackedBars';

const DIGIT_WIDTH = 7.5;
const MONTH_AXIS = { labelWidth: 26, steps: [1, 2, 3, 6, 12] };
const YEAR_AXIS = { labelWidth: 34, steps: [1, 2, 5, 10, 20] };

/** Returns the bars that show their count: all with entries if that fits, else the tallest. */
export function selectCountLabels({
  bars,
  columnWidth,
  maxEntryCount,
}: StackedBarLayout): StackedBar[] {
  const usedBars = bars.filter(({ bucket }) => bucket.entryCount > 0);
  if (String(maxEntryCount).length * DIGIT_WIDTH <= columnWidth) return usedBars;
  return usedBars.filter(({ bucket }) => bucket.entryCount === maxEntryCount).slice(-1);
}

/** Returns the bars that show their period, at the smallest calendar step that fits. */
export function selectAxisLabels({ bars, columnWidth }: StackedBarLayout): StackedBar[] {
  return bars.filter(({ bucket: { period } }) => {
    const { labelWidth, steps } = isYearPeriod(period) ? YEAR_AXIS : MONTH_AXIS;
    const step = steps.find((candidate) => candidate * columnWidth >= labelWidth);
    const calendarIndex = isYearPeriod(period) ? Number(period) : Number(period.slice(-2)) - 1;
    return step !== undefined && calendarIndex % step === 0;
  });
}
