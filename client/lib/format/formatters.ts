import { toLocalDate, type LocalDate, type YearMonth } from '@shared/date';
import type { Locale } from '@shared/profile';

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', sk: 'sk-SK', cs: 'cs-CZ' };

export interface Formatters {
  /** "28 Jan 2027", "28. 1. 2027" */
  formatDate: (date: LocalDate) => string;
  /** "28 January 2027", "28. januára 2027" */
  formatLongDate: (date: LocalDate) => string;
  /** "28 Jan", "28. 1." */
  formatDayAndMonth: (date: LocalDate) => string;
  /** "Thu", "št" */
  formatWeekday: (date: LocalDate) => string;
  /** "January 2027", "január 2027" (nominative) */
  formatMonth: (month: YearMonth) => string;
  /** "Jan", "jan" */
  formatShortMonth: (month: YearMonth) => string;
  /** "10:42" in the device's time zone, from an ISO timestamp. */
  formatTime: (timestamp: string) => string;
  /** The calendar day of an ISO timestamp in the device's time zone, as `formatDate`. */
  formatTimestampDate: (timestamp: string) => string;
  /** "2,810", "2 810" */
  formatNumber: (value: number) => string;
  /** "72%", "72 %", from 72. */
  formatPercentage: (percentage: number) => string;
  /** "€5.99", "5,99 €", from 599 and an ISO 4217 code. */
  formatPrice: (priceCents: number, currency: string) => string;
  /** "45 min", "2 h", "1 h 10 min" */
  formatDuration: (durationMin: number) => string;
}

function createDateFormatter(
  locale: Locale,
  options: Intl.DateTimeFormatOptions,
): (value: LocalDate | YearMonth) => string {
  // Constructed on first use, because Intl constructors are slow on Hermes.
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (value) => {
    // Date.parse reads a date-only string as UTC; formatting in UTC returns the same day.
    dateFormat ??= new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...options, timeZone: 'UTC' });
    return dateFormat.format(Date.parse(value));
  };
}

function formatTime(timestamp: string): string {
  const instant = new Date(timestamp);
  return `${instant.getHours()}:${String(instant.getMinutes()).padStart(2, '0')}`;
}

export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function createFormatters(locale: Locale): Formatters {
  const month = locale === 'en' ? 'short' : 'numeric';
  const formatDate = createDateFormatter(locale, { day: 'numeric', month, year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(LANGUAGE_TAGS[locale], { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(LANGUAGE_TAGS[locale], { style: 'percent' });
  return {
    formatDate,
    formatLongDate: createDateFormatter(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatDayAndMonth: createDateFormatter(locale, { day: 'numeric', month }),
    formatWeekday: createDateFormatter(locale, { weekday: 'short' }),
    formatMonth: createDateFormatter(locale, { month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormatter(locale, { month: 'short' }),
    formatTime,
    formatTimestampDate: (timestamp) => formatDate(toLocalDate(new Date(timestamp))),
    formatNumber: (value) => numberFormat.format(value),
    formatPercentage: (percentage) => percentFormat.format(percentage / 100),
    formatPrice: (priceCents, currency) =>
      (priceCents / 100).toLocaleString(LANGUAGE_TAGS[locale], { style: 'currency', currency }),
    formatDuration,
  };
}

const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

export function getFormatters(locale: Locale): Formatters {
  return (formattersByLocale[locale] ??= createFormatters(locale));
}
