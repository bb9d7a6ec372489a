import {
  addDays,
  countDaysBetween,
  createLocalDate,
  getWeekdayIndex,
  parseDate,
  parseMonthName,
  parseWeekdayName,
  type LocalDate,
  type ParsedDate,
} from '@shared/date';
import { hasType, joinTokens, scanSpans, skipForward, type Span, type Token } from '../token';
import type { NormalizedText } from '../types';

export interface DateMention extends Span {
  readings: ParsedDate;
  form: 'complete' | 'withoutYear' | 'relative' | 'weekday';
}

type DateParser = (text: NormalizedText, start: number) => DateMention | undefined;

const MAX_DATE_LENGTH = 5;
const MIN_WEEKDAY_NAME_LENGTH = 5;
/** A date without a year that is at most this far ahead is upcoming, not almost a year old. */
const MAX_UPCOMING_DAY_COUNT = 90;
const RELATIVE_DAYS = ['today', 'yesterday', 'dayBeforeYesterday'] as const;
const HOLIDAYS = [
  ['christmasEve', 12, 24],
  ['christmasDay', 12, 25],
  ['boxingDay', 12, 26],
  ['newYearsEve', 12, 31],
  ['newYearsDay', 1, 1],
] as const;

function createMention(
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

/** Excludes an abbreviation that is also a word: the Czech "pro". */
function getMonthNumber(token: Token | undefined): number | null {
  return token && !hasType(token, 'reason', 'operator') ? parseMonthName(token.key) : null;
}

function isUnit(token: Token | undefined): boolean {
  return hasType(token, 'minuteUnit', 'hourUnit');
}

const parseCompleteDate: DateParser = ({ tokens, kind }, start) => {
  const first = tokens[start];
  if (!/^\d/.test(first?.key ?? '') && getMonthNumber(first) === null) return undefined;
  const hasMonthWord = tokens
    .slice(start, start + 3)
    .some((token) => getMonthNumber(token) ?? /^[IVX]+\.$/.test(token.text));
  const maxLength = hasMonthWord ? MAX_DATE_LENGTH : 1;
  for (let end = start + 1; end <= start + maxLength; end++) {
    const last = tokens[end - 1];
    if (!last || (end > start + 1 && last.startsCell && !last.startsLine)) break;
    const isShortYear = kind === 'scan' && /^\d\d$/.test(last.key) && !isUnit(tokens[end]);
    const canEnd =
      end === start + 1
        ? /\d[./-]\d+[./-]\d/.test(last.key)
        : isShortYear || /^(?:19|20)\d\d$/.test(last.key);
    const readings = canEnd && parseDate(joinTokens(tokens.slice(start, end)));
    if (readings) return { start, end, readings, form: 'complete' };
  }
  return undefined;
};

/** Includes a following year: "2026", "two thousand twenty-six", "twenty twenty-six". */
function createDayAndMonth(
  { tokens, referenceDate }: NormalizedText,
  span: Span,
  month: number,
  day: number,
): DateMention | undefined {
  const yearIndex = skipForward(tokens, span.end, 1, ({ key }) => key === ',');
  const [first = 0, second = 0] = tokens.slice(yearIndex, yearIndex + 2).map(({ value }) => value);
  const isSplit = first === 20 && second >= 10 && !isUnit(tokens[yearIndex + 2]);
  const year = isSplit ? first * 100 + second : first;
  if (year < 1900 || year > 2099)
    return createMention(span, inferYear(month, day, referenceDate), 'withoutYear');
  const date = createLocalDate(year, month, day) ?? undefined;
  return createMention({ start: span.start, end: yearIndex + (isSplit ? 2 : 1) }, date, 'complete');
}

/** "13.10." */
const parseCompactDayAndMonth: DateParser = (text, start) => {
  const [, day, month] = /^(\d\d?)\.(\d\d?)\.$/.exec(text.tokens[start]?.text ?? '') ?? [];
  const previous = text.tokens[start - 1];
  const isClockTime =
    month?.length === 2 && (hasType(previous, 'at', 'until', 'end') || previous?.key === '-');
  if (!day || isClockTime || text.language === 'en') return undefined;
  return createDayAndMonth(text, { start, end: start + 1 }, Number(month), Number(day));
};

/** "12 May", "the twenty-first of July", "26. 10.", "dvacátého druhého pátý". */
const parseDayThenMonth: DateParser = (text, start) => {
  const { tokens, language } = text;
  const day = tokens[start];
  if (day?.value === undefined) return undefined;
  const monthIndex = skipForward(tokens, start + 1, 2, ({ key }) => key === 'of' || key === 'the');
  const monthToken = tokens[monthIndex];
  const isOrdinalMonth =
    monthToken?.isOrdinal || (language !== 'en' && tokens[monthIndex + 1]?.key === '.');
  const isRank = (monthToken?.value ?? 0) <= 2 && hasType(tokens[monthIndex + 1], 'assistant');
  const isNumericMonth = day.isOrdinal && isOrdinalMonth && !isRank;
  const month = getMonthNumber(monthToken) ?? (isNumericMonth ? monthToken?.value : undefined);
  return month
    ? createDayAndMonth(text, { start, end: monthIndex + 1 }, month, day.value)
    : undefined;
};

/** "September 17th", "March the third". */
const parseMonthThenDay: DateParser = (text, start) => {
  const { tokens, language } = text;
  const month = language === 'en' ? getMonthNumber(tokens[start]) : null;
  const dayIndex = tokens[start + 1]?.key === 'the' ? start + 2 : start + 1;
  const day = tokens[dayIndex]?.value;
  if (!month || !day || isUnit(tokens[dayIndex + 1])) return undefined;
  return createDayAndMonth(text, { start, end: dayIndex + 1 }, month, day);
};

/** "on the 14th", "pätnásteho": the latest such day. */
const parseDayOfMonth: DateParser = ({ tokens, kind, referenceDate }, start) => {
  const [day, next] = [tokens[start], tokens[start + 1]];
  if (kind !== 'voice' || !day?.isOrdinal) return undefined;
  const isDayForm =
    day.key.endsWith('ho') || (tokens[start - 2]?.key === 'on' && tokens[start - 1]?.key === 'the');
  const endsPhrase =
    next?.kind !== 'word' || hasType(next, 'firstPerson', 'narrative', 'beforeNoon', 'afterNoon');
  if (!isDayForm || !endsPhrase) return undefined;
  const daysAgo = Number(referenceDate.slice(8)) - (day.value ?? 0);
  const month =
    daysAgo >= 0 ? referenceDate : addDays(referenceDate, -Number(referenceDate.slice(8)));
  const date = createLocalDate(
    Number(month.slice(0, 4)),
    Number(month.slice(5, 7)),
    day.value ?? 0,
  );
  return createMention({ start, end: start + 1 }, date ?? undefined, 'relative');
};

/** "two days ago", "pred tromi dňami", "před týdnem". */
const parseElapsedDays: DateParser = ({ tokens, referenceDate }, start) => {
  const countIndex = hasType(tokens[start], 'ago') ? start + 1 : start;
  const count = tokens[countIndex]?.value;
  const unitIndex = count === undefined ? countIndex : countIndex + 1;
  if (!hasType(tokens[unitIndex], 'dayUnit', 'weekUnit') || (count ?? 1) > 366) return undefined;
  if (countIndex === start && !hasType(tokens[unitIndex + 1], 'ago')) return undefined;
  const dayCount = (count ?? 1) * (hasType(tokens[unitIndex], 'weekUnit') ? 7 : 1);
  const isVague = count === undefined && /(?:s|mi|ny)$/.test(tokens[unitIndex]?.key ?? '');
  const end = unitIndex + (countIndex === start ? 2 : 1);
  return isVague
    ? undefined
    : createMention({ start, end }, addDays(referenceDate, -dayCount), 'relative');
};

const parseNamedDay: DateParser = ({ tokens, referenceDate }, start) => {
  const span = { start, end: start + 1 };
  const daysAgo = RELATIVE_DAYS.findIndex((type) => hasType(tokens[start], type));
  if (daysAgo !== -1) return createMention(span, addDays(referenceDate, -daysAgo), 'relative');
  const holiday = HOLIDAYS.find(([type]) => hasType(tokens[start], type));
  return (
    holiday && createMention(span, inferYear(holiday[1], holiday[2], referenceDate), 'relative')
  );
};

/** "on Monday" is the latest Monday, "last Monday" the latest before today. */
const parseWeekday: DateParser = ({ tokens, referenceDate }, start) => {
  const key = tokens[start]?.key ?? '';
  const weekday =
    key.length >= MIN_WEEKDAY_NAME_LENGTH ? parseWeekdayName(key.replace(/ys$/, 'y')) : null;
  if (weekday === null) return undefined;
  const offset = getWeekdayIndex(referenceDate) - weekday;
  const isInPreviousWeek = tokens
    .slice(Math.max(0, start - 4), start + 4)
    .some(
      (token, index, nearby) =>
        hasType(token, 'previous') && hasType(nearby[index + 1], 'weekUnit'),
    );
  const isPrevious = hasType(tokens[start - 1], 'previous');
  const daysAgo =
    isInPreviousWeek || offset < 0 || (offset === 0 && isPrevious) ? offset + 7 : offset;
  const span = { start: isPrevious ? start - 1 : start, end: start + 1 };
  return createMention(span, addDays(referenceDate, -daysAgo), 'weekday');
};

const PARSERS = [
  parseCompleteDate,
  parseCompactDayAndMonth,
  parseDayThenMonth,
  parseMonthThenDay,
  parseDayOfMonth,
  parseElapsedDays,
  parseNamedDay,
  parseWeekday,
];

export function findDates(text: NormalizedText): DateMention[] {
  return scanSpans(text.tokens, (start) =>
    PARSERS.reduce<DateMention | undefined>(
      (mention, parse) => mention ?? parse(text, start),
      undefined,
    ),
  );
}
