import { repairDigits } from '@shared/text';
import { readDate } from '../parsing/dates';
import { continuesNumber, isQuantity, readCode, readDigitGroups } from '../parsing/digits';
import { findValueStarts, hasNonPatientLabel } from '../parsing/fields';
import {
  countDigits,
  joinTokens,
  markTokens,
  matchTokens,
  readRun,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { LABEL_SUFFIXES, NUMBER_WORDS, SPOKEN_SEPARATORS } from '../vocabulary/numbers';

const MIN_LABELLED_DIGIT_COUNT = { id: 4, phone: 6 };
const MAX_SEGMENT_COUNT = 5;
const MIN_SPOKEN_WORD_COUNT = 4;
const MAX_SPOKEN_WORD_COUNT = 16;

const BIRTH_NUMBER =
  /^[a-zč]{0,2}(\d\s?){5,7}\s?\/\s*(\d{3,4}|\d( \d){2,3})\b|^\d\d[0-35-8]\d[0-3]\d[ –-]?\d{3,4}\b/i;

/** Formats that identify without a label. The first match decides. */
const NUMBER_FORMATS = [
  { kind: 'phone', pattern: /^0\d{1,4}([ /)-]{0,3}\d){7,10}\b/ }, // national, with a trunk prefix
  { kind: 'id', pattern: /^\d{3} \d{3} \d{4}\b/ }, // NHS number
  { kind: 'phone', pattern: /^\d{3}(\)\s?|[ .-])\d{3}[ .-]\d{3,4}\b/ }, // Czech, North American
] as const;

function readLabelledNumber(valueStart: Token, minDigitCount: number): Token[] {
  const first = takeTokens(valueStart, 2, LABEL_SUFFIXES.hasWord).at(-1)?.next ?? valueStart;
  const date = readDate(first);
  if (date && (first.next?.gap.includes('.') || date.tokens.at(-1)?.text.length === 4)) return [];
  const words = takeTokens(
    first,
    MAX_SPOKEN_WORD_COUNT,
    (token) => NUMBER_WORDS.hasWord(token) && !isQuantity(token),
  );
  if (words.length >= MIN_SPOKEN_WORD_COUNT) return words;
  const unwrappedCode = readCode(first, minDigitCount);
  const code = unwrappedCode.length > 0 ? unwrappedCode : readCode(first, minDigitCount, true);
  const separator = code.at(-1)?.next;
  if (separator && SPOKEN_SEPARATORS.hasWord(separator)) {
    return [...code, separator, ...readDigitGroups(separator.next)];
  }
  const segments = readRun(first, MAX_SEGMENT_COUNT, ({ gap }) => /^[/_-]$/.test(gap));
  const isSegmented =
    segments.length > code.length && countDigits(joinTokens(segments)) >= minDigitCount;
  return isSegmented ? segments : code;
}

function markFormattedNumber(first: Token, canWrap: boolean): void {
  const groups = readDigitGroups(first, canWrap);
  if (groups.length === 0) return;
  const text = repairDigits(joinTokens(groups)).replace(/\n/g, ' ');
  if (first.gap.endsWith('+') || /^00[1-9]\d{1,2} /.test(text)) {
    markTokens(matchTokens(groups, /^\d([ ()/-]{0,2}\d){9,13}\b/, text), 'phone');
  }
  markTokens(matchTokens(groups, BIRTH_NUMBER, text), 'id');
  if (hasNonPatientLabel(first) || /^[0-2]\d[0-5]\d[ –-][0-2]\d[0-5]\d\b/.test(text)) return;
  if (readDate(first) || continuesNumber(first)) return;
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  if (format) markTokens(matchTokens(groups, format.pattern, text), format.kind);
}

/** Marks birth, insurance, hospital and phone numbers, by their label or their format. */
export function markNumbers(tokens: Token[]): void {
  for (const kind of ['phone', 'id'] as const) {
    for (const valueStart of findValueStarts(tokens, kind)) {
      markTokens(readLabelledNumber(valueStart, MIN_LABELLED_DIGIT_COUNT[kind]), kind);
    }
  }
  for (const canWrap of [false, true]) {
    for (const token of tokens) markFormattedNumber(token, canWrap);
  }
}
