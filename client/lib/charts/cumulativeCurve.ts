import type { MilestoneDetail } from '@/lib/db';
import { countDaysBetween, type LocalDate } from '@shared/date';
import type { ChartSize } from './chartSize';

/** A forecast extends the time axis by at most this fraction, so that the history stays legible. */
const MAX_FORECAST_EXTENSION = 0.6;

export type CurveInput = Pick<
  MilestoneDetail,
  'curve' | 'count' | 'targetCount' | 'dueDate' | 'forecastDate' | 'status'
>;

export interface Point {
  x: number;
  y: number;
}

export interface CurveLayout {
  /** The date at x = 0. */
  startDate: LocalDate;
  points: Point[];
  /** The last of `points`. */
  currentPoint: Point;
  targetY: number;
  /** Null without a due date, and once the milestone is completed. */
  dueX: number | null;
  /** Where the recent pace reaches the target or leaves the chart. */
  forecastPoint: Point | null;
}

export function calculateCurveLayout(
  { curve, count, targetCount, forecastDate, status, ...input }: CurveInput,
  { width, height }: ChartSize,
): CurveLayout {
  const dueDate = status === 'completed' ? null : input.dueDate;
  const dates = [...curve.map(({ date }) => date), ...(dueDate ? [dueDate] : [])];
  const startDate = dates.reduce((minDate, date) => (date < minDate ? date : minDate));
  const getDayIndex = (date: LocalDate): number => countDaysBetween(startDate, date);

  const currentIndex = Math.max(...curve.map(({ date }) => getDayIndex(date)));
  const forecastIndex = forecastDate ? getDayIndex(forecastDate) : currentIndex;
  const minEndIndex = Math.max(1, ...dates.map(getDayIndex));
  const visibleForecastIndex = Math.min(forecastIndex, minEndIndex * (1 + MAX_FORECAST_EXTENSION));
  const endIndex = Math.max(minEndIndex, visibleForecastIndex);

  function createPoint(dayIndex: number, pointCount: number): Point {
    return {
      x: (dayIndex / endIndex) * width,
      y: (1 - pointCount / Math.max(count, targetCount)) * height,
    };
  }

  function createForecastPoint(): Point {
    const visibleFraction = (visibleForecastIndex - currentIndex) / (forecastIndex - currentIndex);
    return createPoint(visibleForecastIndex, count + (targetCount - count) * visibleFraction);
  }

  return {
    startDate,
    points: curve.map((point) => createPoint(getDayIndex(point.date), point.count)),
    currentPoint: createPoint(currentIndex, count),
    targetY: createPoint(0, targetCount).y,
    dueX: dueDate === null ? null : createPoint(getDayIndex(dueDate), 0).x,
    forecastPoint: forecastIndex > currentIndex ? createForecastPoint() : null,
  };
}

/**
 * Returns the centres of two labels of `labelWidth`, as close to `firstX` and `secondX` as is
 * possible without overlapping each other or leaving `chartWidth`.
 */
export function separateLabels(
  [firstX, secondX]: [number, number],
  labelWidth: number,
  chartWidth: number,
): [number, number] {
  const distance = Math.abs(secondX - firstX);
  const shift = Math.max(0, labelWidth - distance) / 2;
  const maxCenterX = chartWidth - labelWidth / 2;
  const rightX = Math.min(
    maxCenterX,
    Math.max(1.5 * labelWidth, Math.max(firstX, secondX) + shift),
  );
  const leftX = Math.max(labelWidth / 2, Math.min(firstX, secondX, rightX - labelWidth));
  return firstX <= secondX ? [leftX, rightX] : [rightX, leftX];
}
