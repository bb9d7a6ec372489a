import { countDaysBetween, createLocalDate, type LocalDate, type ParsedDate } from '@shared/date';
import type { SourceDocument } from '../../pairs/findPairs';
import type { Span } from '../../span';

export interface DateMention extends Span {
  readings: ParsedDate;
  form: 'complete' | 'withoutYear' | 'relative' | 'weekday';
}

export type DateParser = (text: SourceDocument, start: number) => DateMention | undefined;

/** A date without a year that is at most this far ahead is upcoming, not almost a year old. */
const MAX_UPCOMING_DAY_COUNT = 90;

export function createDateMention(
  span: Span,
  date: LocalDate | undefined,
  form: DateMention['form'],
): DateMention | undefined {
  return date ? { ...span, readings: { dayFirst: date, monthFirst: date }, form } : undefined;
}

/** Returns the occurrence of `month` and `day` that a text written on `referenceDate` means. */
export function inferYear(
  month: number,
  day: number,
  referenceDate: LocalDate,
): LocalDate | undefined {
  const year = Number(referenceDate.slice(0, 4));
  return [year + 1, year, year - 1]
    .flatMap((candidateYear) => createLocalDate(candidateYear, month, day) ?? [])
    .find((date) => countDaysBetween(referenceDate, date) <= MAX_UPCOMING_DAY_COUNT);
}
