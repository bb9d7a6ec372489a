import { parseMonthName } from '@shared/date';
import { normalizeText } from '@shared/text';
import { repairDigits } from './digits';
import { isUnredacted, takeTokens, type Token } from './tokens';

/** A two-digit year below this is in the 2000s. A constant keeps redaction free of the clock. */
const CENTURY_PIVOT = 36;

/** Applies when the only date in a text is the date of birth. */
const MIN_DOCUMENT_YEAR = 2010;

export interface DateMatch {
  tokens: Token[];
  year: number;
}

export function isMonthName({ type, text }: Token): boolean {
  return type === 'word' && parseMonthName(normalizeText(text)) !== null;
}

function isDayOrMonth(token: Token): boolean {
  return /^([0-3OlI]?[\dOlISB](st|nd|rd|th)?|[IVX]{1,4})$/i.test(token.text) || isMonthName(token);
}

function parseYear({ text }: Token): number | undefined {
  const digits = repairDigits(text);
  if (!/^(19|20)?\d\d$/.test(digits)) return undefined;
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

/** Reads anything shaped like a date. It need not exist: a misread date still identifies. */
export function readDate(first: Token): DateMatch | undefined {
  if (!/\d/.test(first.text + (first.next?.text ?? ''))) return undefined;
  const tokens = takeTokens(
    first,
    first.next?.key === 'of' ? 4 : 3,
    (token, index) => isUnredacted(token) && (index === 0 || /^[\s.,/-]{1,3}$/.test(token.gap)),
  );
  const [, middle, last] = tokens.filter(({ key }) => key !== 'of');
  if (!middle || !last || !isDayOrMonth(middle)) return undefined;
  const isYearFirst = first.text.length === 4 && !isDayOrMonth(first);
  const year = parseYear(isYearFirst ? first : last);
  return year && isDayOrMonth(isYearFirst ? last : first) ? { tokens, year } : undefined;
}

/** Returns the year of the newest plausible date. */
export function estimateDocumentYear(tokens: Token[]): number {
  return tokens.reduce((latestYear, token) => {
    const date = readDate(token);
    const hasFullYear = date?.tokens.some(({ text }) => text === String(date.year));
    const isCompact = date?.tokens.slice(1).every(({ gap }) => gap === token.next?.gap.trim());
    const isReliable = date && (hasFullYear || isCompact) && date.year < 2000 + CENTURY_PIVOT;
    return isReliable ? Math.max(latestYear, date.year) : latestYear;
  }, MIN_DOCUMENT_YEAR);
}
