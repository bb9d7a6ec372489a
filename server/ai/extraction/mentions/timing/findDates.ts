import {
  addDays,
  createLocalDate,
  parseDate,
  parseMonthName,
  parseWeekdayName,
} from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import type { SourceDocument } from '../../pairs/findPairs';
import { findIndexBefore, scanSpans, skipForward, skipKey, type Span } from '../../span';
import { hasKey, hasType, isRomanOrdinal, joinTokens, type Token } from '../../token';
import type { NormalizedText } from '../../types';
import { hasSpelling, isTimeUnit } from '../../wordClasses';
import { createDateMention, inferYear, type DateMention, type DateParser } from './dateMention';
import { RELATIVE_DATE_PARSERS } from './relativeDates';

export const YEAR = /^(?:19|20)\d\d$/;
const MAX_DATE_LENGTH = 5;
const MAX_TABLE_LENGTH = 60;
/** Excludes an abbreviation that is also a word: the Czech "pro". */
function getMonthNumber(token: Token | undefined): number | null {
  return token && !hasType(token, 'reason', 'operator') ? parseMonthName(token.key) : null;
}

function isWeekdayName(token: Token | undefined): boolean {
  // An abbreviated name may be another word: "po" is "after", and "CT" is not "čt".
  const isOtherWord =
    hasType(token, 'offset', 'preposition', 'stopWord', 'negation') ||
    hasSpelling(token, 'imaging');
  return !isOtherWord && parseWeekdayName(token?.key ?? '') !== null;
}

function precedesTime(tokens: Token[], index: number): boolean {
  return /^(?:\d\d?[:.]|[0-2]\d)[0-5]\d$/.test(tokens[index + 1]?.key ?? '');
}

