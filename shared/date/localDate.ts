import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY_MS } from './timeUnits';

// Calendar arithmetic uses dayjs's UTC mode because it has no daylight saving. A LocalDate is
// never converted between time zones.
dayjs.extend(utc);

/** A calendar day as `YYYY-MM-DD`, without a time zone. Sorts and compares as a string. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day of `instant` in the time zone of this process. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

/** Returns the calendar day of `instant` at UTC+14, the latest day that exists anywhere. */
export function getLatestDateOnEarth(instant: Date): LocalDate {
  return dayjs.utc(instant).add(14, 'hour').format(DATE_FORMAT);
}

/** Returns noon of `date` in the time zone of this process, for date pickers. */
export function toLocalNoon(date: LocalDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the signed number of days from `startDate` to `endDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  // A date-only string parses as midnight UTC.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns the signed, fractional number of calendar months from `startDate` to `endDate`. */
export function countMonthsBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'month', true);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (dayjs.utc(date).day() + 6) % 7;
}

export function toYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function addMonths(month: YearMonth, monthCount: number): YearMonth {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function getLastDayOfMonth(month: YearMonth): LocalDate {
  return dayjs.utc(`${month}-01`).endOf('month').format(DATE_FORMAT);
}
