import { parseClockTime } from '@shared/date';
import { hasCue } from '../../lexicon/cues';
import { scanSpans, skipBackward, skipForward, sliceSpan, type Span } from '../../span';
import { hasType, isOrdinalWord, type Token } from '../../token';
import type { ReservedIndexes } from '../../types';
import { isTimeUnit } from '../../wordClasses';

export interface TimeMention extends Span {
  /** Minutes since midnight. */
  minutes: number;
  /** Nothing says whether the time is before or after noon. */
  isTwelveHour: boolean;
}

interface ClockReading {
  minutes: number;
  end: number;
  /** The tokens cannot be anything but a time, whatever surrounds them. */
  isExplicit: boolean;
}

export const MINUTES_PER_HALF_DAY = 12 * 60;
export const MINUTES_PER_DAY = 24 * 60;
const MIN_LETTERED_HOUR = 7;

function getHour(token: Token | undefined): number | undefined {
  if (hasType(token, 'noon')) return 12;
  if (hasType(token, 'midnight')) return 24;
  const hour = token?.value;
  return hour !== undefined && Number.isInteger(hour) && hour <= 24 ? hour : undefined;
}

/** "08:35", "8.35", "0835", and "8,35", which may be a decimal number. */
function parseDigits(tokens: Token[], start: number): ClockReading | undefined {
  const key = tokens[start]?.key ?? '';
  const minutes = /^(?:\d\d?[:.,]\d\d(?::\d\d)?|\d{4})$/.test(key)
    ? parseClockTime(key.replace(',', ':'))
    : null;
  return minutes === null ? undefined : { minutes, end: start + 1, isExplicit: !key.includes(',') };
}

/** "13h20". With fewer hours than `MIN_LETTERED_HOUR` it is a duration. */
function parseLetteredTime(tokens: Token[], start: number): ClockReading | undefined {
  const hour = getHour(tokens[start]) ?? 0;
  const [unit, minute] = tokens.slice(start + 1, start + 3);
  const hasMinute =
    /^[0-5]\d$/.test(minute?.key ?? '') && !hasType(tokens[start + 3], 'minuteUnit');
  if (hour < MIN_LETTERED_HOUR || unit?.key !== 'h' || !hasMinute) return undefined;
  return { minutes: hour * 60 + Number(minute?.key), end: start + 3, isExplicit: true };
}

/** "half past eight", "ten to four", "štvrť na jedenásť", "čtyřicet minut po půlnoci". */
function parseOffsetFromHour(tokens: Token[], start: number): ClockReading | undefined {
  const amount = tokens[start]?.value;
  if (amount === undefined || amount >= 60) return undefined;
  const linkIndex = hasType(tokens[start + 1], 'minuteUnit') ? start + 2 : start + 1;
  const [link, hour] = [tokens[linkIndex], getHour(tokens[linkIndex + 1])];
  if (hour === undefined || hasType(tokens[linkIndex + 2], 'minuteUnit')) return undefined;
  const offset = amount < 1 ? amount * 60 : amount;
  const reading = { end: linkIndex + 2, isExplicit: true };
  if (hasType(link, 'pastHour')) return { ...reading, minutes: hour * 60 + offset };
  if (hasType(link, 'towardHour') && amount < 1)
    return { ...reading, minutes: (hour - 1) * 60 + offset };
  // "from ten to eleven" is a range, unless its end follows.
  const isRange =
    amount >= 1 &&
    amount <= 12 &&
    !hasType(tokens[start - 1], 'at', 'until', 'start', 'end') &&
    !hasType(tokens[reading.end], 'until');
  const isBeforeHour = hasType(link, 'beforeHour') && offset % 5 === 0 && !isRange;
  return isBeforeHour ? { ...reading, minutes: hour * 60 - offset } : undefined;
}

/** "pol deviatej" is 8:30, and so is the British "half eight". */
function parseHalfHour(tokens: Token[], start: number): ClockReading | undefined {
  const hour = tokens[start]?.value === 0.5 ? getHour(tokens[start + 1]) : undefined;
  if (hour === undefined) return undefined;
  return {
    minutes: hour * 60 + (hasCue(tokens[start], 'halfPast') ? 30 : -30),
    end: start + 2,
    isExplicit: true,
  };
}