const parseCompleteDate: DateParser = ({ tokens, kind }, start) => {
  const first = tokens[start];
  if (!/^\d/.test(first?.key ?? '') && getMonthNumber(first) === null) return undefined;
  const hasMonthWord = tokens
    .slice(start, start + 3)
    .some((token) => getMonthNumber(token) ?? isRomanOrdinal(token));
  const maxLength = hasMonthWord ? MAX_DATE_LENGTH : 1;
  for (let end = start + 1; end <= start + maxLength; end++) {
    const last = tokens[end - 1];
    if (
      !last ||
      (end > start + 1 && last.startsCell && (!last.startsLine || first?.key.includes('/')))
    )
      break;
    const isShortYear = kind === 'scan' && /^\d\d$/.test(last.key) && !isTimeUnit(tokens[end]);
    const canEnd =
      end === start + 1 ? /\d[./-]\d+[./-]\d/.test(last.key) : isShortYear || YEAR.test(last.key);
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
  const yearIndex = skipKey(tokens, span.end, ',');
  const [first = 0, second = 0] = tokens.slice(yearIndex, yearIndex + 2).map(({ value }) => value);
  const isSplit = first === 20 && second >= 10 && !isTimeUnit(tokens[yearIndex + 2]);
  const year = isSplit ? first * 100 + second : first;
  if (year < 1900 || year > 2099)
    return createDateMention(span, inferYear(month, day, referenceDate), 'withoutYear');
  const date = createLocalDate(year, month, day) ?? undefined;
  return createDateMention(
    { start: span.start, end: yearIndex + (isSplit ? 2 : 1) },
    date,
    'complete',
  );
}

/** "13.10." */
const parseCompactDayAndMonth: DateParser = (text, start) => {
  const [, day, month] = /^(\d\d?)\.(\d\d?)\.$/.exec(text.tokens[start]?.text ?? '') ?? [];
  const previous = text.tokens[start - 1];
  const followsTimeCue = hasType(previous, 'at', 'until', 'end') || previous?.key === '-';
  const isClockTime = month?.length === 2 && followsTimeCue && !precedesTime(text.tokens, start);
  if (!day || isClockTime || text.language === 'en') return undefined;
  return createDayAndMonth(text, { start, end: start + 1 }, Number(month), Number(day));
};

function startsDateField({ labelsByIndex }: SourceDocument, index: number): boolean {
  const value = labelsByIndex.get(index);
  return value?.start === index && hasType(value.label, 'date') && !hasType(value.label, 'time');
}

/** Returns whether a date label stands before the number at `index`, or heads the first column above it. */
function isUnderDateLabel(text: SourceDocument, index: number): boolean {
  const { startsLine, key = '' } = text.tokens[index] ?? {};
  if (!/^\d/.test(key)) return false;
  const isFirstCell = (token: Token, cellIndex: number): boolean =>
    token.startsLine && token.key.length === key.length && startsDateField(text, cellIndex);
  const start = Math.max(0, index - (startsLine ? MAX_TABLE_LENGTH : 0));
  return (
    startsDateField(text, index) ||
    text.tokens.slice(start, index).some((token, offset) => isFirstCell(token, start + offset))
  );
}

/** Returns whether the number at `index` follows a word for a date, or starts the timestamp of a log line. */
function hasDateCue(tokens: Token[], index: number): boolean {
  const cue = tokens[findIndexBefore(tokens, index, ':')];
  const startsTimestamp = tokens[index]?.startsLine && precedesTime(tokens, index);
  return (
    startsTimestamp ||
    hasType(cue, 'date', 'today', 'yesterday') ||
    hasCue(cue, 'datePreposition') ||
    isWeekdayName(cue)
  );
}

/** "23 2 2026", and under a label "230226". */
const parseBoxedDate: DateParser = (text, start) => {
  const end = skipForward(
    text.tokens,
    start,
    3,
    ({ key, startsCell }, index) => /^\d+$/.test(key) && (index === start || !startsCell),
  );
  const digits = joinTokens(text.tokens.slice(start, end));
  if (!/^\d\d? \d\d? 20\d\d$|^20\d\d \d\d \d\d$/.test(digits) && !isUnderDateLabel(text, start))
    return undefined;
  const readings = parseDate(digits.replace(/^(\d\d)(\d\d)(\d\d|20\d\d)$/, '$1 $2 $3'));
  return readings ? { start, end, readings, form: 'complete' } : undefined;
};

/** "On 24/03". Without a cue it may be a size or a period: "3/0 Vicryl", "2/7 of pain". */
const parseSlashedDayAndMonth: DateParser = (text, start) => {
  const { tokens, referenceDate } = text;
  const [, first, separator, second] =
    /^(\d\d?)([./])(\d\d?)$/.exec(tokens[start]?.key ?? '') ?? [];
  if (
    !first ||
    !(isUnderDateLabel(text, start) || (separator === '/' && hasDateCue(tokens, start)))
  )
    return undefined;
  const dayFirst = inferYear(Number(second), Number(first), referenceDate) ?? null;
  const monthFirst = inferYear(Number(first), Number(second), referenceDate) ?? null;
  if (!dayFirst && !monthFirst) return undefined;
  return { start, end: start + 1, readings: { dayFirst, monthFirst }, form: 'withoutYear' };
};

/** "12 May", "the twenty-first of July", "26. 10.", "dvacátého druhého pátý". */
const parseDayThenMonth: DateParser = (text, start) => {
  const { tokens, language } = text;
  const day = tokens[start];
  if (day?.value === undefined) return undefined;
  const monthIndex = skipForward(
    tokens,
    start + 1,
    2,
    (token) => token.key === '-' || hasCue(token, 'genitiveMarker', 'definiteArticle'),
  );
  const monthToken = tokens[monthIndex];
  const isOrdinalMonth =
    monthToken?.isOrdinal || (language !== 'en' && tokens[monthIndex + 1]?.key === '.');
  const isRank = (monthToken?.value ?? 0) <= 2 && hasType(tokens[monthIndex + 1], 'assistant');
  // "2. Second-degree tear" is an item of a list.
  const isListItem = text.kind === 'scan' && !/^\d/.test(monthToken?.key ?? '');
  const isRange = tokens[start + 1]?.key === '-';
  const isNumericMonth = day.isOrdinal && isOrdinalMonth && !isRank && !isListItem && !isRange;
  const month = getMonthNumber(monthToken) ?? (isNumericMonth ? monthToken?.value : undefined);
  return month
    ? createDayAndMonth(text, { start, end: monthIndex + 1 }, month, day.value)
    : undefined;
};

/** "September 17th", "March the third". */
const parseMonthThenDay: DateParser = (text, start) => {
  const { tokens, language } = text;
  const month = language === 'en' ? getMonthNumber(tokens[start]) : null;
  const dayIndex = hasCue(tokens[start + 1], 'definiteArticle') ? start + 2 : start + 1;
  const day = tokens[dayIndex]?.value;
  if (!month || !day || isTimeUnit(tokens[dayIndex + 1])) return undefined;
  return createDayAndMonth(text, { start, end: dayIndex + 1 }, month, day);
};

/** A night belongs to its first day: "16./17.3.2026", "zo 16. na 17.3.2026". */
const parseNight: DateParser = (text, start) => {
  const linkIndex = skipKey(text.tokens, start + 1, '.');
  const [day, link] = [text.tokens[start], text.tokens[linkIndex]];
  if (!day?.value || !(hasKey(link, '/', '-') || hasType(link, 'towardHour'))) return undefined;
  const nextDay = parseCompleteDate(text, linkIndex + 1);
  const date = nextDay?.readings.dayFirst && addDays(nextDay.readings.dayFirst, -1);
  return date && Number(date.slice(8)) === day.value
    ? createDateMention({ start, end: nextDay.end }, date, 'complete')
    : undefined;
};

const PARSERS = [
  parseNight,
  parseCompleteDate,
  parseBoxedDate,
  parseCompactDayAndMonth,
  parseSlashedDayAndMonth,
  parseDayThenMonth,
  parseMonthThenDay,
  ...RELATIVE_DATE_PARSERS,
];

const parseBareDate: DateParser = (text, start) =>
  PARSERS.reduce<DateMention | undefined>((date, parse) => date ?? parse(text, start), undefined);

/** "Sat 17.10.2026", "Tuesday, 12 May", "Saturday 13th". */
const parseDateAfterWeekday: DateParser = (text, start) => {
  const { tokens, kind } = text;
  const isNamedDay = kind === 'scan' && hasType(tokens[start], 'today', 'yesterday');
  if (!isNamedDay && !isWeekdayName(tokens[start])) return undefined;
  const dateIndex = skipForward(
    tokens,
    start + 1,
    2,
    (token) => token.key === ',' || hasType(token, 'article'),
  );
  const date = tokens[dateIndex]?.startsBlock ? undefined : parseBareDate(text, dateIndex);
  return date && date.form !== 'weekday' ? { ...date, start } : undefined;
};

/** Includes the weekday on either side of the date: "05/18/2026 MON". */
export const parseDateAt: DateParser = (text, start) => {
  const date = parseDateAfterWeekday(text, start) ?? parseBareDate(text, start);
  const next = date?.form === 'complete' ? text.tokens[date.end] : undefined;
  return date && isWeekdayName(next) && !next?.startsCell ? { ...date, end: date.end + 1 } : date;
};

export function findDates(text: SourceDocument): DateMention[] {
  return scanSpans(text.tokens, (start) => parseDateAt(text, start));
}
