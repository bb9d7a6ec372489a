import { repairDigits } from '@shared/text';
import { findDateTokens } from '../parsing/dates';
import { continuesNumber, readDigitGroups } from '../parsing/digits';
import { readLineContext } from '../parsing/phrases';
import {
  countDigits,
  hasDigit,
  isUnredacted,
  joinTokens,
  markTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { isClinicalWord } from '../parsing/wordClasses';
import { IMPERSONAL_NUMBER_LABELS, NUMBER_NOUNS, UNITS } from '../vocabulary/numbers';

const MAX_SEGMENT_COUNT = 6;
const MAX_PREFIX_COUNT = 2;

/** A code of several segments and no letter needs one digit more, which spares `120/80`. */
const MIN_DIGIT_COUNT = 5;

/** Four digits suffice after a letter prefix, unless it is the label of a clock time. */
const SHORT_CODE =
  /^(?!KTS|IN|OUT|END|REZ|OD|DO)\p{Lu}{1,4}[/_–-]\d{4}$|^\p{Lu}{2,4}\d{4}$|^\p{Lu}{1,4}\d{4}\p{Lu}{1,2}$/u;

/** Letters and digits alternate, as in `4TR7-KD2-HN58`. A tumour stage such as `T2N0M0` does too. */
const MIXED_CODE = /^(?!T\d)(?=.*[2-46-9])[A-Z]*(\d+-?(?!X\d)[A-Z][A-Z-]*){2,}\d+[A-Z]*$/;

/** `08-44-19` and `0 8 4 4 1 9`. Dates are excluded beforehand. */
const SHORT_GROUPS = /^\d\d(-\d\d){2,}$|^\d( \d){5,}$/;

const SERIAL_WITH_YEAR = /^(1[3-9]|[2-9]\d|\d{3})\/2[3-9]$|^2[3-9][/-]\d{3}$/;
const IDENTIFYING_FORMATS = [SHORT_CODE, MIXED_CODE, SHORT_GROUPS, SERIAL_WITH_YEAR];

const SPACED_DATE = /^[0-3] \d [01] \d (2 0 )?2 \d$/;
const BILLING_CODES = /^\d{5}([ /]\d{5})*(-\w\w)?$/;
const SEGMENT_SEPARATOR = /^[/_–-]$/;
const CLOCK_TIMES = /^(?!\d{3} )(([01]\d|2[0-3]|[1-9])[0-5]\d(h|hrs)?([ –-]|$)){2,}$/;

/** The segments that dates, times, diagnosis codes and measurements consist of. */
const CLINICAL_SEGMENT_FORMATS = [
  /^[0-5]?\d$|^20[0-3]\d$/, // a part of a date or a time
  /^20[0-3]\d[01]\d[0-3]\d(T\d+)?$|^\d\dT\d\d$/, // ISO 8601
  /^([0-2]\d|3[01])(0[1-9]|1[0-2]|[a-z]{3})(20)?2\d$/i, // a date without separators
  /^\d[a-z]\d{3}$/, // a Slovak procedure code
  /^[A-Z]\d{1,4}$/, // ICD-10, OPCS, a vertebra
  /^\d{1,6}([xX]\d{1,3})*([xX]\d{1,3}|[a-z]{1,4}|[CM]M|M[GL]|IU)$/, // dimensions, or a number with its unit
];

function isClinicalSegment({ text }: Token): boolean {
  const forms = [text, repairDigits(text)];
  return CLINICAL_SEGMENT_FORMATS.some((format) => forms.some((form) => format.test(form)));
}

function isLetterSegment({ text, label }: Token): boolean {
  return !label && /^\p{Lu}{1,4}$/u.test(text);
}

/** Reads the code whose first digit is in `first`, such as `RVI-26-0417` or `1234/CHIR/26`. */
function readSegments(first: Token, dateTokens: Set<Token>): Token[] {
  const prefix = takeTokens(
    first.previous,
    MAX_PREFIX_COUNT,
    (token) => SEGMENT_SEPARATOR.test(token.next?.gap ?? '') && isLetterSegment(token),
    'previous',
  );
  const segments = takeTokens(
    first,
    MAX_SEGMENT_COUNT,
    (token, index) =>
      (index === 0 || SEGMENT_SEPARATOR.test(token.gap)) &&
      (hasDigit(token) || isLetterSegment(token)) &&
      isUnredacted(token) &&
      !dateTokens.has(token),
  );
  return [...prefix.reverse(), ...segments];
}

/** Counts a letter that OCR returns for a digit when it stands between digits: `55O27`. */
function countRepairedDigits(text: string): number {
  return countDigits(text.replace(/\d[OolI]{1,2}(?=\d)/g, repairDigits));
}

function followsImpersonalLabel(first: Token): boolean {
  const label = readLineContext(first, 'previous', 3).find(
    (token) => token.type === 'word' || token.text.length > 3 || token.next?.gap !== ' ',
  );
  return IMPERSONAL_NUMBER_LABELS.hasWord(label);
}

function followsNumberSign({ gap, previous }: Token): boolean {
  return gap.includes('#') || (NUMBER_NOUNS.hasWord(previous) && /^\.?:? ?$/.test(gap));
}

/** Matches `25 000 IU` and `51371 Cholecystektomie`. */
function isDoseOrBillingCode(segments: Token[]): boolean {
  const last = segments.at(-1);
  if (!last) return false;
  if (UNITS.hasWord(last.next) && last.next?.gap === ' ') return true;
  const words = readLineContext(last, 'next', 3);
  const isClinical =
    last.field?.kind === 'clinical' || (!last.next?.label && words.some(isClinicalWord));
  return isClinical && BILLING_CODES.test(joinTokens(segments));
}

function isIdentifyingCode(segments: Token[]): boolean {
  const text = joinTokens(segments);
  const [first] = segments;
  if (!first || followsImpersonalLabel(first) || SPACED_DATE.test(text)) return false;
  if (IDENTIFYING_FORMATS.some((format) => format.test(text))) return true;
  if (/^\d{4,5}$/.test(text) && followsNumberSign(first)) return true;
  const numbers = segments.filter(hasDigit);
  const couldBeRatio = numbers.length > 1 && !/^[A-Z]/.test(text);
  if (countRepairedDigits(text) < MIN_DIGIT_COUNT + (couldBeRatio ? 1 : 0)) return false;
  if (isDoseOrBillingCode(segments)) return false;
  if (/^\p{Lu}+\D\d{5}/u.test(text)) return true;
  return (
    !CLOCK_TIMES.test(text.replace(/[OolI]/g, repairDigits)) && !numbers.every(isClinicalSegment)
  );
}

/** Reads `260 294`, `88 41 07` and `8 8 4 1 0 7`. */
function readSpacedGroups(first: Token, dateTokens: Set<Token>): Token[] {
  const isInsideSpacedDigits =
    first.gap === ' ' && /^\d\d$/.test(`${first.previous?.text}${first.text}`);
  const groups = continuesNumber(first) || isInsideSpacedDigits ? [] : readDigitGroups(first);
  const minLength = Math.ceil((MIN_DIGIT_COUNT + 1) / groups.length);
  const isOneNumber =
    groups.length > 1 &&
    !/^[A-Z]\d\d?$/.test(first.text) &&
    groups.every((group) => group.text.length >= minLength && !dateTokens.has(group)) &&
    groups.slice(1).every(({ gap }) => gap === ' ');
  return isOneNumber ? groups : [];
}

/** Reads the letters of `policy no. CEB 440918`. */
function readDetachedPrefix({ gap, previous }: Token): Token[] {
  if (gap !== ' ' || !previous || !isLetterSegment(previous)) return [];
  return followsNumberSign(previous) || /[:/] $/.test(previous.gap) ? [previous] : [];
}

/** Marks every number or code that is long enough to identify and has no clinical format. */
export function markCodes(tokens: Token[]): void {
  const dateTokens = findDateTokens(tokens);
  for (const token of tokens.filter(hasDigit)) {
    const groups = readSpacedGroups(token, dateTokens);
    const code = groups.length > 0 ? groups : readSegments(token, dateTokens);
    if (isIdentifyingCode(code)) markTokens([...readDetachedPrefix(token), ...code], 'id');
  }
}
