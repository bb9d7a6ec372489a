import { parseMonthName } from '@shared/date';
import { normalizeText, repairDigits } from '@shared/text';
import { FUTURE_DATE_CUES } from '../vocabulary/numbers';
import { continuesNumber } from './digits';
import {
  hasDigit,
  isNumber,
  isUnredacted,
  joinTokens,
  matchTokens,
  readCell,
  readTokens,
  takeTokens,
  type Token,
} from './tokens';
import { memoizeByText } from './vocabulary';

/** A two-digit year below this is in the 2000s. A constant keeps redaction free of the clock. */
const CENTURY_PIVOT = 36;

/** Applies when the only date in a text is the date of birth. */
const MIN_DOCUMENT_YEAR = 2010;

const MAX_TABLE_ROW_COUNT = 8;
const COMPACT_DATE = /^[\dOl]{1,2}([a-z][a-z0][a-z])(\w{2,4})$/i;
const DAY_OR_MONTH = /^(?![sbzo]$)([0-3OlIZ]?[\dOlISBZ](st|nd|rd|th)?|[IVX]{1,4})$/i;
const DAY = '([0-2]?\\d|3[01])';
const HOUR_AND_MINUTE = '(?!202)([01]\\d|2[0-3])[0-5]\\d';
const DATE_OR_TIME = new RegExp(
  `^(${DAY}[./-] ?${DAY}[./-] ?202\\d|${DAY}[./]${DAY}[./]2\\d|${DAY}-(?!\\d{3})\\w{3}-202\\d|[0-2]?\\d:[0-5]\\d|${HOUR_AND_MINUTE}/${HOUR_AND_MINUTE})\\b`,
  'i',
);
const DATE_SEPARATOR = /^(?! {3})[\s.,/-]{1,3}$/;

export interface DateMatch {
  tokens: Token[];
  year: number;
}

export const isMonthName = memoizeByText(
  ({ text }) => parseMonthName(normalizeText(text)) !== null,
);

function isDayOrMonth(token: Token): boolean {
  return DAY_OR_MONTH.test(token.text) || isMonthName(token);
}

export function isFourDigitYear({ text }: Token): boolean {
  return /^(19|20)\d\d$/.test(text);
}

function parseYear(text: string): number | undefined {
  const digits = repairDigits(text);
  if (!/^(19|20)?\d\d$/.test(digits)) return undefined;
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Tells `641108/1925 2.9.`, `L4/5, 40`, `9.18-10.00` and `1 03.03.2026` from one date. */
function hasMismatchedSeparators(middle: Token, last: Token, isYearFirst: boolean): boolean {
  const [firstSeparator, secondSeparator] = [middle.gap.trim(), last.gap.trim()];
  if (firstSeparator === '') {
    return isYearFirst || (last.gap === '.' && last.next?.gap === '.' && hasDigit(last.next));
  }
  if (/^([.,]-|-[.,])$/.test(middle.gap + secondSeparator)) return last.text.length < 4;
  return /[/-]/.test(firstSeparator) && /^,?\s+$/.test(last.gap) && last.text.length === 2;
}

/** Reads `22NOV95`. */
function readCompactDate(token: Token): DateMatch | undefined {
  const [, month = '', yearText = ''] = COMPACT_DATE.exec(token.text) ?? [];
  const year =
    month && parseMonthName(month.replace('0', 'o').toLowerCase()) && parseYear(yearText);
  return year ? { tokens: [token], year } : undefined;
}

/** Reads anything shaped like a date. It need not exist: a misread date still identifies. */
export function readDate(first: Token): DateMatch | undefined {
  if (!hasDigit(first) && !(first.next && hasDigit(first.next))) return undefined;
  if (first.identifier || first.previous?.key.startsWith('apgar')) return undefined;
  const isYearFirst = first.type === 'number' && first.text.length === 4 && !isDayOrMonth(first);
  if (!isYearFirst && !isDayOrMonth(first)) return readCompactDate(first);
  const tokens = takeTokens(
    first,
    first.next?.key === 'of' ? 4 : 3,
    (token, index) => isUnredacted(token) && (index === 0 || DATE_SEPARATOR.test(token.gap)),
  );
  const [, middle, last] = tokens.filter(({ key }) => key !== 'of');
  if (!middle || !last || !isDayOrMonth(middle)) return undefined;
  if (hasMismatchedSeparators(middle, last, isYearFirst)) return undefined;
  const year = parseYear((isYearFirst ? first : last).text);
  return year && (!isYearFirst || isDayOrMonth(last)) ? { tokens, year } : undefined;
}

/** Tells a date from three numbers in a row, by its four-digit year or its uniform separators. */
export function isWellFormedDate({ tokens, year }: DateMatch): boolean {
  const separator = tokens[1]?.gap.trim();
  return (
    tokens.some(({ text }) => repairDigits(text) === String(year)) ||
    tokens.slice(1).every(({ gap }) => gap === separator)
  );
}

function isFutureDate(first: Token): boolean {
  const precedingWords = takeTokens(
    first.previous,
    3,
    ({ next }) => !next?.isLineStart,
    'previous',
  );
  const headings = readTokens(first.above, MAX_TABLE_ROW_COUNT, 'above');
  return [...precedingWords, ...(first.isLineStart ? [] : headings)].some(
    FUTURE_DATE_CUES.hasPhraseStartingAt,
  );
}

/** Returns the year of the newest plausible date, apart from follow-ups and expiry dates. */
export function estimateDocumentYear(tokens: Token[]): number {
  return tokens.reduce((latestYear, token) => {
    const date = readDate(token);
    const isNewer = date && date.year > latestYear && date.year < 2000 + CENTURY_PIVOT;
    return isNewer && isWellFormedDate(date) && !isFutureDate(token) ? date.year : latestYear;
  }, MIN_DOCUMENT_YEAR);
}

export function findDateTokens(tokens: Token[]): Set<Token> {
  return new Set(tokens.flatMap((token) => readDate(token)?.tokens ?? []));
}

export function isMonthOfDate(token: Token): boolean {
  return isMonthName(token) && [token, token.previous].some((first) => first && readDate(first));
}

/** Sets `Token.isTemporal`. */
export function protectDatesAndTimes(tokens: Token[]): void {
  for (const token of tokens) {
    if (!isNumber(token) || (continuesNumber(token) && !token.previous?.isTemporal)) continue;
    const parts = readCell(token, 3);
    for (const part of matchTokens(parts, DATE_OR_TIME, repairDigits(joinTokens(parts))))
      part.isTemporal = true;
  }
}
