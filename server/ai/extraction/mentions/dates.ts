import { createLocalDate, parseDate, parseMonthName, parseWeekdayName } from '@shared/date';
import {
  hasType,
  isUnknownWord,
  joinTokens,
  scanSpans,
  skipForward,
  type Span,
  type Token,
} from '../token';
import type { NormalizedText } from '../types';
import { createMention, inferYear, type DateMention, type DateParser } from './dateMention';
import { RELATIVE_DATE_PARSERS } from './relativeDates';

const MAX_DATE_LENGTH = 5;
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

/** "On 24/03". Without the cue it may be a size or a period: "3/0 Vicryl", "2/7 of pain". */
const parseSlashedDayAndMonth: DateParser = ({ tokens, referenceDate }, start) => {
  const [, first, second] = /^(\d\d?)\/(\d\d?)$/.exec(tokens[start]?.key ?? '') ?? [];
  const cue = tokens[start - (tokens[start - 1]?.key === ':' ? 2 : 1)];
  if (!first || !(cue?.key === 'on' || hasType(cue, 'date'))) return undefined;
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

const PARSERS = [
  parseCompleteDate,
  parseCompactDayAndMonth,
  parseSlashedDayAndMonth,
  parseDayThenMonth,
  parseMonthThenDay,
  ...RELATIVE_DATE_PARSERS,
];

function parseDateAt(text: NormalizedText, start: number): DateMention | undefined {
  return PARSERS.reduce<DateMention | undefined>(
    (mention, parse) => mention ?? parse(text, start),
    undefined,
  );
}

/** "Sat 17.10.2026", "Tuesday, 12 May". */
const parseDateAfterWeekday: DateParser = (text, start) => {
  const { tokens } = text;
  const isWeekday =
    isUnknownWord(tokens[start]) && parseWeekdayName(tokens[start]?.key ?? '') !== null;
  if (!isWeekday && !(text.kind === 'scan' && hasType(tokens[start], 'today', 'yesterday')))
    return undefined;
  const mention = parseDateAt(
    text,
    skipForward(tokens, start + 1, 2, ({ key }) => key === ',' || key === 'the'),
  );
  return mention && mention.form !== 'weekday' && !tokens[mention.start]?.startsBlock
    ? { ...mention, start }
    : undefined;
};

export function findDates(text: NormalizedText): DateMention[] {
  return scanSpans(
    text.tokens,
    (start) => parseDateAfterWeekday(text, start) ?? parseDateAt(text, start),
  );
}
