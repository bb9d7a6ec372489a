/** Users read the result, and this mark means an omission in every language. */
const OMISSION_MARK = '[…]';

/** `YYMMDD`. Women have 50 added to the month, and either sex 20 when a day's serials run out. */
const ENCODED_BIRTH_DATE = /^\d\d([0257][1-9]|[1368][0-2])(0[1-9]|[12]\d|3[01])$/;

/** Numbers issued for births before 1954 have a three-digit serial and no check digit. */
const FIRST_YEAR_WITH_CHECK_DIGIT = 54;

const CANDIDATE = /(?<![\d+])(\d{6})(\s{0,2}\/\s{0,2}|[ \u00a0–-]?)(\d{3,4})(?!\d)/g;
const PRECEDING_LABEL = /(\br\.? ?[cč]|\brod\S{0,4} ?[cč]\S{0,6}|birth n\S{1,5})\W{0,5}$/i;
const PRECEDING_PRODUCT_LABEL =
  /\b(lot|ref|s\/?n|serial|batch)( no)?\W{0,3}$|[sš]ar[zž]\w\W{0,3}$/i;
const LABEL_SEARCH_LENGTH = 24;

function hasValidCheckDigit(digits: string): boolean {
  // Until 1985 a remainder of 10 was written as 0.
  return (Number(digits.slice(0, 9)) % 11) % 10 === Number(digits[9]);
}

function isBirthNumber(date: string, separator: string, serial: string, prefix: string): boolean {
  if (PRECEDING_LABEL.test(prefix)) return true;
  if (!ENCODED_BIRTH_DATE.test(date) || PRECEDING_PRODUCT_LABEL.test(prefix)) return false;
  if (!separator.includes('/')) return hasValidCheckDigit(date + serial);
  return serial.length === 4 || Number(date.slice(0, 2)) < FIRST_YEAR_WITH_CHECK_DIGIT;
}

/**
 * Replaces Slovak and Czech birth numbers in typed or imported text with `[…]`. So that lot and
 * phone numbers survive, digits without a slash need a label or a valid check digit.
 */
export function removeBirthNumbers(text: string): string {
  return text.replace(
    CANDIDATE,
    (match, date: string, separator: string, serial: string, offset: number) => {
      const prefix = text.slice(Math.max(0, offset - LABEL_SEARCH_LENGTH), offset);
      return isBirthNumber(date, separator, serial, prefix) ? OMISSION_MARK : match;
    },
  );
}

export function hasBirthNumber(text: string): boolean {
  return removeBirthNumbers(text) !== text;
}
