import { readDate } from '../parsing/dates';
import { readDigitGroups, repairDigits } from '../parsing/digits';
import { hasNonPatientLabel } from '../parsing/fields';
import {
  countDigits,
  isUnredacted,
  joinTokens,
  markTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';

const MAX_SEGMENT_COUNT = 6;
const MAX_PREFIX_COUNT = 2;
const MIN_GROUP_COUNT = 3;

/** A code of several segments and no letter needs one digit more, which spares `120/80`. */
const MIN_DIGIT_COUNT = 5;

/** Four digits suffice after a letter prefix, unless they are a clock time or a year. */
const SHORT_CODE =
  /^\p{Lu}{1,4}[/_–-](?!([01]\d|2[0-3])[0-5]\d)\d{4}$|^(\p{Lu}{2,4}\d{4}|\p{Lu}\d{4}\p{Lu}{2})$/u;

const SEGMENT_SEPARATOR = /^[/_–-]$/;
const CLOCK_TIMES = /^[0-2]?\d[0-5]\d(h|hrs)?([ –-][0-2]?\d[0-5]\d(h|hrs)?)+$/;

/** The segments that dates, times, diagnosis codes and measurements consist of. */
const CLINICAL_SEGMENT_FORMATS = [
  /^[0-5]?\d$|^20[0-3]\d$/, // a part of a date or a time
  /^20[0-3]\d[01]\d[0-3]\d(T\d+)?$|^\d\dT\d\d$/, // ISO 8601
  /^([0-2]\d|3[01])(0[1-9]|1[0-2]|[a-z]{3})(20)?[12]\d$/i, // a date without separators
  /^[A-Z]\d{1,4}$/, // ICD-10, OPCS, a vertebra
  /^\d+(x\d+)*(x\d+|[a-z]{1,4})$/, // dimensions, or a number with its unit
];

function isClinicalSegment({ text }: Token): boolean {
  const forms = [text, repairDigits(text)];
  return CLINICAL_SEGMENT_FORMATS.some((format) => forms.some((form) => format.test(form)));
}

function isLetterSegment({ text, label }: Token): boolean {
  return !label && /^\p{Lu}{1,4}$/u.test(text);
}

function hasDigit({ text }: Token): boolean {
  return /\d/.test(text);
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

function isIdentifyingCode(segments: Token[]): boolean {
  const text = joinTokens(segments);
  if (SHORT_CODE.test(text)) return true;
  const numbers = segments.filter(hasDigit);
  const couldBeRatio = numbers.length > 1 && !/^[A-Z]/.test(text);
  if (countRepairedDigits(text) < MIN_DIGIT_COUNT + (couldBeRatio ? 1 : 0)) return false;
  const next = segments.at(-1)?.next;
  // Five digits before a word are a billing code or a dose: `51371 Cholecystektomie`, `25000 IU`.
  if (/^\d{5}$/.test(text) && next?.type === 'word' && !next.isLineStart && !next.label)
    return false;
  return !CLOCK_TIMES.test(repairDigits(text)) && !numbers.every(isClinicalSegment);
}

/** Marks every number or code that is long enough to identify and has no clinical format. */
export function markCodes(tokens: Token[]): void {
  const dateTokens = new Set(tokens.flatMap((token) => readDate(token)?.tokens ?? []));
  for (const token of tokens.filter(hasDigit)) {
    if (hasNonPatientLabel(token) && token.field?.kind !== 'staff') continue;
    const groups = token.text.length > 1 ? readDigitGroups(token) : [];
    const isGrouped =
      groups.length >= MIN_GROUP_COUNT &&
      groups.every((group) => group.text.length > 1 && !dateTokens.has(group)) &&
      groups.slice(1).every(({ gap }) => gap === ' ');
    const code = isGrouped ? groups : readSegments(token, dateTokens);
    if (isIdentifyingCode(code)) markTokens(code, 'id');
  }
}