/** "eight", "nine oh five", "dvacet tři patnáct". */
function parseHourAndMinute(tokens: Token[], start: number): ClockReading | undefined {
  const hour = getHour(tokens[start]);
  if (hour === undefined) return undefined;
  const minuteIndex = skipForward(tokens, start + 1, 2, (token) => token.value === 0);
  const { value: minute = 0, startsCell } = tokens[minuteIndex] ?? {};
  const hasMinute =
    Number.isInteger(minute) &&
    minute > 0 &&
    minute < 60 &&
    !isOrdinalWord(tokens[minuteIndex]) &&
    !startsCell;
  return {
    minutes: hour * 60 + (hasMinute ? minute : 0),
    end: minuteIndex + (hasMinute ? 1 : 0),
    isExplicit: false,
  };
}

function isMeridiem(token: Token | undefined): boolean {
  return hasType(token, 'beforeNoon', 'afterNoon', 'clockSuffix');
}

/** "14,10 - 15,15" */
function isCommaRange(tokens: Token[], start: number): boolean {
  const keys = sliceSpan(tokens, { start, end: start + 3 }).map(({ key }) => key);
  return /^\d\d?,\d\d-\d\d?,\d\d$/.test(keys.join(''));
}

/** Returns whether the words around a bare number make it a time. */
function hasClockContext(tokens: Token[], { start, end }: Span): boolean {
  const [previous, next] = [tokens[start - 1], tokens[end]];
  if (isMeridiem(next)) return true;
  if (hasType(next, 'minuteUnit', 'dayUnit', 'weekUnit', 'assistant')) return false;
  // "puncture to closure 1 hour 34 minutes" is a duration.
  if (hasType(tokens[end + 2], 'minuteUnit') && hasType(next, 'hourUnit'))
    return hasType(previous, 'at');
  if (hasType(previous, 'at', 'from', 'until', 'start', 'end')) return true;
  if (isCommaRange(tokens, start) || isCommaRange(tokens, start - 2)) return true;
  if (hasType(next, 'until'))
    return tokens[end + 1]?.kind === 'number' && !isTimeUnit(tokens[end + 2]);
  // "between nine and ten"
  const rangeStart = skipBackward(
    tokens,
    start - 1,
    3,
    (token) => token.kind === 'number' || isMeridiem(token),
  );
  return hasType(previous, 'conjunction') && hasType(tokens[rangeStart - 1], 'from');
}

function parseTime(tokens: Token[], start: number): TimeMention | undefined {
  const reading =
    parseDigits(tokens, start) ??
    parseLetteredTime(tokens, start) ??
    parseOffsetFromHour(tokens, start) ??
    parseHalfHour(tokens, start) ??
    parseHourAndMinute(tokens, start);
  if (!reading || (!reading.isExplicit && !hasClockContext(tokens, { start, end: reading.end })))
    return undefined;
  const end = skipForward(
    tokens,
    reading.end,
    2,
    (token) => !token.startsCell && (isMeridiem(token) || hasType(token, 'hourUnit')),
  );
  const meridiem = tokens
    .slice(reading.end, end)
    .find((token) => hasType(token, 'beforeNoon', 'afterNoon'));
  const isBeforeOnePm = reading.minutes < MINUTES_PER_HALF_DAY + 60;
  if (!meridiem || !isBeforeOnePm) {
    const isTwelveHour = isBeforeOnePm && !tokens[start]?.key.startsWith('0');
    return { start, end, minutes: reading.minutes, isTwelveHour };
  }
  const halfDayStart = hasType(meridiem, 'afterNoon') ? MINUTES_PER_HALF_DAY : 0;
  return {
    start,
    end,
    minutes: halfDayStart + (reading.minutes % MINUTES_PER_HALF_DAY),
    isTwelveHour: false,
  };
}

/** Returns the clock times that start outside `reservedIndexes`. */
export function findTimes(tokens: Token[], reservedIndexes: ReservedIndexes): TimeMention[] {
  return scanSpans(tokens, (start) =>
    reservedIndexes.has(start) ? undefined : parseTime(tokens, start),
  );
}
